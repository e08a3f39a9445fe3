import {
  addCalendarDays,
  CLASSIFICATIONS,
  COURTS,
  DEFAULT_HEARING_TIME,
  FRIDAY,
  fromCairoTime,
  getDecisionDefinition,
  getFollowingHearingId,
  getWeekday,
  toCairoDate,
  type CalendarDate,
  type Edit,
} from '@dosseh/domain';
import type { ServerContext } from '../../server/src/context';
import { insertMember, insertOffice, writeEdits, type OfficeMember } from '../seed/officeFixtures';
import { generateCaseFees } from './caseFees';
import { RandomSource } from './RandomSource';

const CLIENTS_PER_SCALE = 2000;
const CASES_PER_SCALE = 5000;
const HEARINGS_PER_CASE = 8;
const HEARING_INTERVAL_DAYS = 28;
const ACTIVE_CASE_PERCENT = 20;
const LAWYER_COUNT = 5;
const EDITS_PER_TRANSACTION = 5000;

const GIVEN_NAMES =
  'أحمد محمد محمود مصطفى علي حسن حسين إبراهيم يوسف خالد طارق عمرو وليد سامي هشام عادل ياسر شريف أيمن رضا'.split(
    ' ',
  );
const FAMILY_NAMES =
  'منصور الجمال الشاذلي السيد عثمان البنا قاسم رزق مرسي زكي النجار الحداد سليمان عوض غانم فرج'.split(' ');

export interface GeneratorOptions {
  seed: number;
  /** 1 is 2,000 clients, 5,000 cases, 40,000 hearings and 15,000 payments. Above 1, the further cases are closed and older. */
  scale: number;
}

function createName(random: RandomSource): string {
  return [GIVEN_NAMES, GIVEN_NAMES, GIVEN_NAMES, FAMILY_NAMES]
    .map((names) => random.pickItem(names))
    .join(' ');
}

function createClient(random: RandomSource): Edit {
  const fields = {
    name: createName(random),
    mobile: `+2012${random.createDigits(8)}`,
    nationalId: `2${random.pickInteger(50, 99)}0${random.pickInteger(1, 9)}${random.pickInteger(10, 28)}01${random.createDigits(5)}`,
    address: `${random.pickInteger(1, 120)} شارع ${random.pickItem(FAMILY_NAMES)}، القاهرة`,
  };
  return { resource: 'clients', id: random.createId(), fields };
}

function* generateHearings(
  random: RandomSource,
  caseId: string,
  lastDate: CalendarDate,
  isActive: boolean,
): Generator<Edit> {
  const { term, details = [] } = getDecisionDefinition('adjournment');
  const getDateTime = (remainingCount: number): number =>
    fromCairoTime(addCalendarDays(lastDate, -remainingCount * HEARING_INTERVAL_DAYS), DEFAULT_HEARING_TIME);
  let id = random.createId();
  for (let remainingCount = HEARINGS_PER_CASE - 1; remainingCount > 0; remainingCount -= 1) {
    const dates = { dateTime: getDateTime(remainingCount), nextDate: getDateTime(remainingCount - 1) };
    yield {
      resource: 'hearings',
      id,
      fields: { caseId, ...dates, decision: 'adjournment', result: `${term} ${random.pickItem(details)}` },
    };
    id = getFollowingHearingId(id);
  }
  const judgment = isActive ? {} : ({ decision: 'judgment', result: 'حكم حضوري' } as const);
  yield { resource: 'hearings', id, fields: { caseId, dateTime: getDateTime(0), ...judgment } };
}

/** Yields every record of a fictitious office, each parent before its children. */
export function* generateOfficeEdits(
  { seed, scale }: GeneratorOptions,
  today: CalendarDate,
  lawyerUids: readonly string[],
): Generator<Edit> {
  const random = new RandomSource(seed);
  const clients = Array.from({ length: Math.ceil(CLIENTS_PER_SCALE * scale) }, () => createClient(random));
  yield* clients;

  for (let caseIndex = 0; caseIndex < CASES_PER_SCALE * scale; caseIndex += 1) {
    const isRecent = caseIndex < CASES_PER_SCALE;
    const isActive = isRecent && random.pickInteger(1, 100) <= ACTIVE_CASE_PERCENT;
    const ageInDays = isRecent ? random.pickInteger(60, 1000) : random.pickInteger(1000, 7000);
    const date = addCalendarDays(
      today,
      isActive ? random.pickInteger(0, HEARING_INTERVAL_DAYS - 2) : -ageInDays,
    );
    const lastDate = getWeekday(date) === FRIDAY ? addCalendarDays(date, 1) : date;
    const court = random.pickItem(COURTS);
    const caseId = random.createId();
    yield {
      resource: 'cases',
      id: caseId,
      fields: {
        clientId: random.pickItem(clients).id,
        court: court.name,
        level: court.level,
        courtKind: court.kind,
        circuit: String(random.pickInteger(1, 40)),
        caseNumber: String(random.pickInteger(1, 20_000)),
        caseYear: Number(lastDate.slice(0, 4)) - 1,
        classification: random.pickItem(CLASSIFICATIONS),
        status: isActive ? 'adjourned' : 'closed',
        assignedUids: [random.pickItem(lawyerUids)],
      },
    };
    yield {
      resource: 'litigants',
      id: random.createId(),
      fields: { caseId, name: createName(random), capacity: 'defendant' },
    };
    yield* generateHearings(random, caseId, lastDate, isActive);
    yield* generateCaseFees(random, caseId, lastDate);
  }
}

/** Stores a generated office. Its members' mobile numbers depend on the seed, so use a seed once per database. */
export async function insertLargeOffice(
  context: ServerContext,
  options: GeneratorOptions,
): Promise<{ owner: OfficeMember; lawyers: OfficeMember[] }> {
  const random = new RandomSource(options.seed);
  const officeId = await insertOffice(context, `مكتب ${random.pickItem(FAMILY_NAMES)} وشركاه`);
  const addMember = (role: 'owner' | 'lawyer'): Promise<OfficeMember> =>
    insertMember(context, officeId, {
      role,
      name: createName(random),
      mobile: `+2015${random.createDigits(8)}`,
      canSeeFees: true,
      canSeeNotes: true,
    });
  const owner = await addMember('owner');
  const lawyers = await Promise.all(Array.from({ length: LAWYER_COUNT }, () => addMember('lawyer')));

  const batch: Edit[] = [];
  const lawyerUids = [owner, ...lawyers].map(({ uid }) => uid);
  for (const edit of generateOfficeEdits(options, toCairoDate(context.clock.getTime()), lawyerUids)) {
    if (batch.push(edit) === EDITS_PER_TRANSACTION) await writeEdits(context, owner, batch.splice(0));
  }
  await writeEdits(context, owner, batch);
  return { owner, lawyers };
}
