import { useState, type ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecords } from '../../hooks/useRecords';
import { listCaseDeadlines } from '../../stores/selectors/deadlineSelectors';
import { listCaseTasks } from '../../stores/selectors/taskSelectors';
import { DeadlineRow } from '../deadlines/DeadlineRow';
import { DeadlineSheet } from '../deadlines/DeadlineSheet';
import { TaskRow } from '../tasks/TaskRow';

/** The deadlines and tasks of a case that are open, or those that are done. */
export function CaseDueItems({ caseId, done }: { caseId: string; done: boolean }): ReactElement {
  const { t } = useFormatter();
  const deadlines = useRecords((records) =>
    listCaseDeadlines(records, caseId).filter((deadline) => deadline.done === done),
  );
  const tasks = useRecords((records) => listCaseTasks(records, caseId).filter((task) => task.done === done));
  const [deadlineId, setDeadlineId] = useState<string | null>(null);
  const hasItems = deadlines.length + tasks.length > 0;

  return (
    <>
      {hasItems && done && <SectionHeader title={t('tasks.completed')} />}
      {hasItems && (
        <RowGroup>
          {deadlines.map((deadline) => (
            <DeadlineRow key={deadline.id} deadline={deadline} onPress={() => setDeadlineId(deadline.id)} />
          ))}
          {tasks.map((task) => (
            <TaskRow key={task.id} task={task} />
          ))}
        </RowGroup>
      )}
      {deadlineId !== null && (
        <DeadlineSheet key={deadlineId} deadlineId={deadlineId} onClose={() => setDeadlineId(null)} />
      )}
    </>
  );
}
