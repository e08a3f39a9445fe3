import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SHADOW, SPACING } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { listElements } from '../utils/children';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** A pressable card is one element for a screen reader, so it must not contain another control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: CardProps): ReactElement {
  const cardStyle = [useStyles().card, style];
  return onPress === undefined ? (
    <View style={cardStyle}>{children}</View>
  ) : (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of a few rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={useStyles().group}>
      {listElements(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderRadius: RADIUS.lg,
      backgroundColor: colors.surface,
      boxShadow: SHADOW.low,
    },
    group: { gap: SPACING.xs, paddingVertical: SPACING.sm },
    divider: { height: 1, backgroundColor: colors.border },
  }),
);
