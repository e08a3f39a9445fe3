import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import type { FormStatus } from '../../hooks/useAppForm';
import { useConfirmDiscard } from '../../hooks/useConfirm';
import { useFormatter } from '../../hooks/useFormatter';
import { BottomSheet } from '../BottomSheet';
import { OfficeSubmitButton } from './OfficeSubmitButton';
import { SubmitButton } from './SubmitButton';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  form: FormStatus;
  submitLabel?: string;
  /** Pass false for a form that also submits in a read-only office, or without an office. */
  requiresSubscription?: boolean;
  /** Called after a successful submit, and when the user dismisses the sheet. */
  onClose: () => void;
  children: ReactNode;
}

/** A form for quick entry. It asks before discarding typed text. */
export function FormSheet({
  title,
  subtitle,
  form,
  submitLabel,
  requiresSubscription = true,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const { t } = useFormatter();
  const confirmDiscard = useConfirmDiscard();
  const dismissal = useAction(async () => {
    if (!form.isDirty || (await confirmDiscard())) onClose();
  });

  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (form.isSubmitted) closeSheet();
  }, [form.isSubmitted]);

  const FormButton = requiresSubscription ? OfficeSubmitButton : SubmitButton;
  return (
    <BottomSheet
      title={title}
      subtitle={subtitle}
      onClose={dismissal.start}
      footer={
        <FormButton form={form} label={submitLabel ?? t('common.save')} isDisabled={form.isSubmitted} />
      }
    >
      {children}
    </BottomSheet>
  );
}
