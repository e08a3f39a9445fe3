import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useField, type FieldProps } from '../../components/form/Field';
import { FormSheet } from '../../components/form/FormSheet';
import { Picker } from '../../components/form/PickerField';
import { useFormatter } from '../../hooks/useFormatter';
import { useClientOptions } from '../../hooks/usePickerOptions';
import { ClientFields } from './ClientFields';
import { useClientForm } from './useClientForm';

interface NewClientSheetProps {
  initialName: string;
  onSaved: (clientId: string) => void;
  onClose: () => void;
}

function NewClientSheet({ onClose, ...options }: NewClientSheetProps): ReactElement {
  const { t } = useFormatter();
  const clientForm = useClientForm(options);
  return (
    <FormSheet
      title={t('clients.newTitle')}
      form={clientForm.form}
      submitLabel={t('clients.saveAndPick')}
      onClose={onClose}
    >
      <ClientFields {...clientForm} />
    </FormSheet>
  );
}

/** Chooses a client, or adds one without leaving the enclosing form. */
export function ClientPickerField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldProps<Input, Output, string | null> & { isClearable?: boolean }): ReactElement {
  const { t } = useFormatter();
  const { value, setValue, errorCode } = useField<Input, Output, string | null>({ control, name });
  const [newClientName, setNewClientName] = useState<string | null>(null);
  return (
    <>
      <Picker
        {...props}
        icon="person-outline"
        options={useClientOptions()}
        value={value}
        errorCode={errorCode}
        onChange={setValue}
        createAction={{ label: t('clients.add'), onPress: setNewClientName }}
      />
      {newClientName !== null && (
        <NewClientSheet
          initialName={newClientName}
          onSaved={setValue}
          onClose={() => setNewClientName(null)}
        />
      )}
    </>
  );
}
