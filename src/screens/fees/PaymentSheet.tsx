import {
  amountTextSchema,
  calculateFeeSummary,
  paymentSchema,
  pickChangedFields,
  positiveAmountField,
} from '@dosseh/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChipField } from '../../components/form/ChipField';
import { DateField } from '../../components/form/DateField';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecords, useSaveEdits } from '../../hooks/useRecords';
import { PAYMENT_METHODS } from '../../i18n/ar/fees';
import { AmountField } from './AmountField';
import { FeeEntrySheet, type FeeEntryProps } from './FeeEntrySheet';
import { OverpaymentWarning } from './OverpaymentWarning';
import { useFeeEntryDraft } from './useFeeEntryDraft';

const formSchema = paymentSchema.extend({ amount: amountTextSchema.pipe(positiveAmountField) });

export function PaymentSheet({ caseId, entryId, onClose }: FeeEntryProps): ReactElement {
  const { t } = useFormatter();
  const saveEdits = useSaveEdits();
  const { id, original, defaultValues } = useFeeEntryDraft('payments', caseId, entryId);
  const form = useAppForm({
    schema: formSchema,
    defaultValues: { ...defaultValues, method: original?.method ?? PAYMENT_METHODS.cash },
    onSubmit: (values) =>
      saveEdits([{ resource: 'payments', id, fields: pickChangedFields(original, values) }]),
  });

  const amount = amountTextSchema.safeParse(useWatch({ control: form.control, name: 'amount' })).data ?? 0;
  const overpaid = useRecords((records) => {
    const otherPayments = records
      .listChildren('payments', 'caseId', caseId)
      .filter((payment) => payment.id !== id);
    return calculateFeeSummary(records.getRecord('fees', caseId)?.agreed, [...otherPayments, { amount }], [])
      .overpaid;
  });
  // The API accepts any text as a method.
  const methods = new Set([
    ...Object.values(PAYMENT_METHODS),
    ...(original?.method ? [original.method] : []),
  ]);

  return (
    <FeeEntrySheet resource="payments" savedId={original?.id} form={form} onClose={onClose}>
      <AmountField
        control={form.control}
        name="amount"
        label={t('fieldLabels.amount')}
        autoFocus={!original}
      />
      <OverpaymentWarning amount={overpaid} />
      <ChipField
        control={form.control}
        name="method"
        label={t('fieldLabels.method')}
        options={Array.from(methods, (method) => ({ value: method, label: method }))}
      />
      <DateField control={form.control} name="date" label={t('fieldLabels.date')} />
    </FeeEntrySheet>
  );
}
