import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecords } from '../../hooks/useRecords';
import { useRecordScan } from '../../hooks/useRecordScan';
import { listUnreadMessages, scanUnreadCount } from '../../stores/selectors/messageSelectors';

function UnreadCountPill({ count }: { count: number }): ReactElement | null {
  const { t, formatNumber } = useFormatter();
  if (count === 0) return null;
  return (
    <View role="img" aria-label={t('messages.unreadCount', { count })}>
      <Pill tone="error" label={formatNumber(count)} />
    </View>
  );
}

export function UnreadPill({ clientId }: { clientId: string }): ReactElement {
  const count = useRecords((records) => listUnreadMessages(records, clientId).length);
  return <UnreadCountPill count={count} />;
}

export function InboxRow(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const { result: unreadCount = 0 } = useRecordScan(scanUnreadCount);
  return (
    <ListRow
      icon="chatbubbles-outline"
      title={t('messages.inbox')}
      trailing={<UnreadCountPill count={unreadCount} />}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
