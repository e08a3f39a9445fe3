import {
  getCapacityTerm,
  hasResult,
  listCaseLawyerUids,
  toCairoDate,
  toSearchKey,
  type CalendarDate,
  type Case,
  type Hearing,
  type Member,
} from '@dosseh/domain';
import type { roll } from '../../i18n/ar/litigation';
import { joinValues, type Formatter } from '../../i18n/formatter';
import { describePower } from '../../i18n/litigationDescriptions';
import { describeCase, describeCourt, describeResult } from '../../i18n/recordDescriptions';
import type { RecordCache } from '../../services/records/recordCache';
import { listOpponents } from '../../stores/selectors/caseSelectors';
import { listCaseHearings, listHearingsOnDate } from '../../stores/selectors/hearingSelectors';
import { listCasePowers } from '../../stores/selectors/powerSelectors';
import { compareText } from '../../utils/collections';

const SORTABLE_DIGIT_COUNT = 6;

export type RollColumn = keyof typeof roll.columns;

/** A hearing of the roll, as the screen and the printed page show it. */
export interface RollRow {
  id: string;
  caseId: string;
  /** The court and circuit on the first row of each, and null on the others. */
  heading: string | null;
  cells: Record<RollColumn, string>;
  powers: string;
}

interface RollQuery {
  date: CalendarDate;
  /** Null selects the whole office. */
  lawyerUid: string | null;
  members: readonly Member[];
}

function describeCells(
  records: RecordCache,
  formatter: Formatter,
  hearing: Hearing,
  courtCase: Case,
): RollRow['cells'] {
  const previous = listCaseHearings(records, courtCase.id).findLast(
    ({ dateTime }) => dateTime < hearing.dateTime,
  );
  return {
    rollNumber: formatter.formatDigits(hearing.rollNumber ?? ''),
    citation: describeCase(formatter, courtCase),
    client: joinValues(
      records.getRecord('clients', courtCase.clientId)?.name,
      getCapacityTerm(courtCase.clientCapacity, courtCase),
    ),
    opponents: joinValues(...listOpponents(records, courtCase).map(({ name }) => name)),
    previousHearing: previous
      ? joinValues(formatter.formatDate(toCairoDate(previous.dateTime)), previous.result)
      : '',
    requiredAction: hearing.requiredAction,
    result: hasResult(hearing) ? describeResult(formatter, hearing) : '',
  };
}

/** Returns one day's hearings by court, circuit and roll number. A hearing without a number comes last. */
export function listRollRows(
  records: RecordCache,
  formatter: Formatter,
  { date, lawyerUid, members }: RollQuery,
): RollRow[] {
  return listHearingsOnDate(records, date)
    .flatMap((hearing) => {
      const courtCase = records.getRecord('cases', hearing.caseId);
      if (!courtCase || (lawyerUid !== null && !listCaseLawyerUids(courtCase, members).includes(lawyerUid)))
        return [];
      const heading = describeCourt(formatter, courtCase);
      // Padding sorts circuit 3 before circuit 12.
      const groupKey = toSearchKey(heading).replace(/\d+/g, (digits) =>
        digits.padStart(SORTABLE_DIGIT_COUNT, '0'),
      );
      return {
        hearing,
        courtCase,
        heading,
        groupKey,
        position: hearing.rollNumber ?? Number.MAX_SAFE_INTEGER,
      };
    })
    .sort((first, second) => compareText(first.groupKey, second.groupKey) || first.position - second.position)
    .map(({ hearing, courtCase, heading, groupKey }, index, entries) => ({
      id: hearing.id,
      caseId: courtCase.id,
      heading: groupKey === entries[index - 1]?.groupKey ? null : heading,
      cells: describeCells(records, formatter, hearing, courtCase),
      powers: joinValues(
        ...listCasePowers(records, courtCase).map((power) => describePower(formatter, power)),
      ),
    }));
}
