import { amountTextSchema, feeSchema, pickChangedFields } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { DeleteRecordButton } from '../../components/form/DeleteRecordButton';
import { FormSheet } from '../../components/form/FormSheet';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useDraft, useSaveEdits } from '../../hooks/useRecords';
import { formatAmountInput } from '../../i18n/amounts';
import { AmountField } from './AmountField';

const formSchema = feeSchema.extend({ agreed: amountTextSchema });

export function AgreedFeeSheet({ caseId, onClose }: { caseId: string; onClose: () => void }): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const saveEdits = useSaveEdits();
  const { id, original } = useDraft('fees', caseId);
  const form = useAppForm({
    schema: formSchema,
    defaultValues: { caseId, agreed: formatAmountInput(formatter, original?.agreed) },
    // The id is the case's, so a new amount restores the record if it was deleted.
    onSubmit: (values) =>
      saveEdits([
        { resource: 'fees', id, fields: pickChangedFields(original, { ...values, deletedAt: null }) },
      ]),
  });

  return (
    <FormSheet title={t(original ? 'fees.editFee' : 'fees.setFee')} form={form} onClose={onClose}>
      <AmountField control={form.control} name="agreed" label={t('fieldLabels.agreed')} autoFocus />
      {original && (
        <DeleteRecordButton
          resource="fees"
          id={id}
          label={t('fees.deleteFee')}
          doneMessage={t('fees.feeDeleted')}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
