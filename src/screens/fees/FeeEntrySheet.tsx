// What the forms of a payment and of an expense share.
import type { ReactElement, ReactNode } from 'react';
import { DeleteRecordButton } from '../../components/form/DeleteRecordButton';
import { FormSheet } from '../../components/form/FormSheet';
import type { FormStatus } from '../../hooks/useAppForm';
import { useFormatter } from '../../hooks/useFormatter';
import type { FeeEntryResource } from '../../stores/selectors/feeSelectors';

export interface FeeEntryProps {
  caseId: string;
  /** Undefined adds an entry. */
  entryId?: string;
  onClose: () => void;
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
