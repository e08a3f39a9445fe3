import { memo, useCallback, useState, type ReactElement } from 'react';
import { AddButton } from '../../components/AddButton';
import { Chip, ScrollingChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { SyncBanner } from '../../components/SyncBanner';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useEditAction } from '../../hooks/useOffice';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { useScannedList } from '../../hooks/useRecordScan';
import type { ScreenProps } from '../../navigation/routes';
import {
  scanMatchingMatters,
  MATTER_STATUSES,
  type MatterStatus,
} from '../../stores/selectors/matterSelectors';
import { MatterCard } from './MatterCard';

const ListedMatter = memo(function ListedMatter({ id }: { id: string }): ReactElement | undefined {
  const matter = useRecord('matters', id);
  return matter && <MatterCard matter={matter} />;
});

export function MatterListScreen({ route, navigation }: ScreenProps<'MatterList'>): ReactElement {
  const { t } = useFormatter();
  const today = useToday();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<MatterStatus | null>(route.params?.status ?? null);
  const matters = useScannedList(
    useCallback((records) => scanMatchingMatters(records, { query, status, today }), [query, status, today]),
  );
  const { hasMatters, hasClients } = useRecords((records) => ({
    hasMatters: records.countRecords('matters') > 0,
    hasClients: records.countRecords('clients') > 0,
  }));
  // A matter needs a client.
  const addAction = useEditAction(t(hasClients ? 'matters.add' : 'clients.addFirst'), () =>
    navigation.navigate(hasClients ? 'MatterForm' : 'ClientForm', {}),
  );

  function clearFilter(): void {
    setQuery('');
    setStatus(null);
  }

  const emptyState = hasMatters ? (
    <EmptyState
      icon="search-outline"
      title={t('common.noResults')}
      message={t('matters.noMatchesMessage')}
      action={{ label: t('matters.showAll'), onPress: clearFilter }}
    />
  ) : (
    <EmptyState
      icon="list-outline"
      title={t('matters.emptyTitle')}
      message={t('matters.emptyMessage')}
      action={addAction}
    />
  );

  return (
    <Screen>
      <Header title={t('matters.title')}>
        <SearchField value={query} onChange={setQuery} placeholder={t('matters.searchPlaceholder')} />
        <ScrollingChipRow>
          {[null, ...MATTER_STATUSES].map((option) => (
            <Chip
              key={option}
              label={t(option === null ? 'common.all' : `matters.statuses.${option}`)}
              isSelected={option === status}
              isOnHeader
              onPress={() => setStatus(option)}
            />
          ))}
        </ScrollingChipRow>
      </Header>
      <ScreenList
        {...matters}
        renderItem={({ id }) => <ListedMatter id={id} />}
        hasAddButton
        emptyState={emptyState}
      >
        <SyncBanner />
      </ScreenList>
      {hasMatters && addAction && <AddButton {...addAction} />}
    </Screen>
  );
}
