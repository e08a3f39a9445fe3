import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { MissingRecord } from '../../components/MissingRecord';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncBanner } from '../../components/SyncBanner';
import { useFormatter } from '../../hooks/useFormatter';
import { useEditAction } from '../../hooks/useOffice';
import { useRecord, useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { listSteps } from '../../stores/selectors/matterSelectors';
import { MatterHeader } from './MatterHeader';
import { StepList } from './StepList';
import { StepSheet } from './StepSheet';

export function MatterDetailScreen({ route }: ScreenProps<'MatterDetail'>): ReactElement {
  const { matterId } = route.params;
  const { t } = useFormatter();
  const matter = useRecord('matters', matterId);
  const steps = useRecords((records) => listSteps(records, matterId));
  const [sheet, setSheet] = useState<{ stepId?: string } | null>(null);
  const addStep = useEditAction(t('matters.addStep'), () => setSheet({}));
  if (matter === undefined) return <MissingRecord />;

  return (
    <Screen>
      <ScreenContent header={<MatterHeader matter={matter} steps={steps} />}>
        <SyncBanner />
        {steps.length === 0 ? (
          <EmptyState
            icon="list-outline"
            title={t('matters.noSteps')}
            message={t('matters.noStepsMessage')}
            action={addStep}
          />
        ) : (
          <>
            <SectionHeader title={t('matters.steps')} action={addStep} />
            <StepList steps={steps} onEdit={(stepId) => setSheet({ stepId })} />
          </>
        )}
      </ScreenContent>
      {sheet && (
        <StepSheet
          matterId={matterId}
          stepId={sheet.stepId}
          nextOrder={(steps.at(-1)?.order ?? -1) + 1}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
