import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecords } from '../../hooks/useRecords';
import { listUnreadMessages } from '../../stores/selectors/messageSelectors';

/** Counts the unread messages from `clientId`, or from all clients. */
export function UnreadPill({ clientId }: { clientId?: string }): ReactElement | null {
  const { t, formatNumber } = useFormatter();
  const count = useRecords((records) => listUnreadMessages(records, clientId).length);
  if (count === 0) return null;
  return (
    <View role="img" aria-label={t('messages.unreadCount', { count })}>
      <Pill tone="error" label={formatNumber(count)} />
    </View>
  );
}

export function InboxRow(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="chatbubbles-outline"
      title={t('messages.inbox')}
      trailing={<UnreadPill />}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
