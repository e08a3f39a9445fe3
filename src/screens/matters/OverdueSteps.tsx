import type { Step } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { SectionHeader } from '../../components/SectionHeader';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecord } from '../../hooks/useRecords';
import { useScannedList } from '../../hooks/useRecordScan';
import { joinValues } from '../../i18n/formatter';
import { scanOverdueSteps } from '../../stores/selectors/matterSelectors';
import type { Statistic } from '../home/HomeHeader';
import { StepCard } from './StepCard';

const MAX_VISIBLE_STEP_COUNT = 3;

function useOverdueSteps(): { steps: readonly Step[]; isLoading: boolean; openMatterList: () => void } {
  const navigation = useNavigation();
  const today = useToday();
  const { items, isLoading } = useScannedList(
    useCallback((records) => scanOverdueSteps(records, today), [today]),
  );
  return {
    steps: items,
    isLoading,
    openMatterList: () => navigation.navigate('MatterList', { status: 'overdue' }),
  };
}

export function useOverdueStepStatistic(): Statistic {
  const { steps, isLoading, openMatterList } = useOverdueSteps();
  return {
    label: useFormatter().t('matters.overdueSteps'),
    count: isLoading ? null : steps.length,
    onPress: openMatterList,
  };
}

function OverdueStepCard({ step }: { step: Step }): ReactElement {
  const navigation = useNavigation();
  const matter = useRecord('matters', step.matterId);
  const client = useRecord('clients', matter?.clientId);
  return (
    <StepCard
      step={step}
      subtitle={joinValues(matter?.title, client?.name)}
      onPress={() => navigation.navigate('MatterDetail', { matterId: step.matterId })}
    />
  );
}

/** Home's section of the longest overdue steps. */
export function OverdueSteps(): ReactElement | null {
  const { t } = useFormatter();
  const { steps, openMatterList } = useOverdueSteps();
  if (steps.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('matters.overdueSteps')}
        action={{ label: t('matters.showAll'), onPress: openMatterList }}
      />
      {steps.slice(0, MAX_VISIBLE_STEP_COUNT).map((step) => (
        <OverdueStepCard key={step.id} step={step} />
      ))}
    </>
  );
}
