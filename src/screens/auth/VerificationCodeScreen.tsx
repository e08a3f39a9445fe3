import { codeVerificationSchema, newPasswordField } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenList';
import { useAction } from '../../hooks/useAction';
import { useAppForm } from '../../hooks/useAppForm';
import { useAuthStore } from '../../hooks/useAppStores';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../navigation/routes';
import { CodeField } from './CodeField';
import { CodeStatus } from './CodeStatus';

const formSchema = codeVerificationSchema
  .pick({ code: true })
  .extend({ newPassword: newPasswordField.optional() });

export function VerificationCodeScreen({ route }: ScreenProps<'VerificationCode'>): ReactElement {
  const { isPasswordReset } = route.params;
  const { t, formatMobile } = useFormatter();
  const { sentCode, requestCode, signInWithCode, resetPassword } = useAuthStore((state) => state);
  if (sentCode === null) throw new Error('VerificationCodeScreen requires a requested code');
  const { mobile } = sentCode;

  const form = useAppForm({
    schema: formSchema,
    defaultValues: { code: '', newPassword: isPasswordReset ? '' : undefined },
    onSubmit: ({ code, newPassword }) =>
      newPassword === undefined ? signInWithCode(mobile, code) : resetPassword(mobile, code, newPassword),
  });
  const resend = useAction(async () => {
    await requestCode(mobile);
    form.setValue('code', '');
  });

  return (
    <Screen>
      <Header title={t('auth.codeTitle')} />
      <ScreenContent>
        <EmptyState
          icon="logo-whatsapp"
          tone="success"
          title={t('auth.enterCode')}
          message={t('auth.codeSentTo', { mobile: formatMobile(mobile) })}
        />
        <CodeField control={form.control} name="code" label={t('auth.codeTitle')} />
        <CodeStatus sentCode={sentCode} />
        {isPasswordReset && (
          <TextField
            control={form.control}
            name="newPassword"
            kind="newPassword"
            label={t('auth.newPassword')}
            hint={t('auth.passwordHint')}
          />
        )}
        <SubmitButton form={form} label={t('auth.confirmCode')} />
        <View>
          <Button
            variant="text"
            label={t('auth.resendCode')}
            isLoading={resend.isRunning}
            onPress={resend.start}
          />
          {!sentCode.hasFailed && (
            <AppText size="xs" color="textSecondary" isCentered>
              {t('auth.remainingResends', { count: sentCode.remainingResendCount })}
            </AppText>
          )}
        </View>
      </ScreenContent>
    </Screen>
  );
}
