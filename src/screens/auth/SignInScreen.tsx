import { codeRequestSchema } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { GradientHeader } from '../../components/Header';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenList';
import { useAppForm } from '../../hooks/useAppForm';
import { useAuthStore, useSessionStore } from '../../hooks/useAppStores';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsKeyboardVisible } from '../../hooks/useKeyboard';
import { describeProblem } from '../../i18n/errorMessages';
import { isolateLeftToRight } from '../../i18n/formatter';
import type { ScreenProps } from '../../navigation/routes';
import { PrivacyLink } from '../settings/SettingsLinks';

const HEADER_HEIGHT_RATIO = 0.44;

/** Shrinks while the keyboard is open, so that the field and its button stay in view. */
function BrandHeader(): ReactElement {
  const { t } = useFormatter();
  const isCompact = useIsKeyboardVisible();
  const { height } = useWindowDimensions();
  return (
    <GradientHeader style={[styles.header, !isCompact && { minHeight: height * HEADER_HEIGHT_RATIO }]}>
      {!isCompact && <Logo size={88} />}
      <View>
        <AppText size="hero" weight="bold" color="onPrimary" maxScale={1.2} isCentered>
          {t('common.appName')}
        </AppText>
        {!isCompact && (
          <AppText size="md" color="onPrimaryMuted" isCentered>
            {t('auth.tagline')}
          </AppText>
        )}
      </View>
    </GradientHeader>
  );
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const requestCode = useAuthStore((state) => state.requestCode);
  const endCode = useSessionStore(({ session }) => (session.status === 'signedOut' ? session.endCode : null));
  const form = useAppForm({
    schema: codeRequestSchema,
    defaultValues: { mobile: '' },
    onSubmit: async ({ mobile }) => {
      // On Android the next screen avoids only a keyboard that opens after it has mounted.
      Keyboard.dismiss();
      await requestCode(mobile);
      navigation.navigate('VerificationCode', { isPasswordReset: false });
    },
  });

  return (
    <Screen>
      <ScreenContent header={<BrandHeader />}>
        <AppText role="heading" size="xl" weight="bold">
          {t('auth.signIn')}
        </AppText>
        {endCode !== null && (
          <Banner tone="warning" message={describeProblem(formatter, { status: 401, code: endCode })} />
        )}
        <TextField
          control={form.control}
          name="mobile"
          kind="ownMobile"
          label={t('fieldLabels.mobile')}
          placeholder="100 000 0000"
          suffix={isolateLeftToRight('+20')}
          onSubmit={form.submit}
        />
        <SubmitButton form={form} label={t('auth.sendCode')} icon="logo-whatsapp" />
        <Button
          variant="text"
          label={t('auth.usePassword')}
          onPress={() => navigation.navigate('PasswordSignIn', form.getValues())}
        />
        <Button
          variant="outlined"
          icon="person-outline"
          label={t('portal.signInTitle')}
          onPress={() => navigation.navigate('PortalSignIn', form.getValues())}
        />
        <PrivacyLink />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { alignItems: 'center', justifyContent: 'center' } });
