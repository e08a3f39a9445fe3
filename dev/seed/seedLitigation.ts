import {
  deriveId,
  getFollowingHearingId,
  getProposedDeadlineId,
  listEstimatedHolidays,
  planPowerLink,
  type Edit,
  type FieldsOf,
} from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { writeEdits } from './officeFixtures';
import type { SampleCaseKey, SampleClientKey } from './sampleData';
import { getCourtDate, getSampleId, type SeedContext } from './seedContext';

const SAMPLE_POWERS: {
  client: SampleClientKey;
  cases: SampleCaseKey[];
  fields: Partial<FieldsOf<'powers'>>;
}[] = [
  {
    client: 'ahmed',
    cases: ['construction', 'signature'],
    fields: { powerNumber: '4821', powerLetter: 'ب', notaryOffice: 'المعادي' },
  },
  {
    client: 'hoda',
    cases: ['alimony'],
    fields: { powerNumber: '1907', powerLetter: 'أ', notaryOffice: 'البساتين', powerKind: 'special' },
  },
  {
    client: 'tarek',
    cases: ['inheritance'],
    fields: { powerNumber: '3355', powerLetter: 'ج', notaryOffice: 'الأهرام' },
  },
];

function listSampleTasks({ members, today }: SeedContext): Partial<FieldsOf<'tasks'>>[] {
  return [
    {
      caseId: getSampleId('invoices'),
      taskKind: 'bailiff_paper',
      title: 'إعلان صحيفة الدعوى',
      assigneeUid: members.secretary.uid,
      venue: 'محضري مدينة نصر',
      referenceNumber: '7712',
      handoverDate: getCourtDate(today, -9),
      dueDate: getCourtDate(today, 2),
      hearingDate: getCourtDate(today, 5),
    },
    {
      caseId: getSampleId('dismissal'),
      taskKind: 'expert_session',
      title: 'مناقشة كشوف الأجور',
      assigneeUid: members.associate.uid,
      venue: 'خبراء شمال القاهرة',
      expertName: 'نادر صبحي',
      referenceNumber: '530',
      dueDate: getCourtDate(today, 6),
      sessionTime: '11:00',
    },
    {
      caseId: getSampleId('inheritance'),
      title: 'استخراج صورة رسمية من الحكم',
      assigneeUid: members.owner.uid,
      venue: 'جنوب الجيزة',
      dueDate: getCourtDate(today, 2),
    },
  ];
}

export function seedLitigation(seed: SeedContext): Promise<void> {
  const year = Number(seed.today.slice(0, 4));
  const decidedCaseId = getSampleId('inheritance');
  const judgmentHearingId = getFollowingHearingId(deriveId(decidedCaseId, 'firstHearing'));
  return writeEdits(seed.context, seed.members.owner, [
    {
      resource: 'deadlines',
      id: getProposedDeadlineId(judgmentHearingId, 'civil_appeal'),
      fields: { caseId: decidedCaseId, ruleId: 'civil_appeal', triggerDate: getCourtDate(seed.today, -37) },
    },
    {
      resource: 'deadlines',
      id: randomUUID(),
      fields: {
        caseId: getSampleId('invoices'),
        ruleId: 'claim_service',
        triggerDate: getCourtDate(seed.today, -12),
      },
    },
    ...listEstimatedHolidays(year, [])
      .filter(({ date }) => date < seed.today)
      .map(({ id, ...fields }): Edit => ({ resource: 'holidays', id, fields })),
    ...SAMPLE_POWERS.flatMap(({ client, cases, fields }): Edit[] => {
      const id = randomUUID();
      return [
        { resource: 'powers', id, fields: { ...fields, clientId: getSampleId(client), powerYear: year - 1 } },
        ...cases.map((key) => planPowerLink(getSampleId(key), id)),
      ];
    }),
    ...listSampleTasks(seed).map((fields): Edit => ({ resource: 'tasks', id: randomUUID(), fields })),
  ]);
}
