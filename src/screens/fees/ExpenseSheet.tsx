import { amountTextSchema, expenseSchema, pickChangedFields, positiveAmountField } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { DateField } from '../../components/form/DateField';
import { PickerField } from '../../components/form/PickerField';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useSaveEdits } from '../../hooks/useRecords';
import { EXPENSE_LABELS } from '../../i18n/ar/fees';
import { AmountField } from './AmountField';
import { FeeEntrySheet, type FeeEntryProps } from './FeeEntrySheet';
import { useFeeEntryDraft } from './useFeeEntryDraft';

const formSchema = expenseSchema.extend({ amount: amountTextSchema.pipe(positiveAmountField) });
const LABEL_OPTIONS = EXPENSE_LABELS.map((label) => ({ id: label, label }));

export function ExpenseSheet({ caseId, entryId, onClose }: FeeEntryProps): ReactElement {
  const { t } = useFormatter();
  const saveEdits = useSaveEdits();
  const { id, original, defaultValues } = useFeeEntryDraft('expenses', caseId, entryId);
  const form = useAppForm({
    schema: formSchema,
    defaultValues: { ...defaultValues, label: original?.label ?? '' },
    onSubmit: (values) =>
      saveEdits([{ resource: 'expenses', id, fields: pickChangedFields(original, values) }]),
  });

  return (
    <FeeEntrySheet resource="expenses" savedId={original?.id} form={form} onClose={onClose}>
      <AmountField
        control={form.control}
        name="amount"
        label={t('fieldLabels.amount')}
        autoFocus={!original}
      />
      <PickerField
        control={form.control}
        name="label"
        label={t('fieldLabels.label')}
        icon="receipt-outline"
        options={LABEL_OPTIONS}
        allowsCustomValue
      />
      <DateField control={form.control} name="date" label={t('fieldLabels.date')} />
    </FeeEntrySheet>
  );
}
