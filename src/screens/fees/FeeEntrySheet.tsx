// What the forms of a payment and of an expense share.
import type { RecordOf } from '@dosseh/domain';
import type { ReactElement, ReactNode } from 'react';
import { DeleteRecordButton } from '../../components/form/DeleteRecordButton';
import { FormSheet } from '../../components/form/FormSheet';
import type { FormStatus } from '../../hooks/useAppForm';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useDraft } from '../../hooks/useRecords';
import { formatAmountInput } from '../../i18n/amounts';
import type { FeeEntryResource } from '../../stores/selectors/feeSelectors';

export interface FeeEntryProps {
  caseId: string;
  /** Undefined adds an entry. */
  entryId?: string;
  onClose: () => void;
}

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

interface FeeEntrySheetProps {
  resource: FeeEntryResource;
  /** Undefined for a new entry. */
  savedId: string | undefined;
  form: FormStatus;
  onClose: () => void;
  children: ReactNode;
}

export function FeeEntrySheet({
  resource,
  savedId,
  form,
  onClose,
  children,
}: FeeEntrySheetProps): ReactElement {
  const { t } = useFormatter();
  return (
    <FormSheet
      title={t(`fees.${resource}.${savedId ? 'editTitle' : 'newTitle'}`)}
      form={form}
      onClose={onClose}
    >
      {children}
      {savedId !== undefined && (
        <DeleteRecordButton
          resource={resource}
          id={savedId}
          label={t(`fees.${resource}.delete`)}
          doneMessage={t(`fees.${resource}.deleted`)}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
