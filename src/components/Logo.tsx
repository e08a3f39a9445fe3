import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { LIGHT_COLORS } from '../constants/theme';
import { LOGO_PATHS } from '../constants/logo';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={28} fill={LIGHT_COLORS.accent} />
      {LOGO_PATHS.map((path) => (
        <Path key={path} d={path} fill={LIGHT_COLORS.header} />
      ))}
    </Svg>
  );
}
