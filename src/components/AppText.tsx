import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { FONT_FAMILY } from '../constants/fonts';
import { FONT_SIZE, LINE_HEIGHT_RATIO, type Colors, type Tone } from '../constants/theme';
import { useColors, useTextScale } from '../hooks/useTheme';
import { hasKey } from '../utils/collections';
import { forceRightToLeft } from '../utils/textDirection';

export type ContentColor =
  Tone | 'text' | 'textSecondary' | 'textMuted' | 'onPrimary' | 'onPrimaryMuted' | 'onAccent' | 'header';

export interface AppTextProps extends TextProps {
  size?: keyof typeof FONT_SIZE;
  weight?: keyof typeof FONT_FAMILY;
  color?: ContentColor;
  isCentered?: boolean;
  /** Limits the reading size, for text in a cell that cannot grow. */
  maxScale?: number;
}

export function resolveColor(colors: Colors, color: ContentColor): string {
  return hasKey(colors.tones, color) ? colors.tones[color].text : colors[color];
}

/** The only text component. It applies the font and the reading size, which includes the system's font scale. */
export function AppText({
  size = 'sm',
  weight = 'regular',
  color = 'text',
  isCentered = false,
  maxScale = Infinity,
  'aria-live': liveRegion,
  style,
  children,
  ...props
}: AppTextProps): ReactElement {
  const fontSize = FONT_SIZE[size] * Math.min(useTextScale(), maxScale);
  const textStyle: TextStyle = {
    color: resolveColor(useColors(), color),
    fontFamily: FONT_FAMILY[weight],
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    textAlign: isCentered ? 'center' : undefined,
    writingDirection: 'rtl',
  };
  return (
    <Text
      allowFontScaling={false}
      // Unlike `View`, `Text` does not translate `aria-live`.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      style={[textStyle, style]}
      {...props}
    >
      {typeof children === 'string' ? forceRightToLeft(children) : children}
    </Text>
  );
}
