import SystemDateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
  value: string;
  isDark: boolean;
  onChange: (value: string) => void;
  onClose: () => void;
}

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

/** Renders inline on iOS and opens a dialog on Android. It works in UTC, so the phone's zone has no effect. */
export function NativeDateTimePicker({
  mode,
  value,
  isDark,
  onChange,
  onClose,
}: DateTimePickerProps): ReactElement {
  // The Android dialog resets to `value` whenever a handler's identity changes, so the handlers stay stable.
  const handlers = useRef({ onChange, onClose });
  useEffect(() => {
    handlers.current = { onChange, onClose };
  });

  // An iOS picker reports no tap on the value that it starts with, so opening it selects that value.
  const selectInitialValue = useEffectEvent(() => onChange(value));
  useEffect(() => {
    if (Platform.OS === 'ios') selectInitialValue();
  }, []);

  const closePicker = useCallback(() => handlers.current.onClose(), []);
  const pickValue = useCallback(
    (_event: unknown, date: Date) => {
      const isoText = date.toISOString();
      handlers.current.onChange(mode === 'date' ? isoText.slice(0, 10) : isoText.slice(11, 16));
      // The iOS pickers report each turn of a wheel, so they stay open until the field is tapped again.
      if (Platform.OS === 'android') handlers.current.onClose();
    },
    [mode],
  );

  return (
    <SystemDateTimePicker
      mode={mode}
      value={new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`)}
      timeZoneName="UTC"
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[mode] : 'default'}
      locale="ar-EG"
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={pickValue}
      onDismiss={closePicker}
    />
  );
}
