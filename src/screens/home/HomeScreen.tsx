import { addCalendarDays, type Hearing } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncBanner } from '../../components/SyncBanner';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecords } from '../../hooks/useRecords';
import { listHearingsInDays, listHearingsOnDate } from '../../stores/selectors/hearingSelectors';
import { AttentionCard } from '../attention/AttentionCard';
import { CaptureDraftBanners } from '../documents/CaptureDraftBanners';
import { EarningsCard } from '../fees/EarningsCard';
import { HearingCard } from '../hearings/HearingCard';
import { HearingResultSheet } from '../hearings/HearingResultSheet';
import { OverdueSteps, useOverdueStepStatistic } from '../matters/OverdueSteps';
import { SubscriptionBanner } from '../members/SubscriptionBanner';
import { NotificationBell } from '../notifications/NotificationBell';
import { SearchButton } from '../search/SearchButton';
import { HomeEmptyState } from './HomeEmptyState';
import { HomeHeader } from './HomeHeader';

const UPCOMING_DAY_COUNT = 7;

export function HomeScreen(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const hearings = useRecords((records) => listHearingsOnDate(records, today));
  const upcomingCount = useRecords(
    (records) => listHearingsInDays(records, addCalendarDays(today, 1), UPCOMING_DAY_COUNT).length,
  );
  const [resultHearing, setResultHearing] = useState<Hearing | null>(null);

  const statistics = [
    { label: t('home.todayHearings'), count: hearings.length },
    {
      label: t('home.nextWeek'),
      count: upcomingCount,
      onPress: () => navigation.navigate('Tabs', { screen: 'Calendar' }),
    },
    useOverdueStepStatistic(),
  ];

  return (
    <Screen>
      <ScreenList
        header={
          <HomeHeader
            statistics={statistics}
            actions={
              <>
                <SearchButton />
                <NotificationBell />
              </>
            }
          />
        }
        items={hearings}
        renderItem={(hearing) => <HearingCard hearing={hearing} onEnterResult={setResultHearing} />}
        emptyState={<HomeEmptyState />}
        footer={
          <>
            <OverdueSteps />
            <EarningsCard />
          </>
        }
      >
        <SyncBanner />
        <CaptureDraftBanners />
        <SubscriptionBanner />
        <AttentionCard />
        {hearings.length > 0 && (
          <SectionHeader
            title={t('home.todayHearings')}
            action={{ label: t('roll.today'), onPress: () => navigation.navigate('Roll', { date: today }) }}
          />
        )}
      </ScreenList>
      {resultHearing && <HearingResultSheet hearing={resultHearing} onClose={() => setResultHearing(null)} />}
    </Screen>
  );
}
