import { listCaseLawyerUids, shortenCourtName, type Case } from '@dosseh/domain';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip, ScrollingChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { PendingBadge } from '../../components/PendingBadge';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncBanner } from '../../components/SyncBanner';
import { useFormatter } from '../../hooks/useFormatter';
import { useMemberLabels } from '../../hooks/useMemberLabels';
import { useOffice } from '../../hooks/useOffice';
import { useLawyerOptions } from '../../hooks/usePickerOptions';
import { usePrepareSearch } from '../../hooks/usePrepareSearch';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { useScannedList } from '../../hooks/useRecordScan';
import { joinValues } from '../../i18n/formatter';
import { describeCase } from '../../i18n/recordDescriptions';
import { buildCaseSearchKeys, createCaseListSelector, NO_CASE_FILTER } from '../../stores/selectors/caseList';
import { toggleItem } from '../../utils/collections';
import { AssignmentSheet } from './AssignmentSheet';
import { CheckboxRow } from './CheckboxRow';

const scanMatchingCases = createCaseListSelector();

interface SelectableCaseProps {
  id: string;
  isChecked: boolean;
  onToggle: (id: string) => void;
}

const SelectableCase = memo(function SelectableCase({
  id,
  isChecked,
  onToggle,
}: SelectableCaseProps): ReactElement | null {
  const formatter = useFormatter();
  const getMemberLabel = useMemberLabels();
  const { members } = useOffice();
  const courtCase = useRecord('cases', id);
  const client = useRecord('clients', courtCase?.clientId);
  if (courtCase === undefined) return null;
  const lawyerNames = listCaseLawyerUids(courtCase, members).map((uid) => getMemberLabel(uid).shortName);
  return (
    <Card>
      <CheckboxRow
        isChecked={isChecked}
        onToggle={() => onToggle(id)}
        title={describeCase(formatter, courtCase)}
        subtitle={`${joinValues(client?.name, shortenCourtName(courtCase.court))}\n${joinValues(...lawyerNames)}`}
        trailing={<PendingBadge resource="cases" id={courtCase.id} />}
      />
    </Card>
  );
});

export function CaseDistributionScreen(): ReactElement {
  const { t } = useFormatter();
  const { members } = useOffice();
  const lawyerOptions = [{ value: null, label: t('common.all') }, ...useLawyerOptions()];
  const [query, setQuery] = useState('');
  const [lawyerUid, setLawyerUid] = useState<string | null>(null);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isAssigning, setIsAssigning] = useState(false);
  const isIncluded = useCallback(
    (courtCase: Case) => lawyerUid === null || listCaseLawyerUids(courtCase, members).includes(lawyerUid),
    [lawyerUid, members],
  );
  const toggleCase = useCallback((id: string) => setSelectedIds((ids) => toggleItem(ids, id)), []);
  const prepareSearch = usePrepareSearch(buildCaseSearchKeys);
  const { items: cases, isLoading } = useScannedList(
    useCallback(
      (records) => scanMatchingCases(records, { ...NO_CASE_FILTER, query, isIncluded }),
      [query, isIncluded],
    ),
  );
  const selectedCases = useRecords((records) =>
    selectedIds.flatMap((id) => records.getRecord('cases', id) ?? []),
  );
  const isFiltered = query !== '' || lawyerUid !== null;
  const selectionAction =
    selectedIds.length === 0
      ? { label: t('members.selectAll'), onPress: () => setSelectedIds(cases.map(({ id }) => id)) }
      : { label: t('members.clearSelection'), onPress: () => setSelectedIds([]) };

  return (
    <Screen>
      <Header title={t('members.distribute')}>
        <SearchField
          value={query}
          onChange={setQuery}
          onFocus={prepareSearch}
          placeholder={t('cases.searchPlaceholder')}
        />
        <ScrollingChipRow>
          {lawyerOptions.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === lawyerUid}
              isOnHeader
              onPress={() => setLawyerUid(value)}
            />
          ))}
        </ScrollingChipRow>
      </Header>
      <ScreenList
        items={cases}
        isLoading={isLoading}
        renderItem={({ id }) => (
          <SelectableCase id={id} isChecked={selectedIds.includes(id)} onToggle={toggleCase} />
        )}
        emptyState={
          <EmptyState
            icon="briefcase-outline"
            title={t(isFiltered ? 'common.noResults' : 'cases.emptyTitle')}
            message={t(isFiltered ? 'cases.noMatchesMessage' : 'cases.emptyMessage')}
          />
        }
      >
        <SyncBanner />
        {cases.length > 0 && (
          <SectionHeader
            title={isLoading ? t('common.loading') : t('cases.count', { count: cases.length })}
            action={isLoading ? undefined : selectionAction}
          />
        )}
      </ScreenList>
      <BottomBar hasBorder>
        <Button
          label={t('members.assignCount', { count: selectedCases.length })}
          isDisabled={selectedCases.length === 0}
          onPress={() => setIsAssigning(true)}
        />
      </BottomBar>
      {isAssigning && (
        <AssignmentSheet
          cases={selectedCases}
          onAssigned={() => setSelectedIds([])}
          onClose={() => setIsAssigning(false)}
        />
      )}
    </Screen>
  );
}
