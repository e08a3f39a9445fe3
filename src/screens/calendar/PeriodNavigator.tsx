import {
  addCalendarDays,
  addCalendarMonths,
  DAYS_PER_WEEK,
  getWeekStart,
  type CalendarDate,
} from '@dosseh/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { BACK_ICON, FORWARD_ICON } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { SPACING } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { MONTH_NAMES } from '../../i18n/ar/dates';
import type { Formatter } from '../../i18n/formatter';

export const CALENDAR_MODES = ['week', 'month'] as const;
export type CalendarMode = (typeof CALENDAR_MODES)[number];

function addPeriods(date: CalendarDate, mode: CalendarMode, periodCount: number): CalendarDate {
  return mode === 'week'
    ? addCalendarDays(date, periodCount * DAYS_PER_WEEK)
    : addCalendarMonths(date, periodCount);
}

function describePeriod(
  { t, formatDate, formatDigits }: Formatter,
  date: CalendarDate,
  mode: CalendarMode,
): string {
  if (mode === 'month')
    return formatDigits(`${MONTH_NAMES[Number(date.slice(5, 7)) - 1]} ${date.slice(0, 4)}`);
  const weekStart = getWeekStart(date);
  return t('calendar.weekRange', {
    start: formatDate(weekStart, { hasYear: false }),
    end: formatDate(addCalendarDays(weekStart, DAYS_PER_WEEK - 1)),
  });
}

interface PeriodNavigatorProps {
  date: CalendarDate;
  mode: CalendarMode;
  onChange: (date: CalendarDate) => void;
}

export function PeriodNavigator({ date, mode, onChange }: PeriodNavigatorProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const today = useToday();
  return (
    <Row gap="xs">
      <IconButton
        icon={BACK_ICON}
        color="text"
        label={t(`calendar.previous.${mode}`)}
        onPress={() => onChange(addPeriods(date, mode, -1))}
      />
      <View style={styles.title}>
        <AppText
          role="heading"
          aria-live="polite"
          size={mode === 'week' ? 'sm' : 'md'}
          weight="bold"
          isCentered
        >
          {describePeriod(formatter, date, mode)}
        </AppText>
        {date !== today && (
          <Button
            variant="text"
            label={t('common.today')}
            accessibilityLabel={t('calendar.goToToday')}
            onPress={() => onChange(today)}
          />
        )}
      </View>
      <IconButton
        icon={FORWARD_ICON}
        color="text"
        label={t(`calendar.next.${mode}`)}
        onPress={() => onChange(addPeriods(date, mode, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
