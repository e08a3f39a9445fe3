import {
  DEFAULT_HEARING_TIME,
  deriveId,
  findCourt,
  fromCairoTime,
  getDefaultYearKind,
  getFollowingHearingId,
  type CalendarDate,
  type Edit,
} from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { writeEdits } from './officeFixtures';
import {
  SAMPLE_CASES,
  SAMPLE_CLIENTS,
  type SampleCase,
  type SampleCaseKey,
  type SampleClientKey,
} from './sampleData';
import { getCourtDate, getSampleId, type SeedContext } from './seedContext';

function planHearings(caseId: string, hearings: SampleCase['hearings'], today: CalendarDate): Edit[] {
  const dateTimes = hearings.map(({ dayOffset, time }) =>
    fromCairoTime(getCourtDate(today, dayOffset), time ?? DEFAULT_HEARING_TIME),
  );
  let id = deriveId(caseId, 'firstHearing');
  return hearings.map(({ dayOffset, time, ...fields }, index) => {
    if (index > 0) id = getFollowingHearingId(id);
    return {
      resource: 'hearings',
      id,
      fields: { ...fields, caseId, dateTime: dateTimes[index], nextDate: dateTimes[index + 1] },
    };
  });
}

function planCase(caseId: string, sample: SampleCase, { members, today }: SeedContext): Edit[] {
  const court = findCourt(sample.fields.court ?? '');
  if (court === undefined) throw new Error(`Sample court ${sample.fields.court} is not in the directory`);
  const fields = {
    clientId: getSampleId(sample.client),
    assignedUids: [members[sample.lawyer].uid],
    level: court.level,
    courtKind: court.kind,
    yearKind: getDefaultYearKind(court),
    caseYear: Number(today.slice(0, 4)) - 1,
    ...sample.fields,
  };
  const edits: Edit[] = [
    { resource: 'cases', id: caseId, fields },
    {
      resource: 'litigants',
      id: randomUUID(),
      fields: { caseId, name: sample.opponent, capacity: 'defendant' },
    },
    ...planHearings(caseId, sample.hearings, today),
  ];
  if (sample.note !== undefined)
    edits.push({ resource: 'notes', id: randomUUID(), fields: { caseId, text: sample.note } });
  return edits;
}

export function seedCases(seed: SeedContext): Promise<void> {
  const clientKeys = Object.keys(SAMPLE_CLIENTS) as SampleClientKey[];
  const caseKeys = Object.keys(SAMPLE_CASES) as SampleCaseKey[];
  return writeEdits(seed.context, seed.members.owner, [
    ...clientKeys.map((key): Edit => ({
      resource: 'clients',
      id: getSampleId(key),
      fields: SAMPLE_CLIENTS[key],
    })),
    ...caseKeys.flatMap((key) => planCase(getSampleId(key), SAMPLE_CASES[key], seed)),
  ]);
}
