import { mobileField, passwordSignInSchema } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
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

export function PasswordSignInScreen({ route, navigation }: ScreenProps<'PasswordSignIn'>): ReactElement {
  const { t } = useFormatter();
  const signInWithPassword = useAuthStore((state) => state.signInWithPassword);
  const requestCode = useAuthStore((state) => state.requestCode);
  const form = useAppForm({
    schema: passwordSignInSchema,
    defaultValues: { mobile: route.params.mobile, password: '' },
    onSubmit: ({ mobile, password }) => signInWithPassword(mobile, password),
  });
  const passwordReset = useAction(async () => {
    if (!(await form.trigger('mobile'))) return;
    // On Android the next screen avoids only a keyboard that opens after it has mounted.
    Keyboard.dismiss();
    await requestCode(mobileField.parse(form.getValues('mobile')));
    navigation.navigate('VerificationCode', { isPasswordReset: true });
  });

  return (
    <Screen>
      <Header title={t('auth.usePassword')} />
      <ScreenContent>
        <TextField
          control={form.control}
          name="mobile"
          kind="mobile"
          label={t('fieldLabels.mobile')}
          autoComplete="tel"
        />
        <TextField
          control={form.control}
          name="password"
          kind="password"
          label={t('auth.password')}
          onSubmit={form.submit}
        />
        <SubmitButton form={form} label={t('auth.submitPassword')} />
        <Button
          variant="text"
          label={t('auth.forgotPassword')}
          isLoading={passwordReset.isRunning}
          onPress={passwordReset.start}
        />
      </ScreenContent>
    </Screen>
  );
}
