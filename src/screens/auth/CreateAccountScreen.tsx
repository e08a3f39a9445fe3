import { newAccountSchema } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { SubmitButton } from '../../components/form/SubmitButton';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../hooks/useAppForm';
import { useAuthStore } from '../../hooks/useAppStores';
import { useFormatter } from '../../hooks/useFormatter';
import { PrivacyLink } from '../settings/SettingsLinks';
import { SignUpStep } from './SignUpStep';

const formSchema = newAccountSchema.extend({ hasConsented: z.boolean().refine(Boolean, 'consent_required') });

export function CreateAccountScreen(): ReactElement {
  const { t } = useFormatter();
  const createAccount = useAuthStore((state) => state.createAccount);
  const form = useAppForm({
    schema: formSchema,
    defaultValues: { name: '', password: '', hasConsented: false },
    onSubmit: ({ name, password }) => createAccount({ name, password }),
  });

  return (
    <SignUpStep title={t('auth.accountTitle')}>
      <TextField control={form.control} name="name" label={t('auth.yourName')} autoComplete="name" />
      <TextField
        control={form.control}
        name="password"
        kind="newPassword"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
      />
      <PrivacyLink />
      <SwitchField control={form.control} name="hasConsented" label={t('auth.consent')} />
      <SubmitButton form={form} label={t('auth.createAccount')} />
    </SignUpStep>
  );
}
