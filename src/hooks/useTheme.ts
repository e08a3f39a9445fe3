import { useColorScheme, useWindowDimensions } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '../constants/theme';
import { memoizeByIdentity } from '../utils/collections';
import { useSettingsStore } from './useAppStores';

const MAX_TEXT_SCALE = 2;
const LARGE_TEXT_SCALE = 1.35;

export function useIsDark(): boolean {
  const theme = useSettingsStore((state) => state.settings.theme);
  const systemTheme = useColorScheme();
  return (theme === 'system' ? systemTheme : theme) === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns a hook that gives the styles for the current theme, which are built once per theme. */
export function createThemedStyles<Styles extends object>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const getStyles = memoizeByIdentity(buildStyles);
  return function useStyles(): Styles {
    return getStyles(useColors());
  };
}

/** Returns the reading size times the system's font scale, up to the 200% that the layouts are built for. */
export function useTextScale(previewPercent?: number): number {
  const readingSizePercent = useSettingsStore((state) => previewPercent ?? state.settings.readingSizePercent);
  return Math.min((readingSizePercent / 100) * useWindowDimensions().fontScale, MAX_TEXT_SCALE);
}

/** Whether text is large enough that side-by-side content must stack. */
export function useIsLargeText(): boolean {
  return useTextScale() >= LARGE_TEXT_SCALE;
}
