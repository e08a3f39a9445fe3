import {
  appointmentSchema,
  dateField,
  DEFAULT_REMINDER_MINUTES,
  fromCairoTime,
  pickChangedFields,
  toCairoDate,
  toCairoTime,
  type CalendarDate,
} from '@dosseh/domain';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChipField } from '../../components/form/ChipField';
import { DateField } from '../../components/form/DateField';
import { FormSheet } from '../../components/form/FormSheet';
import { PickerField } from '../../components/form/PickerField';
import { ReminderField } from '../../components/form/ReminderField';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../hooks/useAppForm';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly, useMember, useOffice } from '../../hooks/useOffice';
import { useClientOptions } from '../../hooks/usePickerOptions';
import { useDraft, useSaveEdits } from '../../hooks/useRecords';

// Offices receive clients in the evening, after court.
const DEFAULT_APPOINTMENT_TIME = '18:00';

const formSchema = appointmentSchema
  .omit({ dateTime: true })
  .extend({ date: z.string().nullable().pipe(dateField), time: z.string(), ownerUid: z.string() });

interface AppointmentSheetProps {
  /** Undefined adds an appointment on `defaultDate`. */
  appointmentId: string | undefined;
  defaultDate: CalendarDate;
  onSaved: (date: CalendarDate) => void;
  onClose: () => void;
}

export function AppointmentSheet({
  appointmentId,
  defaultDate,
  onSaved,
  onClose,
}: AppointmentSheetProps): ReactElement {
  const { t } = useFormatter();
  const saveEdits = useSaveEdits();
  const deleteRecord = useDeleteRecord();
  const isReadOnly = useIsReadOnly();
  const clientOptions = useClientOptions();
  const member = useMember();
  const { id, original } = useDraft('appointments', appointmentId);
  const ownerOptions = useOffice()
    .members.filter(({ status }) => status === 'active')
    .map(({ uid, name }) => ({ value: uid, label: name }));

  const form = useAppForm({
    schema: formSchema,
    defaultValues: {
      title: original?.title ?? '',
      date: original ? toCairoDate(original.dateTime) : defaultDate,
      time: original ? toCairoTime(original.dateTime) : DEFAULT_APPOINTMENT_TIME,
      clientId: original?.clientId ?? null,
      ownerUid: original?.ownerUid ?? member.uid,
      reminderMinutes: original?.reminderMinutes ?? DEFAULT_REMINDER_MINUTES,
    },
    onSubmit: async ({ date, time, ...values }) => {
      const fields = pickChangedFields(original, { ...values, dateTime: fromCairoTime(date, time) });
      await saveEdits([{ resource: 'appointments', id, fields }]);
      onSaved(date);
    },
  });

  function deleteAppointment(): void {
    deleteRecord({
      resource: 'appointments',
      id,
      doneMessage: t('calendar.appointmentDeleted'),
      onDeleted: onClose,
    });
  }

  return (
    <FormSheet
      title={t(original ? 'calendar.editAppointment' : 'calendar.newAppointment')}
      form={form}
      onClose={onClose}
    >
      {isReadOnly && (
        <Banner tone="error" icon="lock-closed-outline" message={t('errors.subscription_expired')} />
      )}
      <TextField control={form.control} name="title" label={t('calendar.appointmentTitle')} />
      <DateField control={form.control} name="date" label={t('calendar.appointmentDate')} />
      <DateField control={form.control} name="time" mode="time" label={t('hearings.time')} />
      <PickerField
        control={form.control}
        name="clientId"
        label={t('calendar.appointmentClient')}
        icon="person-outline"
        options={clientOptions}
        isClearable
      />
      <ReminderField control={form.control} name="reminderMinutes" />
      {ownerOptions.length > 1 && (
        <ChipField
          control={form.control}
          name="ownerUid"
          label={t('fieldLabels.ownerUid')}
          options={ownerOptions}
        />
      )}
      {original && !isReadOnly && (
        <Button variant="danger" label={t('calendar.deleteAppointment')} onPress={deleteAppointment} />
      )}
    </FormSheet>
  );
}
