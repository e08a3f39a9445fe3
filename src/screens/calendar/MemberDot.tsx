import type { ReactElement } from 'react';
import { View } from 'react-native';

export function MemberDot({ color, size }: { color: string; size: number }): ReactElement {
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }} />;
}
