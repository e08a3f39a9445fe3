import type { Client } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DetailHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { OptionsMenu } from '../../components/OptionsMenu';
import { PendingBadge } from '../../components/PendingBadge';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppStores';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly } from '../../hooks/useOffice';

export function ClientHeader({ client, caseCount }: { client: Client; caseCount: number }): ReactElement {
  const { id, name, mobile } = client;
  const { t } = useFormatter();
  const navigation = useNavigation();
  const { systemActions } = useServices();
  const canEdit = !useIsReadOnly();
  const deleteRecord = useDeleteRecord();
  const call = useAction(() => systemActions.openUrl(`tel:${mobile}`));

  function deleteClient(): void {
    deleteRecord({
      resource: 'clients',
      id,
      confirmation: { title: t('clients.delete'), message: t('clients.deleteMessage', { name }) },
      doneMessage: t('clients.deleted'),
      onDeleted: () => navigation.goBack(),
    });
  }

  return (
    <DetailHeader
      title={name}
      subtitle={t('cases.count', { count: caseCount })}
      actions={
        <>
          <PendingBadge resource="clients" id={id} color="onPrimary" />
          {mobile !== '' && (
            <IconButton icon="call-outline" label={t('clients.call')} hasCircle onPress={call.start} />
          )}
          <OptionsMenu
            title={name}
            items={[
              {
                icon: 'documents-outline',
                label: t('templates.fillForm'),
                onPress: () => navigation.navigate('TemplateList', { clientId: id }),
              },
              canEdit && {
                icon: 'create-outline',
                label: t('clients.editTitle'),
                onPress: () => navigation.navigate('ClientForm', { clientId: id }),
              },
              {
                icon: 'time-outline',
                label: t('history.title'),
                onPress: () => navigation.navigate('History', { resource: 'clients', id }),
              },
              canEdit && {
                icon: 'trash-outline',
                label: t('clients.delete'),
                isDestructive: true,
                onPress: deleteClient,
              },
            ]}
          />
        </>
      }
    />
  );
}
