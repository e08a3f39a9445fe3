import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { SHADOW, SPACING, TAB_BAR } from '../constants/theme';
import { useKeyboardHeight } from '../hooks/useKeyboard';
import { useColors } from '../hooks/useTheme';
import type { LabeledAction } from '../utils/toast';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Layout';

type ToastParameters = ToastConfigParams<{ action?: LabeledAction }>;

function ToastCard({
  type,
  text1,
  props: { action },
  isVisible,
  hide,
}: ToastParameters): ReactElement | null {
  const { tones } = useColors();
  if (!isVisible) return null;
  const tone = type === 'error' ? 'error' : 'success';
  return (
    <Card style={[styles.card, { borderColor: tones[tone].text }]}>
      <Row aria-live="polite">
        <Icon name={tone === 'error' ? 'alert-circle' : 'checkmark-circle'} size={24} color={tone} />
        <AppText role="alert" weight="semibold" style={styles.message}>
          {text1}
        </AppText>
        {action && (
          <Button
            variant="tinted"
            label={action.label}
            onPress={() => {
              hide();
              action.onPress();
            }}
          />
        )}
      </Row>
    </Card>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (parameters: ToastParameters) => <ToastCard {...parameters} />,
  error: (parameters: ToastParameters) => <ToastCard {...parameters} />,
};

export function ToastHost(): ReactElement {
  // The library avoids the keyboard only on iOS, and edge to edge Android does not resize the window.
  const coveredHeight = useSafeAreaInsets().bottom + useKeyboardHeight();
  const bottomOffset = coveredHeight + TAB_BAR.height + TAB_BAR.inset + SPACING.sm;
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={bottomOffset} />;
}

const styles = StyleSheet.create({
  card: { width: '92%', borderWidth: 1, boxShadow: SHADOW.high },
  message: { flex: 1 },
});
