import { useDeferredValue, useState, type ReactElement } from 'react';
import { Chip, ScrollingChipRow } from '../../components/Chip';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useFormatter } from '../../hooks/useFormatter';
import { useMember } from '../../hooks/useOffice';
import { listPermittedKinds, type SearchKind } from '../../stores/selectors/officeSearch';
import { SearchResults } from './SearchResults';

export function SearchScreen(): ReactElement {
  const { t } = useFormatter();
  const kinds = listPermittedKinds(useMember());
  const [query, setQuery] = useState('');
  const [selectedKind, setSelectedKind] = useState<SearchKind | null>(null);
  // The typed character is rendered first, and the list after it.
  const deferredQuery = useDeferredValue(query);
  return (
    <Screen>
      <Header title={t('search.title')}>
        <SearchField value={query} onChange={setQuery} placeholder={t('search.placeholder')} autoFocus />
        <ScrollingChipRow>
          {[null, ...kinds].map((kind) => (
            <Chip
              key={kind}
              label={t(kind === null ? 'common.all' : `search.kinds.${kind}`)}
              isSelected={kind === selectedKind}
              isOnHeader
              onPress={() => setSelectedKind(kind)}
            />
          ))}
        </ScrollingChipRow>
      </Header>
      <SearchResults
        key={selectedKind}
        query={deferredQuery}
        kind={selectedKind}
        onSelectKind={setSelectedKind}
      />
    </Screen>
  );
}
