import type { CalendarDate } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { PickerSheet } from '../../components/PickerSheet';
import { useFormatter } from '../../hooks/useFormatter';
import { useEditAction } from '../../hooks/useOffice';
import { useCaseOptions } from '../../hooks/usePickerOptions';
import { useRecords } from '../../hooks/useRecords';
import { HearingFormSheet } from '../hearings/HearingFormSheet';

/** Asks for the case, and then opens the form of a new hearing on `date`. */
export function AddHearingButton({ date }: { date: CalendarDate }): ReactElement {
  const { t } = useFormatter();
  const hasCases = useRecords((records) => records.countRecords('cases') > 0);
  const caseOptions = useCaseOptions();
  const [isPicking, setIsPicking] = useState(false);
  const [caseId, setCaseId] = useState<string | null>(null);
  const addHearing = useEditAction(t('hearings.add'), () => setIsPicking(true));
  return (
    <>
      {hasCases && addHearing && <Button variant="tinted" icon="add" {...addHearing} />}
      {isPicking && (
        <PickerSheet
          title={t('fieldLabels.caseId')}
          options={caseOptions}
          onPick={setCaseId}
          onClose={() => setIsPicking(false)}
        />
      )}
      {caseId !== null && (
        <HearingFormSheet caseId={caseId} initialDate={date} onClose={() => setCaseId(null)} />
      )}
    </>
  );
}
