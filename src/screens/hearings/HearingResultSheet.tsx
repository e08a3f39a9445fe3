import {
  getDecisionDefinition,
  hasResult,
  pickChangedFields,
  toCairoDate,
  type Hearing,
  type HearingResult,
} from '@dosseh/domain';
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
import { planResultEdits } from '../../stores/hearingEdits';
import { DecisionFields } from './DecisionFields';
import { NextDateFields } from './NextDateFields';
import { getResultValues, resultFormSchema, toHearingResult } from './resultForm';

interface HearingResultSheetProps {
  /** The hearing as it was when the sheet opened. */
  hearing: Hearing;
  onClose: () => void;
}

export function HearingResultSheet({ hearing, onClose }: HearingResultSheetProps): ReactElement {
  const formatter = useFormatter();
  const { t, formatDate } = formatter;
  const { clock } = useOfficeStores();
  const records = useRecordCache();
  const saveEdits = useSaveEdits();
  const confirm = useConfirm();
  const haptic = useAction(useServices().systemActions.playSuccessHaptic);
  const courtCase = useRecord('cases', hearing.caseId);
  const hearingDate = toCairoDate(hearing.dateTime);

  async function saveResult(result: HearingResult): Promise<void> {
    await saveEdits(planResultEdits(records, hearing, pickChangedFields(hearing, result), clock.getTime()));
    haptic.start();
  }

  const form = useAppForm({
    schema: resultFormSchema,
    defaultValues: getResultValues(hearing),
    onSubmit: (values) => saveResult(toHearingResult(values)),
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
    await saveResult({ decision: null, result: '', nextDate: null });
    onClose();
  });

  const [decision, nextDate] = useWatch({ control: form.control, name: ['decision', 'nextDate'] });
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
      form={form}
      submitLabel={getSubmitLabel()}
      onClose={onClose}
    >
      <DecisionFields form={form} />
      {hasNextDateField && <NextDateFields form={form} hearingDate={hearingDate} />}
      {hasResult(hearing) && (
        <Button variant="danger" label={t('hearings.clearResult')} onPress={clearing.start} />
      )}
    </FormSheet>
  );
}
