import { listTaskAssigneeUids } from '@dosseh/domain';
import { useCallback, useState, type ReactElement } from 'react';
import { AddButton } from '../../components/AddButton';
import { RowGroup } from '../../components/Card';
import { Chip, ScrollingChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SyncBanner } from '../../components/SyncBanner';
import { useFormatter } from '../../hooks/useFormatter';
import { useMember, useOffice } from '../../hooks/useOffice';
import { useScannedList } from '../../hooks/useRecordScan';
import type { ScreenProps } from '../../navigation/routes';
import { listOpenTasks, scanDoneTasks } from '../../stores/selectors/taskSelectors';
import { filterInSteps } from '../../utils/scan';
import { TaskRow } from './TaskRow';

const FILTERS = ['open', 'mine', 'done'] as const;

export function TaskListScreen({ navigation }: ScreenProps<'TaskList'>): ReactElement {
  const { t } = useFormatter();
  const { uid } = useMember();
  const { members } = useOffice();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('open');
  const tasks = useScannedList(
    useCallback(
      (records) => {
        if (filter === 'done') return scanDoneTasks(records);
        return filterInSteps(
          listOpenTasks(records),
          (task) =>
            filter === 'open' ||
            listTaskAssigneeUids(task, records.getRecord('cases', task.caseId), members).includes(uid),
        );
      },
      [filter, members, uid],
    ),
  );

  return (
    <Screen>
      <Header title={t('tasks.title')}>
        <ScrollingChipRow>
          {FILTERS.map((value) => (
            <Chip
              key={value}
              isOnHeader
              label={t(`tasks.filters.${value}`)}
              isSelected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ScrollingChipRow>
      </Header>
      <ScreenList
        hasAddButton
        {...tasks}
        renderItem={(task) => (
          <RowGroup>
            <TaskRow task={task} showsCase />
          </RowGroup>
        )}
        emptyState={
          <EmptyState
            icon="checkbox-outline"
            title={t('tasks.emptyTitle')}
            message={t('tasks.emptyMessage')}
          />
        }
      >
        <SyncBanner />
      </ScreenList>
      <AddButton label={t('tasks.add')} onPress={() => navigation.navigate('TaskForm', {})} />
    </Screen>
  );
}
