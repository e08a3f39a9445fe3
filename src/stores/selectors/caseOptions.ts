import { joinValues, type Formatter } from '../../i18n/formatter';
import { describeCase } from '../../i18n/recordDescriptions';
import type { RecordCache } from '../../services/records/recordCache';
import { createCaseListSelector, NO_CASE_FILTER } from './caseList';
import { listClientCases } from './caseSelectors';

const listMatchingCases = createCaseListSelector();

/** A picker's option. It formats its texts on demand, because a form reads few of the office's cases. */
export class CaseOption {
  constructor(
    private readonly records: RecordCache,
    private readonly formatter: Formatter,
    readonly id: string,
  ) {}

  get label(): string {
    const courtCase = this.records.getRecord('cases', this.id);
    return courtCase === undefined ? '' : describeCase(this.formatter, courtCase);
  }

  get description(): string {
    const courtCase = this.records.getRecord('cases', this.id);
    return joinValues(this.records.getRecord('clients', courtCase?.clientId)?.name, courtCase?.court);
  }
}

/** Returns the cases of `clientId`, or all cases without one, in the order of `compareCases`. */
export function listPickerCases(records: RecordCache, clientId?: string | null): readonly { id: string }[] {
  return clientId ? listClientCases(records, clientId) : listMatchingCases(records, NO_CASE_FILTER);
}

export function listCaseOptions(
  records: RecordCache,
  formatter: Formatter,
  cases: readonly { id: string }[],
): CaseOption[] {
  return cases.map(({ id }) => new CaseOption(records, formatter, id));
}
