import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';

export function Avatar({ name, isOnHeader = false }: { name: string; isOnHeader?: boolean }): ReactElement {
  const styles = useStyles();
  const [initial] = name;
  return (
    <View aria-hidden style={[styles.avatar, isOnHeader && styles.onHeader]}>
      <AppText
        size={isOnHeader ? 'xl' : 'lg'}
        weight="bold"
        color={isOnHeader ? 'onPrimary' : 'primary'}
        maxScale={1}
      >
        {initial}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    avatar: {
      width: 44,
      height: 44,
      borderRadius: RADIUS.full,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.primaryTint,
    },
    onHeader: { width: 56, height: 56, backgroundColor: colors.onPrimaryTint },
  }),
);
