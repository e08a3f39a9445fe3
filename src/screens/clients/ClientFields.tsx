import { clientSchema, hasValidNationalIdStructure } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { TextField } from '../../components/form/TextField';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecords } from '../../hooks/useRecords';
import { ConflictWarning } from '../conflicts/ConflictWarning';
import type { ClientForm } from './useClientForm';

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

export function ClientFields({ id, original, form }: ClientForm): ReactElement {
  const { t } = useFormatter();
  const [typedName, typedId] = useWatch({ control: form.control, name: ['name', 'nationalId'] });
  return (
    <>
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
    </>
  );
}
