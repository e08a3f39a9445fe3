import { CASE_STATUSES } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { AddButton } from '../../components/AddButton';
import { Chip, ScrollingChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { SyncBanner } from '../../components/SyncBanner';
import { useFormatter } from '../../hooks/useFormatter';
import { usePrepareSearch } from '../../hooks/usePrepareSearch';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { useScannedList } from '../../hooks/useRecordScan';
import {
  buildCaseSearchKeys,
  createCaseListSelector,
  NO_CASE_FILTER,
  type CaseFilter,
} from '../../stores/selectors/caseList';
import { CaseCard } from './CaseCard';
import { CaseFilterSheet } from './CaseFilterSheet';
import { NoCasesState } from './NoCasesState';

const scanMatchingCases = createCaseListSelector();

const ListedCase = memo(function ListedCase({ id }: { id: string }): ReactElement | undefined {
  const courtCase = useRecord('cases', id);
  return courtCase && <CaseCard courtCase={courtCase} />;
});

export function CaseListScreen(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const [filter, setFilter] = useState(NO_CASE_FILTER);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const prepareSearch = usePrepareSearch(buildCaseSearchKeys);
  const cases = useScannedList(useCallback((records) => scanMatchingCases(records, filter), [filter]));
  const hasCases = useRecords((records) => records.countRecords('cases') > 0);
  const updateFilter = (changes: Partial<CaseFilter>): void => setFilter({ ...filter, ...changes });

  return (
    <Screen>
      <Header
        title={t('common.tabs.cases')}
        isRoot
        actions={
          <IconButton
            icon="options-outline"
            label={t('cases.filter')}
            hasCircle
            hasBadge={filter.court !== null || filter.assignedUid !== null}
            onPress={() => setIsFilterOpen(true)}
          />
        }
      >
        <SearchField
          value={filter.query}
          onChange={(query) => updateFilter({ query })}
          onFocus={prepareSearch}
          placeholder={t('cases.searchPlaceholder')}
        />
        <ScrollingChipRow>
          {[null, ...CASE_STATUSES].map((status) => (
            <Chip
              key={status}
              label={t(status === null ? 'common.all' : `cases.statuses.${status}`)}
              isSelected={status === filter.status}
              isOnHeader
              onPress={() => updateFilter({ status })}
            />
          ))}
        </ScrollingChipRow>
      </Header>
      <ScreenList
        {...cases}
        renderItem={({ id }) => <ListedCase id={id} />}
        hasAddButton
        emptyState={
          hasCases ? (
            <EmptyState
              icon="search-outline"
              title={t('common.noResults')}
              message={t('cases.noMatchesMessage')}
              action={{ label: t('cases.clearFilter'), onPress: () => setFilter(NO_CASE_FILTER) }}
            />
          ) : (
            <NoCasesState />
          )
        }
      >
        <SyncBanner />
      </ScreenList>
      {hasCases && <AddButton label={t('cases.add')} onPress={() => navigation.navigate('CaseForm', {})} />}
      {isFilterOpen && (
        <CaseFilterSheet filter={filter} onChange={updateFilter} onClose={() => setIsFilterOpen(false)} />
      )}
    </Screen>
  );
}
