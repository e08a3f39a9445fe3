import { countRemainingSteps, type Matter, type Step } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { DetailHeader } from '../../components/Header';
import { Column, SpreadRow } from '../../components/Layout';
import { OptionsMenu } from '../../components/OptionsMenu';
import { PendingBadge } from '../../components/PendingBadge';
import { ProgressBar } from '../../components/ProgressBar';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly } from '../../hooks/useOffice';
import { useRecord } from '../../hooks/useRecords';
import { describeProgress } from './stepDescriptions';

function MatterMenu({ matter: { id, title, clientId } }: { matter: Matter }): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const deleteRecord = useDeleteRecord();
  const canEdit = !useIsReadOnly();

  const openClient = (): void => navigation.navigate('ClientDetail', { clientId });
  const openForm = (): void => navigation.navigate('MatterForm', { matterId: id });

  function deleteMatter(): void {
    deleteRecord({
      resource: 'matters',
      id,
      confirmation: { title: t('matters.delete'), message: t('matters.deleteMessage') },
      doneMessage: t('matters.deleted'),
      onDeleted: () => navigation.goBack(),
    });
  }

  return (
    <OptionsMenu
      title={title}
      items={[
        canEdit && { icon: 'create-outline', label: t('matters.editTitle'), onPress: openForm },
        { icon: 'person-outline', label: t('matters.openClient'), onPress: openClient },
        canEdit && {
          icon: 'trash-outline',
          label: t('matters.delete'),
          isDestructive: true,
          onPress: deleteMatter,
        },
      ]}
    />
  );
}

export function MatterHeader({ matter, steps }: { matter: Matter; steps: readonly Step[] }): ReactElement {
  const formatter = useFormatter();
  const client = useRecord('clients', matter.clientId);
  return (
    <DetailHeader
      title={matter.title}
      subtitle={client?.name}
      actions={
        <>
          <PendingBadge resource="matters" id={matter.id} color="onPrimary" />
          <MatterMenu matter={matter} />
        </>
      }
    >
      <Column gap="sm">
        <SpreadRow>
          {matter.stage !== '' && (
            <AppText weight="bold" color="onPrimary">
              {formatter.t('matters.stage', { stage: matter.stage })}
            </AppText>
          )}
          <AppText color="onPrimary">{describeProgress(formatter, steps)}</AppText>
        </SpreadRow>
        {steps.length > 0 && (
          <ProgressBar fraction={1 - countRemainingSteps(steps) / steps.length} isOnHeader />
        )}
      </Column>
    </DetailHeader>
  );
}
