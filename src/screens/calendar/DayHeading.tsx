import { listCourtConflicts, type CalendarDate } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Column } from '../../components/Layout';
import { SectionHeader } from '../../components/SectionHeader';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecords } from '../../hooks/useRecords';
import { listCourtAppearances } from '../../stores/selectors/calendarSelectors';
import { listHearingsOnDate } from '../../stores/selectors/hearingSelectors';
import type { CalendarFilter } from '../../stores/selectors/calendarItems';
import { CourtConflictBanner } from './ScheduleWarnings';

/** Repeats the two-courts warning, because a reassignment or a colleague's entry can cause a conflict too. */
export function DayHeading({ date, filter }: { date: CalendarDate; filter: CalendarFilter }): ReactElement {
  const { t, formatDate } = useFormatter();
  const today = useToday();
  const navigation = useNavigation();
  const hasHearings = useRecords((records) => listHearingsOnDate(records, date).length > 0);
  const openRoll = { label: t('calendar.printRoll'), onPress: () => navigation.navigate('Roll', { date }) };
  return (
    <Column>
      <SectionHeader
        title={formatDate(date, { hasWeekday: true, hasYear: false })}
        action={hasHearings ? openRoll : undefined}
      />
      {date >= today && (
        <CourtConflictBanner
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
