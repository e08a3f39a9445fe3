import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Column, Expanded, Row, SpreadRow } from '../../components/Layout';
import { RADIUS, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useColors, useIsLargeText } from '../../hooks/useTheme';
import { formatAmount } from '../../i18n/amounts';
import type { EarningsTotals } from '../../stores/selectors/earningsSelectors';
import type { LabeledAction } from '../../utils/toast';
import { AmountText } from './AmountText';
import { FeeChart } from './FeeChart';

interface TotalRowProps {
  name: keyof EarningsTotals;
  amount: number;
  /** The colour of the matching part of the chart. */
  legendColor?: string;
  editAction?: LabeledAction;
}

interface FeeTotalsProps {
  totals: EarningsTotals;
  /** Edits the agreed fee. */
  editAction?: LabeledAction;
}

function TotalRow({ name, amount, legendColor, editAction }: TotalRowProps): ReactElement {
  const formatter = useFormatter();
  const label = formatter.t(`fees.totals.${name}`);
  return (
    <SpreadRow
      // A screen reader cannot reach a button inside an `accessible` view.
      accessible={editAction === undefined}
      style={editAction && styles.editableRow}
      aria-label={`${label} ${formatAmount(formatter, amount)}`}
      gap="sm"
    >
      <Row gap="sm">
        <View style={[styles.legendMarker, { backgroundColor: legendColor }]} />
        <AppText color="textSecondary">{label}</AppText>
        {editAction && (
          <View style={styles.editButton}>
            <IconButton icon="create-outline" color="primary" {...editAction} />
          </View>
        )}
      </Row>
      <View style={styles.amount}>
        <AmountText amount={amount} />
      </View>
    </SpreadRow>
  );
}

/** The chart and the four totals of a case or of the office. */
export function FeeTotals({ totals, editAction }: FeeTotalsProps): ReactElement {
  const colors = useColors();
  const [Container, RowsContainer] = useIsLargeText() ? [Column, View] : [Row, Expanded];
  return (
    <Container>
      <FeeChart summary={totals} />
      <RowsContainer>
        <TotalRow name="agreed" amount={totals.agreed} editAction={editAction} />
        <TotalRow name="paid" amount={totals.paid} legendColor={colors.primaryText} />
        <TotalRow name="remaining" amount={totals.remaining} legendColor={colors.accent} />
        <TotalRow name="expenses" amount={totals.expenses} />
      </RowsContainer>
    </Container>
  );
}

const styles = StyleSheet.create({
  amount: { flexGrow: 1, alignItems: 'flex-end' },
  // The touch target overflows the row, which keeps the height of its text.
  editButton: { margin: -SPACING.md },
  editableRow: { zIndex: 1 },
  legendMarker: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.full },
});
