import { newOfficeSchema } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../hooks/useAppForm';
import { useAuthStore } from '../../hooks/useAppStores';
import { useFormatter } from '../../hooks/useFormatter';
import { SignUpStep } from './SignUpStep';

export function CreateOfficeScreen(): ReactElement {
  const { t } = useFormatter();
  const createOffice = useAuthStore((state) => state.createOffice);
  const form = useAppForm({
    schema: newOfficeSchema,
    defaultValues: { name: '' },
    onSubmit: ({ name }) => createOffice(name),
  });

  return (
    <SignUpStep title={t('auth.officeTitle')}>
      <TextField
        control={form.control}
        name="name"
        label={t('auth.officeName')}
        hint={t('auth.officeHint')}
        onSubmit={form.submit}
      />
      <SubmitButton form={form} label={t('auth.createOffice')} />
    </SignUpStep>
  );
}
