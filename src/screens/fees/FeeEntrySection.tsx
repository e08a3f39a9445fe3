import type { Expense, Payment } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptySection } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PendingBadge } from '../../components/PendingBadge';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatter } from '../../hooks/useFormatter';
import { useEditAction } from '../../hooks/useOffice';
import { usePagedItems } from '../../hooks/usePagedItems';
import { useRecords } from '../../hooks/useRecords';
import { PAYMENT_METHODS } from '../../i18n/ar/fees';
import { listFeeEntries, type FeeEntryResource } from '../../stores/selectors/feeSelectors';
import { AmountText } from './AmountText';

const METHOD_ICONS = new Map<string, IconName>([
  [PAYMENT_METHODS.instaPay, 'phone-portrait-outline'],
  [PAYMENT_METHODS.wallet, 'wallet-outline'],
  [PAYMENT_METHODS.bankTransfer, 'business-outline'],
  [PAYMENT_METHODS.cheque, 'document-text-outline'],
]);

function describeEntry(entry: Payment | Expense): { icon: IconName; title: string } {
  return 'method' in entry
    ? { icon: METHOD_ICONS.get(entry.method) ?? 'cash-outline', title: entry.method }
    : { icon: 'receipt-outline', title: entry.label };
}

interface FeeEntrySectionProps {
  resource: FeeEntryResource;
  caseId: string;
  onAdd: () => void;
  /** Undefined makes the rows static. */
  onSelect: ((entryId: string) => void) | undefined;
}

/** The payments or the expenses of a case. */
export function FeeEntrySection({ resource, caseId, onAdd, onSelect }: FeeEntrySectionProps): ReactElement {
  const { t, formatDate } = useFormatter();
  const entries = useRecords((records) => listFeeEntries(records, resource, caseId));
  const addAction = useEditAction(t(`fees.${resource}.add`), onAdd);
  const { visibleItems, showMoreAction } = usePagedItems(entries);

  function renderEntry(entry: Payment | Expense): ReactElement {
    const { icon, title } = describeEntry(entry);
    return (
      <ListRow
        key={entry.id}
        icon={icon}
        title={title || t(`resourceLabels.${resource}`)}
        subtitle={formatDate(entry.date)}
        trailing={
          <>
            <PendingBadge resource={resource} id={entry.id} />
            <AmountText amount={entry.amount} />
          </>
        }
        hasChevron={false}
        onPress={onSelect && (() => onSelect(entry.id))}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t(`fees.${resource}.title`)} action={addAction} />
      {entries.length === 0 ? (
        <EmptySection message={t(`fees.${resource}.empty`)} />
      ) : (
        <RowGroup>
          {visibleItems.map(renderEntry)}
          {showMoreAction && <Button variant="text" {...showMoreAction} />}
        </RowGroup>
      )}
      {resource === 'payments' && entries.length > 0 && (
        <AppText size="xs" color="textMuted">
          {t('fees.payments.receiptHint')}
        </AppText>
      )}
    </>
  );
}
