import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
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
import { usePrepareSearch } from '../../hooks/usePrepareSearch';
import { useRecords } from '../../hooks/useRecords';
import { useScannedList } from '../../hooks/useRecordScan';
import { buildClientSearchIndex, scanMatchingClients } from '../../stores/selectors/clientSelectors';
import { ClientCard } from './ClientCard';

export function ClientListScreen(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const prepareSearch = usePrepareSearch(buildClientSearchIndex);
  const matches = useScannedList(useCallback((records) => scanMatchingClients(records, query), [query]));
  const hasNoClients = useRecords((records) => records.countRecords('clients') === 0);
  const openForm = (): void => navigation.navigate('ClientForm', {});
  const addFirstClient = useEditAction(t('clients.addFirst'), openForm);

  return (
    <Screen>
      <Header
        title={t('common.tabs.clients')}
        isRoot
        actions={
          <AppText size="xs" color="onPrimaryMuted">
            {matches.isLoading ? t('common.loading') : t('clients.count', { count: matches.items.length })}
          </AppText>
        }
      >
        <SearchField
          value={query}
          onChange={setQuery}
          onFocus={prepareSearch}
          placeholder={t('clients.searchPlaceholder')}
        />
      </Header>
      <ScreenList
        {...matches}
        renderItem={(client) => <ClientCard client={client} />}
        hasAddButton
        emptyState={
          hasNoClients ? (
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
