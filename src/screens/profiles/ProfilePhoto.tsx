import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { RADIUS } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

const PHOTO_SIZE = 96;

/** The icon shows until the photo has loaded, and when there is none. */
export function ProfilePhoto({ uri }: { uri: string | null }): ReactElement {
  return (
    <View aria-hidden style={useStyles().circle}>
      <Icon name="person" size={PHOTO_SIZE / 2} color="primary" />
      {uri !== null && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    circle: {
      width: PHOTO_SIZE,
      height: PHOTO_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: RADIUS.full,
      backgroundColor: colors.primaryTint,
    },
  }),
);
