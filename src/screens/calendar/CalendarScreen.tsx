import { listMonthWeeks, listWeekDates, type CalendarDate, type Hearing } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AddButton } from '../../components/AddButton';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { NotificationPermissionBanner } from '../../components/NotificationPermissionBanner';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SyncBanner } from '../../components/SyncBanner';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useMemberLabels } from '../../hooks/useMemberLabels';
import { useEditAction, useOffice } from '../../hooks/useOffice';
import { useOfficeStores } from '../../hooks/useOfficeStores';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { listCalendarItems } from '../../stores/selectors/calendarItems';
import { HearingResultSheet } from '../hearings/HearingResultSheet';
import { AddHearingButton } from './AddHearingButton';
import { CalendarItemCard } from './CalendarItemCard';
import { DayGrid } from './DayGrid';
import { DayHeading } from './DayHeading';
import { MemberLegend } from './MemberLegend';
import { CALENDAR_MODES, PeriodNavigator, type CalendarMode } from './PeriodNavigator';

/** Today is stored as no date, so that the selection moves on at midnight. */
function toSelectedDate(date: CalendarDate, today: CalendarDate): CalendarDate | undefined {
  return date === today ? undefined : date;
}

function CalendarView({
  initialDate,
  isRoot,
}: {
  initialDate?: CalendarDate;
  isRoot: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const { t } = useFormatter();
  const { reminderStore } = useOfficeStores();
  const getMemberLabel = useMemberLabels();
  const today = useToday();
  const [mode, setMode] = useState<CalendarMode>('month');
  const [{ date = today, isWeekListed }, setSelection] = useState({ date: initialDate, isWeekListed: false });
  const [filterUid, setFilterUid] = useState<string | null>(null);
  const [resultHearing, setResultHearing] = useState<Hearing | null>(null);
  const addAppointment = useEditAction(t('calendar.addAppointment'), () =>
    navigation.navigate('AppointmentForm', { date }),
  );

  const { members } = useOffice();
  const filter = useMemo(() => ({ members, uid: filterUid }), [members, filterUid]);
  const weekDates = listWeekDates(date);
  // Each day that has items contributes its date, as a heading, and then the items.
  const entries = useRecords((records) =>
    (isWeekListed ? weekDates : [date]).flatMap((listedDate) => {
      const items = listCalendarItems(records, listedDate, filter);
      return items.length === 0 ? [] : [listedDate, ...items];
    }),
  );

  function setDate(nextDate: CalendarDate): void {
    setSelection({ date: toSelectedDate(nextDate, today), isWeekListed });
  }

  function selectMode(nextMode: CalendarMode): void {
    setMode(nextMode);
    setSelection((selection) => ({ ...selection, isWeekListed: nextMode === 'week' }));
  }

  // In week mode, a tap on the selected day returns to the whole week.
  const selectDay = useCallback(
    (day: CalendarDate) =>
      setSelection((selection) => ({
        date: toSelectedDate(day, today),
        isWeekListed: mode === 'week' && day === (selection.date ?? today) && !selection.isWeekListed,
      })),
    [mode, today],
  );

  return (
    <Screen>
      <Header
        title={t('common.tabs.calendar')}
        isRoot={isRoot}
        actions={CALENDAR_MODES.map((option) => (
          <Chip
            key={option}
            label={t(`calendar.modes.${option}`)}
            isSelected={option === mode}
            onPress={() => selectMode(option)}
            isOnHeader
          />
        ))}
      />
      <ScreenList
        hasAddButton
        items={entries.map((entry) => ({ id: typeof entry === 'string' ? entry : entry.record.id, entry }))}
        renderItem={({ entry }) =>
          typeof entry === 'string' ? (
            <DayHeading date={entry} filter={filter} />
          ) : (
            <CalendarItemCard item={entry} onEnterResult={setResultHearing} />
          )
        }
        footer={<AddHearingButton date={date} />}
        emptyState={
          <Card>
            <ListRow
              icon="calendar-outline"
              title={t(isWeekListed ? 'calendar.emptyWeekTitle' : 'calendar.emptyDayTitle')}
              subtitle={t(addAppointment ? 'calendar.emptyMessage' : 'calendar.readOnlyEmptyMessage')}
              onPress={addAppointment?.onPress}
            />
          </Card>
        }
      >
        <SyncBanner />
        <NotificationPermissionBanner reminderStore={reminderStore} />
        <Card style={styles.card}>
          <PeriodNavigator date={date} mode={mode} onChange={setDate} />
          <DayGrid
            weeks={mode === 'week' ? [weekDates] : listMonthWeeks(date)}
            selectedDate={isWeekListed ? null : date}
            filter={filter}
            onSelect={selectDay}
          />
          <MemberLegend filter={filter} onFilter={setFilterUid} />
        </Card>
        {filterUid !== null && (
          <Banner
            tone="info"
            icon="funnel-outline"
            message={t('calendar.activeFilter', { name: getMemberLabel(filterUid).shortName })}
            onPress={() => setFilterUid(null)}
          />
        )}
      </ScreenList>
      {addAppointment && <AddButton {...addAppointment} />}
      {resultHearing && <HearingResultSheet hearing={resultHearing} onClose={() => setResultHearing(null)} />}
    </Screen>
  );
}

export function CalendarScreen(): ReactElement {
  return <CalendarView isRoot />;
}

/** The calendar above the current screen, for a tapped notification. */
export function CalendarDayScreen({ route }: ScreenProps<'CalendarDay'>): ReactElement {
  return <CalendarView initialDate={route.params.date} isRoot={false} />;
}

const styles = StyleSheet.create({ card: { gap: 0, paddingHorizontal: 0, paddingVertical: 0 } });
