import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  isOnHeader?: boolean;
}

export function Chip({ label, isSelected, onPress, isOnHeader = false }: ChipProps): ReactElement {
  const styles = useStyles();
  const selectedColor = isOnHeader ? 'header' : 'onPrimary';
  const unselectedColor = isOnHeader ? 'onPrimary' : 'textSecondary';
  return (
    <Touchable aria-selected={isSelected} onPress={onPress} style={styles.target}>
      <View
        style={[
          styles.chip,
          isOnHeader && styles.onHeader,
          isSelected && (isOnHeader ? styles.selectedOnHeader : styles.selected),
        ]}
      >
        <AppText weight="semibold" color={isSelected ? selectedColor : unselectedColor} isCentered>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Wraps chips over several lines. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().wrappingRow}>{children}</View>;
}

/** Keeps a header's chips on one line that scrolls. */
export function ScrollingChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollingRow}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    target: { maxWidth: '100%', paddingVertical: SPACING.xs },
    chip: {
      paddingHorizontal: 10,
      paddingVertical: 5,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.xl,
      backgroundColor: colors.surfaceVariant,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    onHeader: { borderColor: 'transparent', backgroundColor: colors.onPrimaryTint },
    selectedOnHeader: { backgroundColor: colors.onPrimary },
    wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
    scroller: { marginHorizontal: -SPACING.lg },
    scrollingRow: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  }),
);
