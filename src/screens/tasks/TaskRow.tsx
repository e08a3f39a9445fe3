import { listTaskAssigneeUids, type Task } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PendingBadge } from '../../components/PendingBadge';
import { useFormatter } from '../../hooks/useFormatter';
import { useMemberLabels } from '../../hooks/useMemberLabels';
import { useOffice } from '../../hooks/useOffice';
import { useRecord } from '../../hooks/useRecords';
import { joinValues } from '../../i18n/formatter';
import { describeTaskDate } from '../../i18n/litigationDescriptions';
import { describeCase } from '../../i18n/recordDescriptions';
import { DuePill } from '../deadlines/DuePill';

export const TASK_ICONS: Record<Task['taskKind'], IconName> = {
  administrative: 'checkbox-outline',
  bailiff_paper: 'mail-outline',
  expert_session: 'construct-outline',
};

export function TaskRow({ task, showsCase = false }: { task: Task; showsCase?: boolean }): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation();
  const courtCase = useRecord('cases', task.caseId);
  const assignee = useMemberLabels()(listTaskAssigneeUids(task, courtCase, useOffice().members)[0]);
  const lines = [
    joinValues(
      t(`tasks.kinds.${task.taskKind}`),
      task.serviceOutcome && t(`tasks.outcomes.${task.serviceOutcome}`),
      assignee.shortName,
    ),
    describeTaskDate(formatter, task),
    showsCase && courtCase && describeCase(formatter, courtCase),
  ];
  return (
    <ListRow
      icon={TASK_ICONS[task.taskKind]}
      tone={task.done ? 'neutral' : 'primary'}
      title={task.title}
      subtitle={lines.filter(Boolean).join('\n')}
      hasChevron={false}
      onPress={() => navigation.navigate('TaskForm', { taskId: task.id })}
      trailing={
        <>
          <PendingBadge resource="tasks" id={task.id} />
          <DuePill dueDate={task.dueDate} done={task.done} />
        </>
      }
    />
  );
}
