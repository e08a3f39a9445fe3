import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import type { FormStatus } from '../../hooks/useAppForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatter } from '../../hooks/useFormatter';
import { Banner } from '../Banner';
import { BottomBar } from '../BottomBar';
import { Header } from '../Header';
import { Screen } from '../Screen';
import { ScreenContent } from '../ScreenList';
import { OfficeSubmitButton } from './OfficeSubmitButton';
import { SubmitButton } from './SubmitButton';

interface FormScreenProps {
  title: string;
  subtitle?: string;
  form: FormStatus;
  submitLabel?: string;
  /** Pass false for a form that also submits in a read-only office, or without an office. */
  requiresSubscription?: boolean;
  /** Leaves the screen after a successful submit. The default goes back. */
  onSubmitted?: () => void;
  children: ReactNode;
}

/** A long form. It keeps the save button above the keyboard, and asks before discarding typed text. */
export function FormScreen({
  title,
  subtitle,
  form,
  submitLabel,
  requiresSubscription = true,
  onSubmitted,
  children,
}: FormScreenProps): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  useDiscardGuard(form.isDirty && !form.isSubmitted);

  const leaveScreen = useEffectEvent(onSubmitted ?? (() => navigation.goBack()));
  useEffect(() => {
    if (form.isSubmitted) leaveScreen();
  }, [form.isSubmitted]);

  const FormButton = requiresSubscription ? OfficeSubmitButton : SubmitButton;
  return (
    <Screen>
      <Header title={title} subtitle={subtitle} />
      <ScreenContent>{children}</ScreenContent>
      <BottomBar hasBorder>
        {form.hasFieldErrors && <Banner tone="error" message={t('common.checkFields')} />}
        <FormButton form={form} label={submitLabel ?? t('common.save')} isDisabled={form.isSubmitted} />
      </BottomBar>
    </Screen>
  );
}
