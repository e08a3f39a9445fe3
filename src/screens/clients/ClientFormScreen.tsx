import type { ReactElement } from 'react';
import { FormScreen } from '../../components/form/FormScreen';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../navigation/routes';
import { ClientFields } from './ClientFields';
import { useClientForm } from './useClientForm';

export function ClientFormScreen({ route, navigation }: ScreenProps<'ClientForm'>): ReactElement {
  const { t } = useFormatter();
  const clientForm = useClientForm(route.params);
  const { id, original, form } = clientForm;

  return (
    <FormScreen
      title={t(original ? 'clients.editTitle' : 'clients.newTitle')}
      form={form}
      onSubmitted={original ? undefined : () => navigation.replace('ClientDetail', { clientId: id })}
    >
      <ClientFields {...clientForm} />
    </FormScreen>
  );
}
