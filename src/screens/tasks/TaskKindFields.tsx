import { SERVICE_OUTCOMES, type Task } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Chip, ChipRow } from '../../components/Chip';
import { DateField } from '../../components/form/DateField';
import { FieldFrame } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';
import { EqualColumns } from '../../components/Layout';
import { AS_USER_INPUT } from '../../hooks/useAppForm';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import type { TaskForm } from './taskForm';

/** Records that a bailiff paper is back. Only a served paper completes the task. */
export function ServiceOutcomeFields({ form }: { form: TaskForm }): ReactElement {
  const { t } = useFormatter();
  const today = useToday();
  const outcome = useWatch({ control: form.control, name: 'serviceOutcome' });

  function selectOutcome(nextOutcome: Task['serviceOutcome']): void {
    form.setValue('serviceOutcome', nextOutcome, AS_USER_INPUT);
    form.setValue('returnDate', nextOutcome && (form.getValues('returnDate') ?? today), AS_USER_INPUT);
    form.setValue('done', nextOutcome === 'served', AS_USER_INPUT);
  }

  return (
    <>
      <FieldFrame
        label={t('fieldLabels.serviceOutcome')}
        hint={outcome && outcome !== 'served' ? t('tasks.unservedHint') : undefined}
      >
        <ChipRow>
          {[null, ...SERVICE_OUTCOMES].map((value) => (
            <Chip
              key={String(value)}
              label={t(value ? `tasks.outcomes.${value}` : 'tasks.notReturned')}
              isSelected={value === outcome}
              onPress={() => selectOutcome(value)}
            />
          ))}
        </ChipRow>
      </FieldFrame>
      {outcome && <DateField control={form.control} name="returnDate" label={t('fieldLabels.returnDate')} />}
    </>
  );
}

export function BailiffPaperFields({ form: { control } }: { form: TaskForm }): ReactElement {
  const { t } = useFormatter();
  return (
    <>
      <TextField control={control} name="referenceNumber" kind="integer" label={t('tasks.paperNumber')} />
      <DateField control={control} name="handoverDate" label={t('fieldLabels.handoverDate')} isClearable />
      <DateField control={control} name="hearingDate" label={t('fieldLabels.hearingDate')} isClearable />
    </>
  );
}

export function ExpertSessionFields({ form: { control } }: { form: TaskForm }): ReactElement {
  const { t } = useFormatter();
  return (
    <>
      <DateField
        control={control}
        name="sessionTime"
        mode="time"
        label={t('fieldLabels.sessionTime')}
        isClearable
      />
      <EqualColumns>
        <TextField control={control} name="expertName" label={t('fieldLabels.expertName')} />
        <TextField control={control} name="referenceNumber" label={t('tasks.expertFileNumber')} />
      </EqualColumns>
    </>
  );
}
