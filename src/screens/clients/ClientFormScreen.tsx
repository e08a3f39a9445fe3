import { clientSchema, hasValidNationalIdStructure, pickChangedFields, toLocalMobile } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../hooks/useAppForm';
import { useEnsureConflictCheck } from '../../hooks/useConflictCheck';
import { useFormatter } from '../../hooks/useFormatter';
import { useDraft, useRecords, useSaveEdits } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { ConflictWarning } from '../conflicts/ConflictWarning';

const formSchema = clientSchema.omit({ portalEnabled: true });

/** Warns about a complete ID that is a duplicate or implausible. It never blocks the save. */
function NationalIdWarning({
  typedId,
  clientId,
}: {
  typedId: string | undefined;
  clientId: string;
}): ReactElement | null {
  const { t } = useFormatter();
  const nationalId = clientSchema.shape.nationalId.safeParse(typedId).data;
  const duplicate = useRecords((records) =>
    nationalId
      ? records
          .listRecords('clients')
          .find((client) => client.nationalId === nationalId && client.id !== clientId)
      : undefined,
  );
  if (duplicate)
    return <Banner tone="warning" message={t('clients.duplicateNationalId', { name: duplicate.name })} />;
  if (nationalId && !hasValidNationalIdStructure(nationalId))
    return <Banner tone="warning" message={t('clients.unusualNationalId')} />;
  return null;
}

export function ClientFormScreen({ route, navigation }: ScreenProps<'ClientForm'>): ReactElement {
  const { t } = useFormatter();
  const saveEdits = useSaveEdits();
  const ensureConflictCheck = useEnsureConflictCheck();
  const { id, original } = useDraft('clients', route.params.clientId);
  const form = useAppForm({
    schema: formSchema,
    defaultValues: {
      name: original?.name ?? '',
      mobile: toLocalMobile(original?.mobile ?? ''),
      nationalId: original?.nationalId ?? '',
      address: original?.address ?? '',
    },
    onSubmit: async (values) => {
      const fields = pickChangedFields(original, values);
      await saveEdits([{ resource: 'clients', id, fields }]);
      if (fields.name !== undefined) await ensureConflictCheck(id, { party: 'client', name: fields.name });
    },
  });
  const [typedName, typedId] = useWatch({ control: form.control, name: ['name', 'nationalId'] });

  return (
    <FormScreen
      title={t(original ? 'clients.editTitle' : 'clients.newTitle')}
      form={form}
      onSubmitted={original ? undefined : () => navigation.replace('ClientDetail', { clientId: id })}
    >
      <TextField control={form.control} name="name" label={t('fieldLabels.name')} autoFocus={!original} />
      {typedName !== original?.name && <ConflictWarning party="client" name={typedName} />}
      <TextField control={form.control} name="mobile" kind="mobile" label={t('fieldLabels.mobile')} />
      <TextField
        control={form.control}
        name="nationalId"
        kind="integer"
        label={t('fieldLabels.nationalId')}
      />
      <NationalIdWarning typedId={typedId} clientId={id} />
      <TextField control={form.control} name="address" kind="line" label={t('fieldLabels.address')} />
    </FormScreen>
  );
}
