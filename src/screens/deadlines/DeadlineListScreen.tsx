import { memo, useCallback, useState, type ReactElement } from 'react';
import { AddButton } from '../../components/AddButton';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Chip, ScrollingChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { EqualColumns } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SyncBanner } from '../../components/SyncBanner';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecords } from '../../hooks/useRecords';
import { useScannedList } from '../../hooks/useRecordScan';
import type { ScreenProps } from '../../navigation/routes';
import { getScheduledDeadline, scanDeadlines } from '../../stores/selectors/deadlineSelectors';
import { DeadlineFormSheet } from './DeadlineFormSheet';
import { DeadlineRow } from './DeadlineRow';
import { DeadlineSheet } from './DeadlineSheet';

interface ListedDeadlineProps {
  id: string;
  onSelect: (id: string) => void;
}

const ListedDeadline = memo(function ListedDeadline({
  id,
  onSelect,
}: ListedDeadlineProps): ReactElement | null {
  const deadline = useRecords((records) => getScheduledDeadline(records, id));
  if (deadline === undefined) return null;
  return (
    <RowGroup>
      <DeadlineRow deadline={deadline} showsCase onPress={() => onSelect(id)} />
    </RowGroup>
  );
});

export function DeadlineListScreen({ navigation }: ScreenProps<'DeadlineList'>): ReactElement {
  const { t } = useFormatter();
  const [showsDone, setShowsDone] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const deadlines = useScannedList(useCallback((records) => scanDeadlines(records, showsDone), [showsDone]));

  return (
    <Screen>
      <Header title={t('deadlines.title')}>
        <ScrollingChipRow>
          <Chip
            isOnHeader
            label={t('deadlines.openFilter')}
            isSelected={!showsDone}
            onPress={() => setShowsDone(false)}
          />
          <Chip
            isOnHeader
            label={t('deadlines.doneFilter')}
            isSelected={showsDone}
            onPress={() => setShowsDone(true)}
          />
        </ScrollingChipRow>
      </Header>
      <ScreenList
        hasAddButton
        {...deadlines}
        renderItem={({ id }) => <ListedDeadline id={id} onSelect={setSelectedId} />}
        emptyState={
          <EmptyState
            icon="alarm-outline"
            title={t('deadlines.emptyTitle')}
            message={t('deadlines.emptyMessage')}
          />
        }
      >
        <SyncBanner />
        <EqualColumns gap="sm">
          <Button
            variant="tinted"
            icon="calculator-outline"
            label={t('deadlines.calculator')}
            onPress={() => navigation.navigate('DeadlineCalculator')}
          />
          <Button
            variant="tinted"
            icon="flag-outline"
            label={t('holidays.title')}
            onPress={() => navigation.navigate('Holidays')}
          />
        </EqualColumns>
      </ScreenList>
      <AddButton label={t('deadlines.add')} onPress={() => setIsAdding(true)} />
      {isAdding && <DeadlineFormSheet onClose={() => setIsAdding(false)} />}
      {selectedId !== null && (
        <DeadlineSheet key={selectedId} deadlineId={selectedId} onClose={() => setSelectedId(null)} />
      )}
    </Screen>
  );
}
