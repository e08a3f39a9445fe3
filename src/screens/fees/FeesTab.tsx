import type { Case } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScreenContent } from '../../components/ScreenList';
import { SwitchRow } from '../../components/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useEditAction, useIsReadOnly } from '../../hooks/useOffice';
import { useRecord, useRecords, useSaveEdits } from '../../hooks/useRecords';
import { getCaseFeeSummary, hasAmounts } from '../../stores/selectors/feeSelectors';
import type { CaseTabProps } from '../cases/caseTabProps';
import { AgreedFeeSheet } from './AgreedFeeSheet';
import { ExpenseSheet } from './ExpenseSheet';
import { FeeEntrySection } from './FeeEntrySection';
import { FeeTotals } from './FeeTotals';
import { OverpaymentWarning } from './OverpaymentWarning';
import { PaymentSheet } from './PaymentSheet';
import { ReceiptSheet } from './ReceiptSheet';

type Sheet = { kind: 'fee' | 'payment' | 'expense'; entryId?: string } | { kind: 'receipt'; entryId: string };

function CaseFeeSummary({ caseId, onEdit }: { caseId: string; onEdit: () => void }): ReactElement {
  const { t } = useFormatter();
  const hasFee = useRecord('fees', caseId) !== undefined;
  const summary = useRecords((records) => getCaseFeeSummary(records, caseId));
  const editAction = useEditAction(t(hasFee ? 'fees.editFee' : 'fees.setFee'), onEdit);
  return (
    <>
      <Card>
        {(hasFee || hasAmounts(summary)) && (
          <FeeTotals totals={summary} editAction={hasFee ? editAction : undefined} />
        )}
        {!hasFee && (
          <ListRow icon="wallet-outline" title={t('fees.noFeeTitle')} subtitle={t('fees.noFeeMessage')} />
        )}
        {editAction && !hasFee && <Button {...editAction} />}
      </Card>
      <OverpaymentWarning amount={summary.overpaid} />
    </>
  );
}

function FeeSharingSwitch({ courtCase: { id, feesShared } }: { courtCase: Case }): ReactElement {
  const { t } = useFormatter();
  const saveEdits = useSaveEdits();
  const sharing = useAction((isShared: boolean) =>
    saveEdits([{ resource: 'cases', id, fields: { feesShared: isShared } }]),
  );
  return (
    <Card>
      <SwitchRow
        title={t('fees.share')}
        subtitle={t(feesShared ? 'fees.sharedHint' : 'fees.unsharedHint')}
        value={feesShared}
        onChange={sharing.start}
        isDisabled={useIsReadOnly()}
      />
    </Card>
  );
}

export function FeesTab({ courtCase, header }: CaseTabProps): ReactElement {
  const caseId = courtCase.id;
  const isReadOnly = useIsReadOnly();
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <>
      <ScreenContent header={header}>
        <CaseFeeSummary caseId={caseId} onEdit={() => setSheet({ kind: 'fee' })} />
        <FeeEntrySection
          resource="payments"
          caseId={caseId}
          onAdd={() => setSheet({ kind: 'payment' })}
          onSelect={(entryId) => setSheet({ kind: 'receipt', entryId })}
        />
        <FeeEntrySection
          resource="expenses"
          caseId={caseId}
          onAdd={() => setSheet({ kind: 'expense' })}
          onSelect={isReadOnly ? undefined : (entryId) => setSheet({ kind: 'expense', entryId })}
        />
        <FeeSharingSwitch courtCase={courtCase} />
      </ScreenContent>
      {sheet?.kind === 'fee' && <AgreedFeeSheet caseId={caseId} onClose={closeSheet} />}
      {sheet?.kind === 'payment' && (
        <PaymentSheet caseId={caseId} entryId={sheet.entryId} onClose={closeSheet} />
      )}
      {sheet?.kind === 'expense' && (
        <ExpenseSheet caseId={caseId} entryId={sheet.entryId} onClose={closeSheet} />
      )}
      {sheet?.kind === 'receipt' && (
        <ReceiptSheet
          courtCase={courtCase}
          paymentId={sheet.entryId}
          onEdit={() => setSheet({ ...sheet, kind: 'payment' })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
