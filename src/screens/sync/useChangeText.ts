import type { Fields } from '@dosseh/domain';
import { useFieldDescriptions } from '../../hooks/useFieldDescriptions';

/** Returns one labelled line per field. */
export function useChangeText(fields: Fields): string {
  const describeFields = useFieldDescriptions();
  return describeFields(fields)
    .map(({ label, text }) => `${label}: ${text}`)
    .join('\n');
}
