import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useContactRequests } from '../../hooks/useContactRequests';
import { useFormatter } from '../../hooks/useFormatter';

/** The inbox's entry to the signed-in lawyer's contact requests. */
export function ContactRequestsCard(): ReactElement {
  const { t, formatNumber } = useFormatter();
  const navigation = useNavigation();
  const unreadCount = useContactRequests().data?.filter(({ readAt }) => readAt === null).length ?? 0;
  return (
    <Card onPress={() => navigation.navigate('ContactRequests')}>
      <ListRow
        icon="mail-outline"
        title={t('profiles.requests')}
        subtitle={t('profiles.requestsHint')}
        trailing={unreadCount > 0 && <Pill tone="error" label={formatNumber(unreadCount)} />}
        hasChevron
      />
    </Card>
  );
}
