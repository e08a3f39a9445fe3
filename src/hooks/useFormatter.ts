import { createFormatter, type Formatter } from '../i18n/formatter';
import { useSettingsStore } from './useAppStores';

const FORMATTERS = { arabic: createFormatter('arabic'), western: createFormatter('western') };

export function useFormatter(): Formatter {
  return FORMATTERS[useSettingsStore((state) => state.settings.digits)];
}
