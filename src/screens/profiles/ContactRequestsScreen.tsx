import type { ContactRequest } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { EqualColumns } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppStores';
import { useConfirm } from '../../hooks/useConfirm';
import { useContactRequestActions, useContactRequests } from '../../hooks/useContactRequests';
import { useFormatter } from '../../hooks/useFormatter';
import { useReadMarks } from '../messages/useReadMarks';

function RequestCard({ request, isNew }: { request: ContactRequest; isNew: boolean }): ReactElement {
  const { id, name, mobile, text, createdAt } = request;
  const { t, formatMobile, formatDateTime } = useFormatter();
  const { systemActions } = useServices();
  const { deleteRequest } = useContactRequestActions();
  const confirm = useConfirm();
  const call = useAction(() => systemActions.openUrl(`tel:${mobile}`));
  const deletion = useAction(async () => {
    const message = t('profiles.deleteRequestMessage', { name });
    if (await confirm({ title: t('profiles.deleteRequest'), message, confirmLabel: t('common.delete') }))
      await deleteRequest(id);
  });

  return (
    <Card>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={formatDateTime(createdAt)}
        trailing={isNew && <Pill tone="info" label={t('profiles.newRequest')} />}
      />
      <AppText>{text}</AppText>
      <EqualColumns gap="sm">
        <Button variant="tinted" icon="call-outline" label={formatMobile(mobile)} onPress={call.start} />
        <Button
          variant="danger"
          label={t('profiles.deleteRequest')}
          isLoading={deletion.isRunning}
          onPress={deletion.start}
        />
      </EqualColumns>
    </Card>
  );
}

function RequestList({ requests }: { requests: ContactRequest[] }): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const { markRead } = useContactRequestActions();
  const unreadIds = requests.filter(({ readAt }) => readAt === null).map(({ id }) => id);
  const [previouslyReadIds] = useState(() =>
    requests.filter(({ readAt }) => readAt !== null).map(({ id }) => id),
  );
  useReadMarks(unreadIds.length, useAction(() => markRead(unreadIds)).start);

  return (
    <ScreenList
      items={requests}
      renderItem={(request) => (
        <RequestCard request={request} isNew={!previouslyReadIds.includes(request.id)} />
      )}
      emptyState={
        <EmptyState
          icon="mail-outline"
          title={t('profiles.noRequestsTitle')}
          message={t('profiles.noRequestsMessage')}
          action={{ label: t('profiles.title'), onPress: () => navigation.navigate('ProfileEditor') }}
        />
      }
    />
  );
}

export function ContactRequestsScreen(): ReactElement {
  const { t } = useFormatter();
  return (
    <Screen>
      <Header title={t('profiles.requests')} />
      <QueryBoundary query={useContactRequests()}>
        {(requests) => <RequestList requests={requests} />}
      </QueryBoundary>
    </Screen>
  );
}
