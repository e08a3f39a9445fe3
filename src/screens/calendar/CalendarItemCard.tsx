import { memo, type ReactElement } from 'react';
import type { CalendarItem } from '../../stores/selectors/calendarItems';
import { DeadlineCard } from '../deadlines/DeadlineCard';
import { HearingCard } from '../hearings/HearingCard';
import { TaskCard } from '../tasks/TaskCard';
import { AppointmentCard } from './AppointmentCard';

export const CalendarItemCard = memo(function CalendarItemCard({
  item,
}: {
  item: CalendarItem;
}): ReactElement {
  switch (item.kind) {
    case 'hearing':
      return <HearingCard hearing={item.record} />;
    case 'appointment':
      return <AppointmentCard appointment={item.record} />;
    case 'deadline':
      return <DeadlineCard deadline={item.record} />;
    case 'task':
      return <TaskCard task={item.record} dateTime={item.dateTime} />;
  }
});
