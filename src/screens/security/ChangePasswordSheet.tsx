import { passwordChangeSchema } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useChangePassword } from '../../hooks/useAccountRequests';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormatter } from '../../hooks/useFormatter';
import { showToast } from '../../utils/toast';

export function ChangePasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useFormatter();
  const changePassword = useChangePassword();
  const form = useAppForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: async (change) => {
      await changePassword(change);
      showToast(t('security.passwordChanged'));
    },
  });
  return (
    <FormSheet
      title={t('security.changePassword')}
      subtitle={t('security.changePasswordHint')}
      form={form}
      requiresSubscription={false}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="currentPassword"
        kind="password"
        label={t('security.currentPassword')}
      />
      <TextField
        control={form.control}
        name="newPassword"
        kind="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        onSubmit={form.submit}
      />
    </FormSheet>
  );
}
