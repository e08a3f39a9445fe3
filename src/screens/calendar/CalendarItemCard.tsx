import { toCairoDate, type Hearing } from '@dosseh/domain';
import { memo, type ReactElement } from 'react';
import { useToday } from '../../hooks/useClock';
import type { CalendarItem } from '../../stores/selectors/calendarItems';
import { DeadlineCard } from '../deadlines/DeadlineCard';
import { HearingCard } from '../hearings/HearingCard';
import { TaskCard } from '../tasks/TaskCard';
import { AppointmentCard } from './AppointmentCard';

export const CalendarItemCard = memo(function CalendarItemCard({
  item,
  onEnterResult,
}: {
  item: CalendarItem;
  /** Offered for the hearings of today and earlier. */
  onEnterResult: (hearing: Hearing) => void;
}): ReactElement {
  const today = useToday();
  switch (item.kind) {
    case 'hearing':
      return (
        <HearingCard
          hearing={item.record}
          onEnterResult={toCairoDate(item.record.dateTime) <= today ? onEnterResult : undefined}
        />
      );
    case 'appointment':
      return <AppointmentCard appointment={item.record} />;
    case 'deadline':
      return <DeadlineCard deadline={item.record} />;
    case 'task':
      return <TaskCard task={item.record} dateTime={item.dateTime} />;
  }
});
