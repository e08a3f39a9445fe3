import { FORMATTERS, type Formatter } from '../i18n/formatter';
import { useSettingsStore } from './useAppStores';

export function useFormatter(): Formatter {
  return FORMATTERS[useSettingsStore((state) => state.settings.digits)];
}
