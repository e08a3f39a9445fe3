import { canHaveProfile, toCairoDate, toCairoTime, type Message } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { AddButton } from '../../components/AddButton';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Expanded, Row, SpreadRow } from '../../components/Layout';
import { PendingBadge } from '../../components/PendingBadge';
import { PickerSheet } from '../../components/PickerSheet';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SyncBanner } from '../../components/SyncBanner';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useEditAction, useMember } from '../../hooks/useOffice';
import { useClientOptions } from '../../hooks/usePickerOptions';
import { useRecord } from '../../hooks/useRecords';
import { useScannedList } from '../../hooks/useRecordScan';
import { scanLastMessages } from '../../stores/selectors/messageSelectors';
import { ContactRequestsCard } from '../profiles/ContactRequestsCard';
import { UnreadPill } from './InboxRow';

const ThreadCard = memo(function ThreadCard({ lastMessage }: { lastMessage: Message }): ReactElement {
  const { id, clientId, text, sentAt, createdAt } = lastMessage;
  const { t, formatTime, formatRelativeDate } = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const name = useRecord('clients', clientId)?.name ?? '';
  const time = sentAt ?? createdAt;
  const date = toCairoDate(time);

  return (
    <Card onPress={() => navigation.navigate('MessageThread', { clientId })}>
      <Row>
        <Avatar name={name} />
        <Expanded>
          <SpreadRow>
            <AppText weight="bold">{name}</AppText>
            <AppText size="xs" color="textMuted">
              {date === today ? formatTime(toCairoTime(time)) : formatRelativeDate(date, today)}
            </AppText>
          </SpreadRow>
          <Row gap="sm">
            <Expanded>
              <AppText size="xs" color="textSecondary" numberOfLines={2}>
                {text || t('messages.document')}
              </AppText>
            </Expanded>
            <PendingBadge resource="messages" id={id} />
            <UnreadPill clientId={clientId} />
          </Row>
        </Expanded>
      </Row>
    </Card>
  );
});

function RecipientPicker({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return (
    <PickerSheet
      title={t('messages.newMessage')}
      options={useClientOptions()}
      onPick={(clientId) => navigation.navigate('MessageThread', { clientId })}
      onClose={onClose}
    />
  );
}

export function InboxScreen(): ReactElement {
  const { t } = useFormatter();
  const { role } = useMember();
  const lastMessages = useScannedList(scanLastMessages);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const compose = useEditAction(t('messages.newMessage'), () => setIsPickerOpen(true));

  return (
    <Screen>
      <Header title={t('messages.inbox')} />
      <ScreenList
        hasAddButton
        {...lastMessages}
        renderItem={(message) => <ThreadCard lastMessage={message} />}
        emptyState={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('messages.emptyInboxTitle')}
            message={t('messages.emptyInboxMessage')}
            action={compose}
          />
        }
      >
        <SyncBanner />
        {canHaveProfile(role) && <ContactRequestsCard />}
      </ScreenList>
      {compose && lastMessages.items.length > 0 && <AddButton {...compose} />}
      {isPickerOpen && <RecipientPicker onClose={() => setIsPickerOpen(false)} />}
    </Screen>
  );
}
