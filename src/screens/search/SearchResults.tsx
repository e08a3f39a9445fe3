import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncBanner } from '../../components/SyncBanner';
import { useDocumentStore } from '../../hooks/useDocuments';
import { useFormatter } from '../../hooks/useFormatter';
import { useMember } from '../../hooks/useOffice';
import { useRecordScan } from '../../hooks/useRecordScan';
import { useColors } from '../../hooks/useTheme';
import {
  listPermittedKinds,
  searchOffice,
  type SearchGroup,
  type SearchKind,
} from '../../stores/selectors/officeSearch';
import { SearchResultCard } from './SearchResultCard';

const OVERVIEW_GROUP_SIZE = 3;
const PAGE_SIZE = 50;

interface SearchResultsProps {
  query: string;
  /** Null shows the first matches of every kind. */
  kind: SearchKind | null;
  onSelectKind: (kind: SearchKind | null) => void;
}

/** A row without a `recordId` is its group's heading. */
interface ResultRow {
  id: string;
  group: SearchGroup;
  recordId?: string;
}

function listRows(groups: readonly SearchGroup[] = []): ResultRow[] {
  return groups.flatMap((group) => [
    { id: group.kind, group },
    ...group.ids.map((recordId) => ({ id: `${group.kind}/${recordId}`, group, recordId })),
  ]);
}

function SearchingIndicator(): ReactElement {
  const { t } = useFormatter();
  return (
    <Row gap="sm" accessible role="progressbar">
      <ActivityIndicator color={useColors().primaryText} />
      <AppText color="textSecondary">{t('search.searching')}</AppText>
    </Row>
  );
}

function NoResults({ kind, onSelectKind }: Omit<SearchResultsProps, 'query'>): ReactElement {
  const { t } = useFormatter();
  return (
    <EmptyState
      icon="search-outline"
      title={t('common.noResults')}
      message={t(kind === null ? 'common.noResultsHint' : 'search.noResultsInKind')}
      action={
        kind === null ? undefined : { label: t('search.searchAllKinds'), onPress: () => onSelectKind(null) }
      }
    />
  );
}

export const SearchResults = memo(function SearchResults({
  query,
  kind,
  onSelectKind,
}: SearchResultsProps): ReactElement {
  const { t } = useFormatter();
  const member = useMember();
  const pendingDocuments = useDocumentStore((state) => state.pendingDocuments);
  const [limit, setLimit] = useState(kind === null ? OVERVIEW_GROUP_SIZE : PAGE_SIZE);
  const { result, isComplete } = useRecordScan(
    useCallback(
      (records) => {
        const kinds = listPermittedKinds(member).filter((permitted) => kind === null || permitted === kind);
        return searchOffice(records, { query, kinds, limit, pendingDocuments });
      },
      [member, kind, query, limit, pendingDocuments],
    ),
  );
  const rows = useMemo(() => listRows(result?.groups), [result]);
  const totalCount = result?.groups.reduce((sum, group) => sum + group.totalCount, 0) ?? 0;
  const isSearching = !isComplete && query !== '';

  function renderRow({ group, recordId }: ResultRow): ReactElement | undefined {
    if (recordId !== undefined)
      return result && <SearchResultCard kind={group.kind} id={recordId} matcher={result.matcher} />;
    const showAll = { label: t('search.showAll'), onPress: () => onSelectKind(group.kind) };
    return (
      <SectionHeader
        title={t('search.groupTitle', { kind: t(`search.kinds.${group.kind}`), total: group.totalCount })}
        action={kind === null && group.totalCount > limit ? showAll : undefined}
      />
    );
  }

  function renderEmptyState(): ReactElement | null {
    if (isSearching) return null;
    if (result !== undefined) return <NoResults kind={kind} onSelectKind={onSelectKind} />;
    return (
      <EmptyState icon="search-outline" title={t('search.promptTitle')} message={t('search.promptMessage')} />
    );
  }

  return (
    <ScreenList
      items={rows}
      renderItem={renderRow}
      emptyState={renderEmptyState()}
      footer={
        kind !== null &&
        totalCount > limit && (
          <Button variant="tinted" label={t('common.showMore')} onPress={() => setLimit(limit + PAGE_SIZE)} />
        )
      }
    >
      <SyncBanner />
      {isSearching && <SearchingIndicator />}
      {isComplete && totalCount > 0 && (
        <AppText color="textSecondary" aria-live="polite">
          {t('search.resultCount', { count: totalCount })}
        </AppText>
      )}
    </ScreenList>
  );
});
