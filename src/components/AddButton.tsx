import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ADD_BUTTON_SIZE, RADIUS, SHADOW, SPACING } from '../constants/theme';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { useIsKeyboardVisible } from '../hooks/useKeyboard';
import { useIsReadOnly } from '../hooks/useOffice';
import { createThemedStyles } from '../hooks/useTheme';
import type { LabeledAction } from '../utils/toast';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The floating amber button of a list screen. */
export function AddButton({ label, onPress }: LabeledAction): ReactElement | null {
  const styles = useStyles();
  const bottom = useBottomClearance();
  const isReadOnly = useIsReadOnly();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isReadOnly || isKeyboardVisible) return null;
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, { bottom }]}>
      <Icon name="add" size={28} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      end: SPACING.xl,
      width: ADD_BUTTON_SIZE,
      height: ADD_BUTTON_SIZE,
      alignItems: 'center',
      borderRadius: RADIUS.full,
      backgroundColor: colors.accent,
      boxShadow: SHADOW.high,
    },
  }),
);
