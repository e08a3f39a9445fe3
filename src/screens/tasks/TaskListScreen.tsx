import { listTaskAssigneeUids } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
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
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { listDoneTasks, listOpenTasks } from '../../stores/selectors/taskSelectors';
import { TaskRow } from './TaskRow';

const FILTERS = ['open', 'mine', 'done'] as const;

export function TaskListScreen({ navigation }: ScreenProps<'TaskList'>): ReactElement {
  const { t } = useFormatter();
  const { uid } = useMember();
  const { members } = useOffice();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('open');
  const tasks = useRecords((records) => {
    if (filter === 'done') return listDoneTasks(records);
    return listOpenTasks(records).filter(
      (task) =>
        filter === 'open' ||
        listTaskAssigneeUids(task, records.getRecord('cases', task.caseId), members).includes(uid),
    );
  });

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
        items={tasks}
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
