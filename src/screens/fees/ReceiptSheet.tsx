import type { Case } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { useFormatter } from '../../hooks/useFormatter';
import { useEditAction, useOffice } from '../../hooks/useOffice';
import { useRecord, useRecordCache } from '../../hooks/useRecords';
import { formatAmount } from '../../i18n/amounts';
import { joinValues } from '../../i18n/formatter';
import { FeePdfButtons } from './FeePdfButtons';
import { buildReceiptPage } from './receiptPage';

interface ReceiptSheetProps {
  courtCase: Case;
  paymentId: string;
  onEdit: () => void;
  onClose: () => void;
}

export function ReceiptSheet({
  courtCase,
  paymentId,
  onEdit,
  onClose,
}: ReceiptSheetProps): ReactElement | null {
  const formatter = useFormatter();
  const { t, formatDate } = formatter;
  const records = useRecordCache();
  const { members } = useOffice();
  const payment = useRecord('payments', paymentId);
  const editAction = useEditAction(t('fees.payments.editTitle'), onEdit);
  if (payment === undefined) return null;

  const receiverName = members.find(({ uid }) => uid === payment.createdBy)?.name;
  return (
    <BottomSheet
      title={t('fees.receipt.sheetTitle', { amount: formatAmount(formatter, payment.amount) })}
      subtitle={joinValues(payment.method, formatDate(payment.date))}
      onClose={onClose}
    >
      <FeePdfButtons
        kind="receipt"
        buildPage={() => buildReceiptPage(formatter, records, { courtCase, payment, receiverName })}
        clientId={courtCase.clientId}
        caseId={courtCase.id}
        onSaved={onClose}
      />
      {editAction && <Button variant="text" icon="create-outline" {...editAction} />}
    </BottomSheet>
  );
}
