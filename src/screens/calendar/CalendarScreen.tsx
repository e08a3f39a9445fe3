import { toCairoDate } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncBanner } from '../../components/SyncBanner';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecords } from '../../hooks/useRecords';
import { listHearingsInDays } from '../../stores/selectors/hearingSelectors';
import { HearingCard } from '../hearings/HearingCard';

const LISTED_DAY_COUNT = 366;

export function CalendarScreen(): ReactElement {
  const { t, formatDate } = useFormatter();
  const today = useToday();
  const hearings = useRecords((records) => listHearingsInDays(records, today, LISTED_DAY_COUNT));
  const dates = hearings.map((hearing) => toCairoDate(hearing.dateTime));

  return (
    <Screen>
      <Header title={t('common.tabs.calendar')} isRoot />
      <ScreenList
        items={hearings}
        renderItem={(hearing, index) => (
          <Column>
            {dates[index] !== dates[index - 1] && (
              <SectionHeader title={formatDate(toCairoDate(hearing.dateTime), { hasWeekday: true })} />
            )}
            <HearingCard hearing={hearing} />
          </Column>
        )}
        emptyState={
          <EmptyState
            icon="calendar-outline"
            title={t('cases.noHearings')}
            message={t('cases.emptyMessage')}
          />
        }
      >
        <SyncBanner />
      </ScreenList>
    </Screen>
  );
}
