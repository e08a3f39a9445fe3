import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../constants/theme';
import { useIsLargeText } from '../hooks/useTheme';
import { listElements } from '../utils/children';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
}

export function Column({ gap = 'md', style, ...props }: LayoutProps): ReactElement {
  return <View style={[{ gap: SPACING[gap] }, style]} {...props} />;
}

export function Row({ gap = 'md', style, ...props }: LayoutProps): ReactElement {
  return <View style={[styles.row, { gap: SPACING[gap] }, style]} {...props} />;
}

/** Pushes its children to both ends of a line, and wraps when they do not fit. */
export function SpreadRow({ gap = 'md', style, ...props }: LayoutProps): ReactElement {
  return <View style={[styles.row, styles.spread, { columnGap: SPACING[gap] }, style]} {...props} />;
}

/** Takes the remaining space of a `Row`. */
export function Expanded({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.expanded, style]} {...props} />;
}

/** Gives its children equal widths, and stacks them at a large reading size. */
export function EqualColumns({ gap = 'md', style, children, ...props }: LayoutProps): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <View style={[!isStacked && styles.columns, { gap: SPACING[gap] }, style]} {...props}>
      {listElements(children).map((child) => (
        <View key={child.key} style={!isStacked && styles.expanded}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.xs },
  columns: { flexDirection: 'row' },
  expanded: { flex: 1 },
});
