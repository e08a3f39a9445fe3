import type { CalendarDate } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { PickerSheet } from '../../components/PickerSheet';
import { useCaseOptions } from '../../hooks/useCaseOptions';
import { useFormatter } from '../../hooks/useFormatter';
import { useEditAction } from '../../hooks/useOffice';
import { useRecords } from '../../hooks/useRecords';
import { HearingFormSheet } from '../hearings/HearingFormSheet';

/** A component of its own, so that the options are built only while it is open. */
function CasePickerSheet(props: { onPick: (caseId: string) => void; onClose: () => void }): ReactElement {
  const { t } = useFormatter();
  return <PickerSheet title={t('fieldLabels.caseId')} options={useCaseOptions()} {...props} />;
}

/** Asks for the case, and then opens the form of a new hearing on `date`. */
export function AddHearingButton({ date }: { date: CalendarDate }): ReactElement {
  const { t } = useFormatter();
  const hasCases = useRecords((records) => records.countRecords('cases') > 0);
  const [isPicking, setIsPicking] = useState(false);
  const [caseId, setCaseId] = useState<string | null>(null);
  const addHearing = useEditAction(t('hearings.add'), () => setIsPicking(true));
  return (
    <>
      {hasCases && addHearing && <Button variant="tinted" icon="add" {...addHearing} />}
      {isPicking && <CasePickerSheet onPick={setCaseId} onClose={() => setIsPicking(false)} />}
      {caseId !== null && (
        <HearingFormSheet caseId={caseId} initialDate={date} onClose={() => setCaseId(null)} />
      )}
    </>
  );
}
