import { IMPORTED_RESOURCES, type RecordCounts } from '@dosseh/domain';
import { joinValues, type Formatter } from '../../i18n/formatter';

/** Returns the empty string when every count is zero. */
export function describeCounts({ t }: Formatter, counts: RecordCounts): string {
  return joinValues(
    ...IMPORTED_RESOURCES.map(
      (resource) => counts[resource] > 0 && t(`transfer.counts.${resource}`, { count: counts[resource] }),
    ),
  );
}
