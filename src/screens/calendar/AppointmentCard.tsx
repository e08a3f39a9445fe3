import { listResponsibleUids, type Appointment } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { AgendaCard } from '../../components/AgendaCard';
import { PendingBadge } from '../../components/PendingBadge';
import { Pill } from '../../components/Pill';
import { useFormatter } from '../../hooks/useFormatter';
import { useOffice } from '../../hooks/useOffice';
import { useRecord } from '../../hooks/useRecords';

export const AppointmentCard = memo(function AppointmentCard({
  appointment,
}: {
  appointment: Appointment;
}): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const client = useRecord('clients', appointment.clientId);
  const [uid] = listResponsibleUids([appointment.ownerUid], useOffice().members);
  return (
    <AgendaCard
      dateTime={appointment.dateTime}
      uid={uid}
      title={appointment.title}
      subtitle={client?.name ?? ''}
      badge={<PendingBadge resource="appointments" id={appointment.id} />}
      trailing={<Pill label={t('resourceLabels.appointments')} tone="success" />}
      onPress={() => navigation.navigate('AppointmentForm', { appointmentId: appointment.id })}
    />
  );
});
