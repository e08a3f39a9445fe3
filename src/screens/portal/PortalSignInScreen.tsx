import { ACCESS_CODE_LENGTH, portalSignInSchema, ProblemError, SECOND_MS } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenList';
import { useAppForm } from '../../hooks/useAppForm';
import { useServices } from '../../hooks/useAppStores';
import { useClockValue } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { usePortalSignIn } from '../../hooks/usePortalAccess';
import type { ScreenProps } from '../../navigation/routes';

// A typing slip is caught here, so that it does not use up one of the five attempts.
const formSchema = portalSignInSchema.extend({
  accessCode: portalSignInSchema.shape.accessCode
    .length(ACCESS_CODE_LENGTH, 'invalid_access_code')
    .regex(/^[A-Z\d]+$/, 'invalid_access_code'),
});

export function PortalSignInScreen({ route }: ScreenProps<'PortalSignIn'>): ReactElement {
  const { t, formatCountdown } = useFormatter();
  const { clock } = useServices();
  const signIn = usePortalSignIn();
  const [lockEndsAt, setLockEndsAt] = useState(0);
  const lockSeconds = useClockValue(
    (now) => Math.max(Math.ceil((lockEndsAt - now) / SECOND_MS), 0),
    SECOND_MS,
  );
  const form = useAppForm({
    schema: formSchema,
    defaultValues: { mobile: route.params.mobile, accessCode: '' },
    onSubmit: async (values) => {
      setLockEndsAt(0);
      try {
        await signIn(values);
      } catch (error) {
        if (!(error instanceof ProblemError) || error.problem.status !== 423) throw error;
        setLockEndsAt(clock.getTime() + (error.problem.retryAfterSeconds ?? 0) * SECOND_MS);
      }
    },
  });

  return (
    <Screen>
      <Header title={t('portal.signInTitle')} />
      <ScreenContent>
        <EmptyState icon="key-outline" title={t('portalAccess.title')} message={t('portal.signInIntro')} />
        <TextField
          control={form.control}
          name="mobile"
          kind="mobile"
          label={t('fieldLabels.mobile')}
          hint={t('portal.mobileHint')}
          autoComplete="tel"
        />
        <TextField
          control={form.control}
          name="accessCode"
          kind="code"
          label={t('portal.accessCode')}
          hint={t('portal.accessCodeHint')}
          onSubmit={form.submit}
        />
        {lockSeconds > 0 && (
          <Banner
            tone="error"
            icon="lock-closed-outline"
            message={t('portal.lockedFor', { time: formatCountdown(lockSeconds) })}
          />
        )}
        <SubmitButton form={form} label={t('auth.submitPassword')} />
      </ScreenContent>
    </Screen>
  );
}
