import Toast from 'react-native-toast-message';

const SHEET_CLOSE_DELAY_MS = 250;
const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

export function showToast(message: string, action?: LabeledAction): void {
  const visibilityTime = action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  // A toast appears in the topmost sheet, so it waits for a sheet that the same action closes.
  setTimeout(
    () => Toast.show({ type: 'success', text1: message, props: { action }, visibilityTime }),
    SHEET_CLOSE_DELAY_MS,
  );
}

export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message, props: {}, visibilityTime: LONG_DURATION_MS });
}
