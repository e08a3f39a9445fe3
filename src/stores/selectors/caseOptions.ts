import type { Case } from '@dosseh/domain';
import { joinValues, type Formatter } from '../../i18n/formatter';
import { describeCase } from '../../i18n/recordDescriptions';
import type { RecordCache } from '../../services/records/recordCache';

/** A picker's option. It formats its texts on demand, because a form reads few of the office's cases. */
export class CaseOption {
  readonly id: string;

  constructor(
    private readonly records: RecordCache,
    private readonly formatter: Formatter,
    private readonly courtCase: Case,
  ) {
    this.id = courtCase.id;
  }

  get label(): string {
    return describeCase(this.formatter, this.courtCase);
  }

  get description(): string {
    const { clientId, court } = this.courtCase;
    return joinValues(this.records.getRecord('clients', clientId)?.name, court);
  }
}

export function listCaseOptions(
  records: RecordCache,
  formatter: Formatter,
  cases: readonly Case[],
): CaseOption[] {
  return cases.map((courtCase) => new CaseOption(records, formatter, courtCase));
}
