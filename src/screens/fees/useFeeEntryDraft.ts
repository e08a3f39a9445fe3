import type { RecordOf } from '@dosseh/domain';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useDraft } from '../../hooks/useRecords';
import { formatAmountInput } from '../../i18n/amounts';
import type { FeeEntryResource } from '../../stores/selectors/feeSelectors';

interface FeeEntryDraft<Name extends FeeEntryResource> {
  id: string;
  original: RecordOf<Name> | undefined;
  defaultValues: { caseId: string; date: string; amount: string };
}

export function useFeeEntryDraft<Name extends FeeEntryResource>(
  resource: Name,
  caseId: string,
  entryId: string | undefined,
): FeeEntryDraft<Name> {
  const today = useToday();
  const { id, original } = useDraft(resource, entryId);
  const amount = formatAmountInput(useFormatter(), original?.amount);
  return { id, original, defaultValues: { caseId, date: original?.date ?? today, amount } };
}
