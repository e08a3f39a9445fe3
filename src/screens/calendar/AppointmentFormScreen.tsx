import {
  appointmentSchema,
  dateField,
  DEFAULT_REMINDER_MINUTES,
  fromCairoTime,
  pickChangedFields,
  toCairoDate,
  toCairoTime,
} from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { ChipField } from '../../components/form/ChipField';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { ReminderField } from '../../components/form/ReminderField';
import { TextField } from '../../components/form/TextField';
import { MissingRecord } from '../../components/MissingRecord';
import { SyncBanner } from '../../components/SyncBanner';
import { useAppForm } from '../../hooks/useAppForm';
import { useToday } from '../../hooks/useClock';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useFormatter } from '../../hooks/useFormatter';
import { useEditAction, useMember, useOffice } from '../../hooks/useOffice';
import { useDraft, useSaveEdits } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../utils/toast';
import { ClientPickerField } from '../clients/ClientPickerField';

// Offices receive clients in the evening, after court.
const DEFAULT_APPOINTMENT_TIME = '18:00';

const formSchema = appointmentSchema
  .omit({ dateTime: true })
  .extend({ date: z.string().nullable().pipe(dateField), time: z.string(), ownerUid: z.string() });

export function AppointmentFormScreen({ route }: ScreenProps<'AppointmentForm'>): ReactElement {
  const today = useToday();
  const { appointmentId, date: defaultDate = today } = route.params;
  const { t, formatDate } = useFormatter();
  const saveEdits = useSaveEdits();
  const deleteRecord = useDeleteRecord();
  const [isDeleted, setIsDeleted] = useState(false);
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
      showToast(t('calendar.appointmentSaved', { date: formatDate(date, { hasWeekday: true }) }));
    },
  });

  const deletion = useEditAction(t('calendar.deleteAppointment'), () =>
    deleteRecord({
      resource: 'appointments',
      id,
      doneMessage: t('calendar.appointmentDeleted'),
      onDeleted: () => setIsDeleted(true),
    }),
  );

  if (appointmentId !== undefined && original === undefined) return <MissingRecord />;
  return (
    <FormScreen
      title={t(original ? 'calendar.editAppointment' : 'calendar.newAppointment')}
      form={{ ...form, isSubmitted: form.isSubmitted || isDeleted }}
    >
      <SyncBanner />
      <TextField control={form.control} name="title" label={t('calendar.appointmentTitle')} />
      <DateField control={form.control} name="date" label={t('calendar.appointmentDate')} />
      <DateField control={form.control} name="time" mode="time" label={t('hearings.time')} />
      <ClientPickerField
        control={form.control}
        name="clientId"
        label={t('calendar.appointmentClient')}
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
      {original && deletion && <Button variant="danger" {...deletion} />}
    </FormScreen>
  );
}
