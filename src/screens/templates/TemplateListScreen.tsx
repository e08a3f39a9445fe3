import {
  createSearchMatcher,
  TEMPLATE_KINDS,
  toSearchKey,
  type LibraryTemplate,
  type TemplateKind,
} from '@dosseh/domain';
import { useCallback, useState, type ReactElement } from 'react';
import { AddButton } from '../../components/AddButton';
import { Chip, ScrollingChipRow, type Option } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { SyncBanner } from '../../components/SyncBanner';
import { useFormatter } from '../../hooks/useFormatter';
import { useEditAction, useMember } from '../../hooks/useOffice';
import { useRecord, useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { listLibraryTemplates } from '../../stores/selectors/templateSelectors';
import { LetterheadButton } from './LetterheadButton';
import { TemplateCard } from './TemplateCard';

type Filter = 'all' | 'office' | TemplateKind;

function matchesFilter({ kind, isBuiltIn }: LibraryTemplate, filter: Filter): boolean {
  return filter === 'all' || filter === kind || (filter === 'office' && !isBuiltIn);
}

export function TemplateListScreen({ route, navigation }: ScreenProps<'TemplateList'>): ReactElement {
  const { t } = useFormatter();
  const member = useMember();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const client = useRecord('clients', route.params.clientId);
  const templates = useRecords((records) => listLibraryTemplates(records, member));
  const isMatch = createSearchMatcher(query);
  const openForm = (): void => navigation.navigate('TemplateForm', {});
  const addFirstTemplate = useEditAction(t('templates.newTitle'), openForm);
  const filters: Option<Filter>[] = [
    { value: 'all', label: t('common.all') },
    { value: 'office', label: t('templates.officeTemplates') },
    ...TEMPLATE_KINDS.map((kind) => ({ value: kind, label: t(`templates.kinds.${kind}`) })),
  ];
  const renderTemplate = useCallback(
    (template: LibraryTemplate) => (
      <TemplateCard
        template={template}
        onPress={() => navigation.navigate('TemplateFill', { ...route.params, templateId: template.id })}
      />
    ),
    [navigation, route.params],
  );

  return (
    <Screen>
      <Header title={t('templates.title')} subtitle={client?.name} actions={<LetterheadButton />}>
        <SearchField value={query} onChange={setQuery} placeholder={t('templates.searchPlaceholder')} />
        <ScrollingChipRow>
          {filters.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === filter}
              isOnHeader
              onPress={() => setFilter(value)}
            />
          ))}
        </ScrollingChipRow>
      </Header>
      <ScreenList
        items={templates.filter(
          (template) => matchesFilter(template, filter) && isMatch(toSearchKey(template.title)),
        )}
        renderItem={renderTemplate}
        hasAddButton
        emptyState={
          query === '' ? (
            <EmptyState
              icon="documents-outline"
              title={t('templates.emptyTitle')}
              message={t('templates.emptyMessage')}
              action={addFirstTemplate}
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
      <AddButton label={t('templates.add')} onPress={openForm} />
    </Screen>
  );
}
