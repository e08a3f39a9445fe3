import {
  getDecisionDefinition,
  hasResult,
  pickChangedFields,
  toCairoDate,
  type DeadlineTerms,
  type Hearing,
  type HearingResult,
} from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/form/FormSheet';
import { useAction } from '../../hooks/useAction';
import { useAppForm } from '../../hooks/useAppForm';
import { useServices } from '../../hooks/useAppStores';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormatter } from '../../hooks/useFormatter';
import { useOfficeStores } from '../../hooks/useOfficeStores';
import { useRecord, useRecordCache, useSaveEdits } from '../../hooks/useRecords';
import { describeCase } from '../../i18n/recordDescriptions';
import { planDeadlineEdits } from '../../stores/deadlineEdits';
import { planResultEdits } from '../../stores/hearingEdits';
import { showToast } from '../../utils/toast';
import { DeadlineProposalFields } from './DeadlineProposalFields';
import { DecisionFields } from './DecisionFields';
import { NextDateFields } from './NextDateFields';
import { getResultValues, resultFormSchema, toHearingResult, type ResultValues } from './resultForm';
import { useDeadlineChoices } from './useDeadlineChoices';

interface HearingResultSheetProps {
  /** The hearing as it was when the sheet opened. */
  hearing: Hearing;
  onClose: () => void;
}

export function HearingResultSheet({ hearing, onClose }: HearingResultSheetProps): ReactElement {
  const formatter = useFormatter();
  const { t, formatDate } = formatter;
  const navigation = useNavigation();
  const { clock } = useOfficeStores();
  const records = useRecordCache();
  const saveEdits = useSaveEdits();
  const confirm = useConfirm();
  const haptic = useAction(useServices().systemActions.playSuccessHaptic);
  const courtCase = useRecord('cases', hearing.caseId);
  const hearingDate = toCairoDate(hearing.dateTime);

  async function saveResult(result: HearingResult, accepted: readonly DeadlineTerms[]): Promise<void> {
    const now = clock.getTime();
    await saveEdits([
      ...planResultEdits(records, hearing, pickChangedFields(hearing, result), now),
      ...planDeadlineEdits(records, { hearing, originals: deadlines.originals, accepted, now }),
    ]);
    haptic.start();
  }

  async function submitResult(values: ResultValues): Promise<void> {
    const accepted = deadlines.choices.filter(({ isAccepted }) => isAccepted).map(({ terms }) => terms);
    await saveResult(toHearingResult(values), accepted);
    showToast(t('clientUpdate.resultSaved'), {
      label: t('clientUpdate.title'),
      onPress: () => navigation.navigate('ClientUpdate', { hearingId: hearing.id }),
    });
  }

  const form = useAppForm({
    schema: resultFormSchema,
    defaultValues: getResultValues(hearing),
    onSubmit: submitResult,
  });
  const clearing = useAction(async () => {
    const title = t('hearings.clearResult');
    if (
      !(await confirm({
        title,
        message: t('hearings.clearResultMessage'),
        confirmLabel: t('hearings.confirmClearResult'),
      }))
    )
      return;
    await saveResult({ decision: null, result: '', nextDate: null }, []);
    onClose();
  });

  const [decision, result, nextDate, nextTime] = useWatch({
    control: form.control,
    name: ['decision', 'result', 'nextDate', 'nextTime'],
  });
  const deadlines = useDeadlineChoices(hearing, toHearingResult({ decision, result, nextDate, nextTime }));
  const hasNextDateField = decision === null || getDecisionDefinition(decision).hasNextDate;

  function getSubmitLabel(): string {
    if (hasNextDateField && nextDate === null) return t('hearings.saveWithoutNextDate');
    return t(
      nextDate !== null && hearing.nextDate === null ? 'hearings.saveWithNextDate' : 'hearings.saveResult',
    );
  }

  return (
    <FormSheet
      title={t('hearings.resultTitle', {
        date: formatDate(hearingDate, { hasWeekday: true, hasYear: false }),
      })}
      subtitle={courtCase && describeCase(formatter, courtCase)}
      form={{ ...form, isDirty: form.isDirty || deadlines.isDirty }}
      submitLabel={getSubmitLabel()}
      onClose={onClose}
    >
      <DecisionFields form={form} />
      {hasNextDateField && <NextDateFields form={form} caseId={hearing.caseId} hearingDate={hearingDate} />}
      <DeadlineProposalFields {...deadlines} />
      {hasResult(hearing) && (
        <Button variant="danger" label={t('hearings.clearResult')} onPress={clearing.start} />
      )}
    </FormSheet>
  );
}
