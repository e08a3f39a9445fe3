import { listEstimatedHolidays, type HolidayPeriod } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { AddButton } from '../../components/AddButton';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import { Chip, ScrollingChipRow } from '../../components/Chip';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { PendingBadge } from '../../components/PendingBadge';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SyncBanner } from '../../components/SyncBanner';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly } from '../../hooks/useOffice';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { joinValues } from '../../i18n/formatter';
import { describePeriod } from '../../i18n/litigationDescriptions';
import { compareText } from '../../utils/collections';
import { HolidaySheet } from './HolidaySheet';

const getYear = (date: string): number => Number(date.slice(0, 4));

function HolidayCard({ holiday, onPress }: { holiday: HolidayPeriod; onPress: () => void }): ReactElement {
  const formatter = useFormatter();
  const { t, formatDate, formatDigits } = formatter;
  const isConfirmed = useRecord('holidays', holiday.id) !== undefined;
  const duration =
    holiday.dayCount > 1 && describePeriod(formatter, { unit: 'days', count: holiday.dayCount });
  return (
    <RowGroup>
      <ListRow
        title={formatDigits(holiday.name)}
        subtitle={joinValues(formatDate(holiday.date, { hasWeekday: true, hasYear: false }), duration)}
        onPress={useIsReadOnly() ? undefined : onPress}
        trailing={
          <>
            <PendingBadge resource="holidays" id={holiday.id} />
            <Pill
              tone={isConfirmed ? 'success' : 'neutral'}
              label={t(isConfirmed ? 'holidays.confirmed' : 'holidays.estimated')}
            />
          </>
        }
      />
    </RowGroup>
  );
}

export function HolidaysScreen(): ReactElement {
  const { t, formatDigits } = useFormatter();
  const currentYear = getYear(useToday());
  const [selectedYear, setSelectedYear] = useState(currentYear);
  const [sheet, setSheet] = useState<{ holiday?: HolidayPeriod } | null>(null);
  const confirmed = useRecords((records) => records.listRecords('holidays'));
  const years = new Set([
    currentYear,
    currentYear + 1,
    selectedYear,
    ...confirmed.map(({ date }) => getYear(date)),
  ]);
  const holidays = [
    ...confirmed.filter(({ date }) => getYear(date) === selectedYear),
    ...listEstimatedHolidays(selectedYear, confirmed),
  ].sort((first, second) => compareText(first.date, second.date));

  return (
    <Screen>
      <Header title={t('holidays.title')}>
        <ScrollingChipRow>
          {[...years].sort().map((year) => (
            <Chip
              key={year}
              isOnHeader
              label={formatDigits(year)}
              isSelected={year === selectedYear}
              onPress={() => setSelectedYear(year)}
            />
          ))}
        </ScrollingChipRow>
      </Header>
      <ScreenList
        hasAddButton
        items={holidays}
        renderItem={(holiday) => <HolidayCard holiday={holiday} onPress={() => setSheet({ holiday })} />}
      >
        <SyncBanner />
        <Banner tone="info" icon="information-circle-outline" message={t('holidays.explanation')} />
      </ScreenList>
      <AddButton label={t('holidays.add')} onPress={() => setSheet({})} />
      {sheet && <HolidaySheet holiday={sheet.holiday} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
