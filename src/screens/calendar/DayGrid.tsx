import { getWeekday, listWeekDates, type CalendarDate } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Expanded } from '../../components/Layout';
import { SPACING } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import { SHORT_WEEKDAY_NAMES } from '../../i18n/ar/calendar';
import type { CalendarFilter } from '../../stores/selectors/calendarItems';
import { DayCell } from './DayCell';

const MAX_WEEKDAY_SCALE = 1.2;

interface DayGridProps {
  /** Null leaves a cell empty. */
  weeks: readonly (readonly (CalendarDate | null)[])[];
  selectedDate: CalendarDate | null;
  filter: CalendarFilter;
  onSelect: (date: CalendarDate) => void;
}

export function DayGrid({ weeks, selectedDate, filter, onSelect }: DayGridProps): ReactElement {
  const today = useToday();
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {listWeekDates(today).map((date) => (
          <Expanded key={date}>
            <AppText size="xs" color="textSecondary" maxScale={MAX_WEEKDAY_SCALE} isCentered>
              {SHORT_WEEKDAY_NAMES[getWeekday(date)]}
            </AppText>
          </Expanded>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) => (
            <Expanded key={dayIndex}>
              {date !== null && (
                <DayCell
                  date={date}
                  filter={filter}
                  isSelected={date === selectedDate}
                  isToday={date === today}
                  onSelect={onSelect}
                />
              )}
            </Expanded>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
  week: { flexDirection: 'row' },
});
