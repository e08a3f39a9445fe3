import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { RADIUS, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useUnreadNotifications } from '../../hooks/useMemberNotifications';
import { createThemedStyles } from '../../hooks/useTheme';
import { joinValues } from '../../i18n/formatter';

export function NotificationBell(): ReactElement {
  const styles = useStyles();
  const { t, formatDigits } = useFormatter();
  const navigation = useNavigation();
  const count = useUnreadNotifications().length;
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={joinValues(t('notifications.title'), count > 0 && t('notifications.unreadCount', { count }))}
        hasCircle
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText size="xs" weight="bold" color="onAccent" maxScale={1} isCentered>
            {formatDigits(count)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    badge: {
      position: 'absolute',
      top: 0,
      end: 0,
      minWidth: SPACING.xl,
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.full,
      backgroundColor: colors.accent,
      pointerEvents: 'none',
    },
  }),
);
