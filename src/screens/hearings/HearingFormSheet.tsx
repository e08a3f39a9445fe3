import {
  createFieldProblem,
  dateField,
  DEFAULT_HEARING_TIME,
  DEFAULT_REMINDER_MINUTES,
  fromCairoTime,
  hearingSchema,
  pickChangedFields,
  toCairoDate,
  toCairoTime,
  type CalendarDate,
} from '@dosseh/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { DateField } from '../../components/form/DateField';
import { DeleteRecordButton } from '../../components/form/DeleteRecordButton';
import { FormSheet } from '../../components/form/FormSheet';
import { ReminderField } from '../../components/form/ReminderField';
import { TextField } from '../../components/form/TextField';
import { EqualColumns } from '../../components/Layout';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useDraft, useRecord, useRecordCache, useSaveEdits } from '../../hooks/useRecords';
import { describeCase } from '../../i18n/recordDescriptions';
import { planTriggerDateEdits } from '../../stores/deadlineEdits';
import { planScheduleEdits } from '../../stores/hearingEdits';
import { createIntegerInput } from '../../utils/formFields';
import { ScheduleWarnings } from '../calendar/ScheduleWarnings';

const formSchema = hearingSchema.pick({ requiredAction: true, reminderMinutes: true }).extend({
  date: z.string().nullable().pipe(dateField),
  time: z.string(),
  rollNumber: createIntegerInput(hearingSchema.shape.rollNumber.unwrap()),
});

interface HearingFormSheetProps {
  caseId: string;
  /** Undefined adds a hearing. */
  hearingId?: string;
  initialDate?: CalendarDate;
  onClose: () => void;
}

export function HearingFormSheet({
  caseId,
  hearingId,
  initialDate,
  onClose,
}: HearingFormSheetProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const courtCase = useRecord('cases', caseId);
  const records = useRecordCache();
  const saveEdits = useSaveEdits();
  const { id, original } = useDraft('hearings', hearingId);

  const form = useAppForm({
    schema: formSchema,
    defaultValues: {
      date: original ? toCairoDate(original.dateTime) : (initialDate ?? null),
      time: original ? toCairoTime(original.dateTime) : DEFAULT_HEARING_TIME,
      requiredAction: original?.requiredAction ?? '',
      rollNumber: String(original?.rollNumber ?? ''),
      reminderMinutes: original?.reminderMinutes ?? DEFAULT_REMINDER_MINUTES,
    },
    onSubmit: async ({ date, time, ...values }) => {
      const dateTime = fromCairoTime(date, time);
      if (dateTime >= (original?.nextDate ?? Infinity))
        throw createFieldProblem('date', 'not_before_next_date');
      await saveEdits([
        ...planScheduleEdits(
          records,
          { id, caseId },
          pickChangedFields(original, { ...values, caseId, dateTime }),
        ),
        ...(original ? planTriggerDateEdits(records, original, date) : []),
      ]);
    },
  });
  const [date, time] = useWatch({ control: form.control, name: ['date', 'time'] });

  return (
    <FormSheet
      title={t(original ? 'hearings.editTitle' : 'hearings.newTitle')}
      subtitle={courtCase && describeCase(formatter, courtCase)}
      form={form}
      onClose={onClose}
    >
      <DateField control={form.control} name="date" label={t('hearings.date')} />
      <DateField control={form.control} name="time" mode="time" label={t('hearings.time')} />
      <ScheduleWarnings caseId={caseId} date={date} time={time} />
      <EqualColumns>
        <TextField control={form.control} name="requiredAction" label={t('fieldLabels.requiredAction')} />
        <TextField
          control={form.control}
          name="rollNumber"
          kind="integer"
          label={t('fieldLabels.rollNumber')}
        />
      </EqualColumns>
      <ReminderField control={form.control} name="reminderMinutes" />
      {original && (
        <DeleteRecordButton
          resource="hearings"
          id={id}
          label={t('hearings.delete')}
          doneMessage={t('hearings.deleted')}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
