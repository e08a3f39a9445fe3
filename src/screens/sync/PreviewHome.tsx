import type { CalendarDate, Hearing } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncBanner } from '../../components/SyncBanner';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecordStore } from '../../hooks/useOfficeStores';
import { useRecords } from '../../hooks/useRecords';
import { listHearingsOnDate } from '../../stores/selectors/hearingSelectors';
import { HearingCard } from '../hearings/HearingCard';
import { HearingResultSheet } from '../hearings/HearingResultSheet';
import { HomeHeader } from '../home/HomeHeader';
import { LoadGate, LoadProgress } from './LoadGate';

interface PreviewListProps {
  date: CalendarDate;
  onEnterResult: (hearing: Hearing) => void;
}

function PreviewList({ date, onEnterResult }: PreviewListProps): ReactElement {
  const { t } = useFormatter();
  const hearings = useRecords((records) => listHearingsOnDate(records, date));
  const statistics = [
    { label: t('home.todayHearings'), count: hearings.length },
    { label: t('home.nextWeek'), count: null },
    { label: t('matters.overdueSteps'), count: null },
  ];
  return (
    <Screen>
      <ScreenList
        header={<HomeHeader statistics={statistics} />}
        items={hearings}
        renderItem={(hearing) => <HearingCard hearing={hearing} onEnterResult={onEnterResult} />}
        footer={<LoadProgress />}
      >
        <SyncBanner />
        {hearings.length > 0 && <SectionHeader title={t('home.todayHearings')} />}
      </ScreenList>
    </Screen>
  );
}

/** Shows today's hearings in place of `children` until the copy has loaded. An open result sheet outlives the switch. */
export function PreviewHome({ children }: { children: ReactElement }): ReactElement {
  const today = useToday();
  const previewDate = useRecordStore((state) => state.previewDate);
  const [resultHearing, setResultHearing] = useState<Hearing | null>(null);
  return (
    <>
      {previewDate === today ? (
        <PreviewList date={today} onEnterResult={setResultHearing} />
      ) : (
        <LoadGate>{children}</LoadGate>
      )}
      {resultHearing && <HearingResultSheet hearing={resultHearing} onClose={() => setResultHearing(null)} />}
    </>
  );
}
