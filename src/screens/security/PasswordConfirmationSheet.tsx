import { passwordConfirmationSchema } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormatter } from '../../hooks/useFormatter';
import { showToast } from '../../utils/toast';

interface PasswordConfirmationSheetProps {
  title: string;
  subtitle?: string;
  warning: string;
  confirmLabel: string;
  /** The toast's text. */
  doneMessage: string;
  onConfirm: (password: string) => Promise<void>;
  onClose: () => void;
}

/** Asks for the password before an action that cannot be undone. */
export function PasswordConfirmationSheet({
  warning,
  confirmLabel,
  doneMessage,
  onConfirm,
  ...sheetProps
}: PasswordConfirmationSheetProps): ReactElement {
  const { t } = useFormatter();
  const form = useAppForm({
    schema: passwordConfirmationSchema,
    defaultValues: { password: '' },
    onSubmit: async ({ password }) => {
      await onConfirm(password);
      sheetProps.onClose();
      showToast(doneMessage);
    },
  });
  return (
    <BottomSheet {...sheetProps} footer={<SubmitButton form={form} variant="danger" label={confirmLabel} />}>
      <Banner tone="warning" message={warning} />
      <TextField control={form.control} name="password" kind="password" label={t('auth.password')} />
    </BottomSheet>
  );
}
