import type { RecordKey } from '@dosseh/domain';
import { useCallback, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { SyncBanner } from '../../components/SyncBanner';
import { useFormatter } from '../../hooks/useFormatter';
import { useOfficeStores } from '../../hooks/useOfficeStores';
import { useRecordScan } from '../../hooks/useRecordScan';
import { useRecordSummaries } from '../../hooks/useRecordSummaries';
import { joinValues } from '../../i18n/formatter';
import { scanTrash } from '../../stores/selectors/trashSelectors';
import { TrashCard } from './TrashCard';

const PAGE_SIZE = 50;

export function TrashScreen(): ReactElement {
  const { t } = useFormatter();
  const { clock } = useOfficeStores();
  const getSummary = useRecordSummaries();
  const [query, setQuery] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { result, isComplete } = useRecordScan(
    useCallback(
      (records) => {
        function getText(key: RecordKey): string {
          const { title, location } = getSummary(key);
          return joinValues(title, t(`resourceLabels.${key.resource}`), location);
        }
        return scanTrash(records, { query, getText, limit, now: clock.getTime() });
      },
      [query, limit, getSummary, t, clock],
    ),
  );

  function renderEmptyState(): ReactElement {
    if (!isComplete) return <LoadingState />;
    return query.trim() === '' ? (
      <EmptyState icon="trash-outline" title={t('trash.emptyTitle')} message={t('trash.emptyMessage')} />
    ) : (
      <EmptyState icon="search-outline" title={t('common.noResults')} message={t('common.noResultsHint')} />
    );
  }

  return (
    <Screen>
      <Header title={t('trash.title')} subtitle={t('trash.subtitle')}>
        <SearchField value={query} onChange={setQuery} placeholder={t('trash.searchPlaceholder')} />
      </Header>
      <ScreenList
        items={result?.items ?? []}
        renderItem={(item) => <TrashCard item={item} />}
        emptyState={renderEmptyState()}
        footer={
          result !== undefined &&
          result.totalCount > result.items.length && (
            <Button
              variant="tinted"
              label={t('common.showMore')}
              isLoading={!isComplete}
              onPress={() => setLimit(limit + PAGE_SIZE)}
            />
          )
        }
      >
        <SyncBanner />
      </ScreenList>
    </Screen>
  );
}
