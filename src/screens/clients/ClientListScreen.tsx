import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { AddButton } from '../../components/AddButton';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { SyncBanner } from '../../components/SyncBanner';
import { useFormatter } from '../../hooks/useFormatter';
import { useEditAction } from '../../hooks/useOffice';
import { useRecords } from '../../hooks/useRecords';
import { listSortedClients, searchClients } from '../../stores/selectors/clientSelectors';
import { ClientCard } from './ClientCard';

export function ClientListScreen(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const clients = useRecords(listSortedClients);
  const matches = useMemo(() => searchClients(clients, query), [clients, query]);
  const openForm = (): void => navigation.navigate('ClientForm', {});
  const addFirstClient = useEditAction(t('clients.addFirst'), openForm);

  return (
    <Screen>
      <Header
        title={t('common.tabs.clients')}
        isRoot
        actions={
          <AppText size="xs" color="onPrimaryMuted">
            {t('clients.count', { count: matches.length })}
          </AppText>
        }
      >
        <SearchField value={query} onChange={setQuery} placeholder={t('clients.searchPlaceholder')} />
      </Header>
      <ScreenList
        items={matches}
        renderItem={(client) => <ClientCard client={client} />}
        hasAddButton
        emptyState={
          clients.length === 0 ? (
            <EmptyState
              icon="people-outline"
              title={t('clients.emptyTitle')}
              message={t('clients.emptyMessage')}
              action={addFirstClient}
            />
          ) : (
            <EmptyState
              icon="search-outline"
              title={t('common.noResults')}
              message={t('common.noResultsHint')}
            />
          )
        }
      >
        <SyncBanner />
      </ScreenList>
      <AddButton label={t('clients.add')} onPress={openForm} />
    </Screen>
  );
}
