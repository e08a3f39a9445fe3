import Ionicons from '@expo/vector-icons/Ionicons';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { LoadingState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { ToastHost } from '../components/ToastHost';
import { FONT_SOURCES } from '../constants/fonts';
import { useSessionStore, useSettingsStore } from '../hooks/useAppStores';
import { OfficeStoresContext } from '../hooks/useOfficeStores';
import { PortalStoresContext } from '../hooks/usePortalStores';
import { useColors, useIsDark } from '../hooks/useTheme';
import { SessionUnavailableScreen } from '../screens/auth/SessionUnavailableScreen';
import { AppLockGate } from '../screens/security/AppLockGate';
import { AuthNavigator } from './AuthNavigator';
import { MemberNavigator } from './MemberNavigator';
import { PortalNavigator } from './PortalNavigator';
import { PreviewProvider } from './previewLayout';
import { ProfileLinkProvider } from './ProfileLinks';

function SessionNavigator(): ReactElement {
  const session = useSessionStore((state) => state.session);

  switch (session.status) {
    case 'loading':
      return (
        <Screen isCentered>
          <LoadingState />
        </Screen>
      );
    case 'unavailable':
      return <SessionUnavailableScreen />;
    case 'signedOut':
    case 'needsAccount':
    case 'needsOffice':
      return <AuthNavigator status={session.status} />;
    case 'portal':
      return (
        <PortalStoresContext value={session.portalStores}>
          <PortalNavigator />
        </PortalStoresContext>
      );
    case 'member':
      return (
        <OfficeStoresContext value={session.officeStores}>
          <AppLockGate>
            <PreviewProvider>
              <MemberNavigator />
            </PreviewProvider>
          </AppLockGate>
        </OfficeStoresContext>
      );
  }
}

export function AppRoot(): ReactElement | null {
  const loadSettings = useSettingsStore((state) => state.loadSettings);
  const retainSession = useSessionStore((state) => state.retainSession);
  const releaseSession = useSessionStore((state) => state.releaseSession);
  const [areSettingsLoaded, setAreSettingsLoaded] = useState(false);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...Ionicons.font });
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  const { background } = useColors();

  useEffect(() => {
    void loadSettings().then(() => setAreSettingsLoaded(true));
    void retainSession();
    // Android unmounts the root view when it destroys the activity, while JavaScript keeps running.
    return () => void releaseSession();
  }, [loadSettings, retainSession, releaseSession]);

  if (fontError !== null) throw fontError;
  // The splash screen stays until the first native view mounts, so no ancestor of this component may render one.
  if (!areFontsLoaded || !areSettingsLoaded) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <NavigationContainer
          direction="rtl"
          theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
        >
          <StatusBar style="light" />
          <ProfileLinkProvider>
            <SessionNavigator />
          </ProfileLinkProvider>
          <ToastHost />
        </NavigationContainer>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
