import { calculatePaidPercent, type FeeSummary } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { useFormatter } from '../../hooks/useFormatter';
import { useColors } from '../../hooks/useTheme';

const CHART_SIZE = 92;
const STROKE_WIDTH = 12;
const CENTER = CHART_SIZE / 2;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - STROKE_WIDTH / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** A ring chart of the paid and the remaining part of `agreed`. */
export function FeeChart({ summary }: { summary: Pick<FeeSummary, 'agreed' | 'remaining'> }): ReactElement {
  const { t } = useFormatter();
  const colors = useColors();
  const percent = calculatePaidPercent(summary);
  return (
    <View accessible role="img" aria-label={t('fees.paidPercent', { percent })} style={styles.chart}>
      <Svg width={CHART_SIZE} height={CHART_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={summary.remaining > 0 ? colors.accent : colors.border} />
        {percent > 0 && (
          <Circle
            {...RING}
            stroke={colors.primaryText}
            strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <AppText weight="bold" maxScale={1.5}>
        {t('fees.percent', { percent })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    width: CHART_SIZE,
    height: CHART_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
