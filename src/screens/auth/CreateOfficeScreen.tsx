import { nameSchema } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppForm } from '../../hooks/useAppForm';
import { useAuthStore } from '../../hooks/useAppStores';
import { useFormatter } from '../../hooks/useFormatter';
import { ReceivedInvitations } from '../members/ReceivedInvitations';
import { DeleteAccountSheet } from '../security/DeletionSheets';
import { SignUpStep } from './SignUpStep';

export function CreateOfficeScreen(): ReactElement {
  const { t } = useFormatter();
  const createOffice = useAuthStore((state) => state.createOffice);
  const [isDeletingAccount, setIsDeletingAccount] = useState(false);
  const form = useAppForm({
    schema: nameSchema,
    defaultValues: { name: '' },
    onSubmit: ({ name }) => createOffice(name),
  });

  return (
    <SignUpStep title={t('auth.officeTitle')}>
      <ReceivedInvitations />
      <SectionHeader title={t('members.ownOffice')} />
      <TextField
        control={form.control}
        name="name"
        label={t('auth.officeName')}
        hint={t('auth.officeHint')}
        onSubmit={form.submit}
      />
      <SubmitButton form={form} label={t('auth.createOffice')} />
      <Button variant="text" label={t('security.deleteAccount')} onPress={() => setIsDeletingAccount(true)} />
      {isDeletingAccount && <DeleteAccountSheet onClose={() => setIsDeletingAccount(false)} />}
    </SignUpStep>
  );
}
