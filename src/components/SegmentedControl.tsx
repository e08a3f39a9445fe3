import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOW, SPACING } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import type { Option } from './Chip';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText weight="semibold" color={isSelected ? 'primary' : 'textSecondary'} isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: 2,
      borderRadius: RADIUS.md,
      backgroundColor: colors.surfaceVariant,
    },
    segment: { flexGrow: 1, paddingHorizontal: SPACING.xs, borderRadius: RADIUS.md - 2 },
    selected: { backgroundColor: colors.surfaceRaised, boxShadow: SHADOW.low },
  }),
);
