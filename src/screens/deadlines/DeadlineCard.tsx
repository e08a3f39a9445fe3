import { listCaseLawyerUids } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { AgendaCard } from '../../components/AgendaCard';
import { IconTile } from '../../components/Icon';
import { PendingBadge } from '../../components/PendingBadge';
import { Pill } from '../../components/Pill';
import { useFormatter } from '../../hooks/useFormatter';
import { useOffice } from '../../hooks/useOffice';
import { useRecord } from '../../hooks/useRecords';
import { describeCaseWithCourt, describeDeadline } from '../../i18n/litigationDescriptions';
import type { ScheduledDeadline } from '../../stores/selectors/deadlineSelectors';
import { DeadlineSheet } from './DeadlineSheet';

export function DeadlineCard({ deadline }: { deadline: ScheduledDeadline }): ReactElement | null {
  const formatter = useFormatter();
  const { members } = useOffice();
  const courtCase = useRecord('cases', deadline.caseId);
  const [isOpen, setIsOpen] = useState(false);
  if (courtCase === undefined) return null;
  return (
    <>
      <AgendaCard
        dateTime={null}
        leading={<IconTile name="alarm-outline" tone="error" />}
        uid={listCaseLawyerUids(courtCase, members)[0]}
        title={describeDeadline(formatter, deadline.ruleId)}
        subtitle={describeCaseWithCourt(formatter, courtCase)}
        badge={<PendingBadge resource="deadlines" id={deadline.id} />}
        trailing={<Pill tone="error" label={formatter.t('deadlines.lastDayPill')} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeadlineSheet deadlineId={deadline.id} onClose={() => setIsOpen(false)} />}
    </>
  );
}
