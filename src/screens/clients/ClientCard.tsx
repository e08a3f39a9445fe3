import type { Client } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PendingBadge } from '../../components/PendingBadge';
import { Pill } from '../../components/Pill';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecords } from '../../hooks/useRecords';

export const ClientCard = memo(function ClientCard({ client }: { client: Client }): ReactElement {
  const { t, formatMobile } = useFormatter();
  const navigation = useNavigation();
  const caseCount = useRecords((records) => records.listChildren('cases', 'clientId', client.id).length);
  return (
    <Card onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}>
      <ListRow
        leading={<Avatar name={client.name} />}
        title={client.name}
        subtitle={client.mobile && formatMobile(client.mobile)}
        trailing={
          <>
            <PendingBadge resource="clients" id={client.id} />
            {caseCount > 0 && <Pill tone="info" label={t('cases.count', { count: caseCount })} />}
          </>
        }
      />
    </Card>
  );
});
