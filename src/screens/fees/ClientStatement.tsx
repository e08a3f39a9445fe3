import type { Client } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecordCache, useRecords } from '../../hooks/useRecords';
import { formatAmount } from '../../i18n/amounts';
import { getClientFeeSummary, hasAmounts } from '../../stores/selectors/feeSelectors';
import { FeePdfButtons } from './FeePdfButtons';
import { FeeTotals } from './FeeTotals';
import { buildStatementPage } from './statementPage';

/** Renders nothing when the device has no fee record of the client, as for a member without `canSeeFees`. */
export function ClientStatement({ client }: { client: Client }): ReactElement | null {
  const formatter = useFormatter();
  const { t } = formatter;
  const today = useToday();
  const recordCache = useRecordCache();
  const summary = useRecords((records) => getClientFeeSummary(records, client.id));
  const [isOpen, setIsOpen] = useState(false);
  if (!hasAmounts(summary)) return null;

  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Card onPress={() => setIsOpen(true)}>
        <ListRow
          icon="wallet-outline"
          title={t('fees.statement.title')}
          subtitle={t('fees.statement.remaining', { amount: formatAmount(formatter, summary.remaining) })}
          hasChevron
        />
      </Card>
      {isOpen && (
        <BottomSheet title={t('fees.statement.title')} subtitle={client.name} onClose={closeSheet}>
          <Column gap="lg">
            <FeeTotals totals={summary} />
            <Column gap="sm">
              <FeePdfButtons
                kind="statement"
                buildPage={() => buildStatementPage(formatter, recordCache, client, today)}
                clientId={client.id}
                caseId={null}
                onSaved={closeSheet}
              />
            </Column>
          </Column>
        </BottomSheet>
      )}
    </>
  );
}
