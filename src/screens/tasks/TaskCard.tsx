import { listTaskAssigneeUids, type Task } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AgendaCard } from '../../components/AgendaCard';
import { IconTile } from '../../components/Icon';
import { PendingBadge } from '../../components/PendingBadge';
import { Pill } from '../../components/Pill';
import { useFormatter } from '../../hooks/useFormatter';
import { useOffice } from '../../hooks/useOffice';
import { useRecord } from '../../hooks/useRecords';
import { joinValues } from '../../i18n/formatter';
import { describeCase } from '../../i18n/recordDescriptions';
import { TASK_ICONS } from './TaskRow';

export function TaskCard({ task, dateTime }: { task: Task; dateTime: number | null }): ReactElement {
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { members } = useOffice();
  const courtCase = useRecord('cases', task.caseId);
  return (
    <AgendaCard
      dateTime={dateTime}
      leading={<IconTile name={TASK_ICONS[task.taskKind]} />}
      uid={listTaskAssigneeUids(task, courtCase, members)[0]}
      title={task.title}
      subtitle={joinValues(courtCase && describeCase(formatter, courtCase), task.venue)}
      badge={<PendingBadge resource="tasks" id={task.id} />}
      trailing={<Pill tone="neutral" label={formatter.t(`tasks.kinds.${task.taskKind}`)} />}
      onPress={() => navigation.navigate('TaskForm', { taskId: task.id })}
    />
  );
}
