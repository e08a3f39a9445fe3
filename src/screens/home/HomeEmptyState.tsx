import { canManageOffice } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../hooks/useFormatter';
import { useEditAction, useIsReadOnly, useMember } from '../../hooks/useOffice';
import { useRecords } from '../../hooks/useRecords';
import { NoCasesState } from '../cases/NoCasesState';
import { GuideRow } from '../settings/SettingsLinks';

/** The first steps of a member who sees no case yet. */
function Onboarding(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const member = useMember();
  const canImport = !useIsReadOnly() && canManageOffice(member);
  const hasClients = useRecords((records) => records.countRecords('clients') > 0);
  const addClient = useEditAction(t('clients.addFirst'), () => navigation.navigate('ClientForm', {}));

  return (
    <>
      {hasClients ? (
        <NoCasesState />
      ) : (
        <EmptyState
          icon="person-add-outline"
          title={t('home.welcomeTitle')}
          message={t('home.welcomeMessage')}
          action={addClient}
        />
      )}
      <RowGroup>
        {canImport && (
          <ListRow
            icon="swap-vertical-outline"
            title={t('home.importCases')}
            subtitle={t('transfer.pickFileHint')}
            onPress={() => navigation.navigate('Transfer')}
          />
        )}
        <GuideRow />
      </RowGroup>
    </>
  );
}

export function HomeEmptyState(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const hasCases = useRecords((records) => records.countRecords('cases') > 0);
  if (!hasCases) return <Onboarding />;
  return (
    <EmptyState
      icon="cafe-outline"
      title={t('home.noHearingsTitle')}
      message={t('home.noHearingsMessage')}
      action={{
        label: t('home.openCalendar'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Calendar' }),
      }}
    />
  );
}
