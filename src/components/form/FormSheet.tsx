import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import type { FormStatus } from '../../hooks/useAppForm';
import { useConfirmDiscard } from '../../hooks/useConfirm';
import { useFormatter } from '../../hooks/useFormatter';
import { BottomSheet } from '../BottomSheet';
import { SubmitButton } from './SubmitButton';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  form: FormStatus;
  submitLabel?: string;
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

  return (
    <BottomSheet
      title={title}
      subtitle={subtitle}
      onClose={dismissal.start}
      footer={
        <SubmitButton form={form} label={submitLabel ?? t('common.save')} isDisabled={form.isSubmitted} />
      }
    >
      {children}
    </BottomSheet>
  );
}
