import { listCourtConflicts, type CalendarDate } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { Column } from '../../components/Layout';
import { SectionHeader } from '../../components/SectionHeader';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { listCourtAppearances } from '../../stores/selectors/calendarSelectors';
import type { CalendarFilter } from './calendarItems';
import { CourtConflictBanners } from './ScheduleWarnings';

/** Repeats the two-courts warning, because a reassignment or a colleague's entry can cause a conflict too. */
export function DayHeading({ date, filter }: { date: CalendarDate; filter: CalendarFilter }): ReactElement {
  const { formatDate } = useFormatter();
  const today = useToday();
  return (
    <Column>
      <SectionHeader title={formatDate(date, { hasWeekday: true, hasYear: false })} />
      {date >= today && (
        <CourtConflictBanners
          selectConflicts={(records) =>
            listCourtConflicts(listCourtAppearances(records, filter.members, date)).filter(
              ({ uid }) => filter.uid === null || filter.uid === uid,
            )
          }
        />
      )}
    </Column>
  );
}
