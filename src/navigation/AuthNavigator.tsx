import type { ReactElement } from 'react';
import { CreateAccountScreen } from '../screens/auth/CreateAccountScreen';
import { CreateOfficeScreen } from '../screens/auth/CreateOfficeScreen';
import { PasswordSignInScreen } from '../screens/auth/PasswordSignInScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { VerificationCodeScreen } from '../screens/auth/VerificationCodeScreen';
import { PortalSignInScreen } from '../screens/portal/PortalSignInScreen';
import { PublicProfileScreen } from '../screens/profiles/PublicProfileScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { renderWithProfileLinks } from './ProfileLinks';
import { Stack, STACK_OPTIONS } from './Stack';

export function AuthNavigator({
  status,
}: {
  status: 'signedOut' | 'needsAccount' | 'needsOffice';
}): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS} layout={renderWithProfileLinks}>
      {status === 'signedOut' && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="PasswordSignIn" component={PasswordSignInScreen} />
          <Stack.Screen name="VerificationCode" component={VerificationCodeScreen} />
          <Stack.Screen name="PortalSignIn" component={PortalSignInScreen} />
        </>
      )}
      {status === 'needsAccount' && <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />}
      {status === 'needsOffice' && <Stack.Screen name="CreateOffice" component={CreateOfficeScreen} />}
      <Stack.Screen name="Privacy" component={PrivacyScreen} navigationKey={status} />
      <Stack.Screen name="PublicProfile" component={PublicProfileScreen} navigationKey={status} />
    </Stack.Navigator>
  );
}
