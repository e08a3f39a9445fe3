import type { ReactElement } from 'react';
import { useAuthStore } from '../../hooks/useAppStores';
import { useFormatter } from '../../hooks/useFormatter';
import { useOffice } from '../../hooks/useOffice';
import { PasswordConfirmationSheet } from './PasswordConfirmationSheet';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useFormatter();
  const deleteAccount = useAuthStore((state) => state.deleteAccount);
  return (
    <PasswordConfirmationSheet
      title={t('security.deleteAccount')}
      warning={t('security.deleteAccountWarning')}
      confirmLabel={t('security.confirmDeleteAccount')}
      doneMessage={t('security.accountDeleted')}
      onConfirm={deleteAccount}
      onClose={onClose}
    />
  );
}

export function DeleteOfficeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useFormatter();
  const { name } = useOffice();
  const deleteOffice = useAuthStore((state) => state.deleteOffice);
  return (
    <PasswordConfirmationSheet
      title={t('security.deleteOffice')}
      subtitle={name}
      warning={t('security.deleteOfficeWarning')}
      confirmLabel={t('security.confirmDeleteOffice')}
      doneMessage={t('security.officeDeleted')}
      onConfirm={deleteOffice}
      onClose={onClose}
    />
  );
}
