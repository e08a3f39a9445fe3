import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { PendingBadge } from '../../components/PendingBadge';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecord } from '../../hooks/useRecords';
import { describeDeadline } from '../../i18n/litigationDescriptions';
import { describeCase } from '../../i18n/recordDescriptions';
import type { ScheduledDeadline } from '../../stores/selectors/deadlineSelectors';
import { DuePill } from './DuePill';

interface DeadlineRowProps {
  deadline: ScheduledDeadline;
  showsCase?: boolean;
  onPress: () => void;
}

export function DeadlineRow({ deadline, showsCase = false, onPress }: DeadlineRowProps): ReactElement {
  const formatter = useFormatter();
  const courtCase = useRecord('cases', showsCase ? deadline.caseId : null);
  const date = formatter.formatDate(deadline.dueDate, { hasWeekday: true });
  return (
    <ListRow
      icon="alarm-outline"
      tone={deadline.done ? 'neutral' : 'error'}
      title={describeDeadline(formatter, deadline.ruleId)}
      subtitle={courtCase ? `${date}\n${describeCase(formatter, courtCase)}` : date}
      hasChevron={false}
      onPress={onPress}
      trailing={
        <>
          <PendingBadge resource="deadlines" id={deadline.id} />
          <DuePill dueDate={deadline.dueDate} done={deadline.done} />
        </>
      }
    />
  );
}
