import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useFormatter } from '../hooks/useFormatter';
import { useNotificationPermissionRequest } from '../hooks/useNotificationPermission';
import { useNotificationTaps } from '../hooks/useNotificationTaps';
import { usePortalStore, usePortalStores } from '../hooks/usePortalStores';
import { PortalLoadingScreen } from '../screens/portal/PortalLoadingScreen';
import { PortalMessagesScreen } from '../screens/portal/PortalMessagesScreen';
import { PortalMoreScreen } from '../screens/portal/PortalMoreScreen';
import {
  PortalCaseScreen,
  PortalDocumentScreen,
  PortalDocumentsScreen,
  PortalHomeScreen,
} from '../screens/portal/PortalScreens';
import { PublicProfileScreen } from '../screens/profiles/PublicProfileScreen';
import { DisplaySettingsScreen } from '../screens/settings/DisplaySettingsScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { createTabOptions, FloatingTabBar } from './FloatingTabBar';
import { renderWithProfileLinks } from './ProfileLinks';
import type { PortalTabRoutes, ScreenProps } from './routes';
import { Stack, STACK_OPTIONS } from './Stack';

const Tab = createBottomTabNavigator<PortalTabRoutes>();

function PortalTabs({ navigation }: ScreenProps<'PortalTabs'>): ReactElement {
  const { t } = useFormatter();
  const count = usePortalStore((state) => state.unreadIds.length);
  useNotificationPermissionRequest(usePortalStores().reminderStore, true);
  useNotificationTaps((target) => {
    if (target.kind === 'case') navigation.navigate('PortalCase', { caseId: target.caseId });
    if (target.kind === 'messages') navigation.popTo('PortalTabs', { screen: 'PortalMessages' });
  });

  return (
    <Tab.Navigator tabBar={(props) => <FloatingTabBar {...props} />}>
      <Tab.Screen
        name="PortalHome"
        component={PortalHomeScreen}
        options={createTabOptions(t('portal.tabs.cases'), 'briefcase', 'briefcase-outline')}
      />
      <Tab.Screen
        name="PortalDocuments"
        component={PortalDocumentsScreen}
        options={createTabOptions(t('portal.tabs.documents'), 'document-text', 'document-text-outline')}
      />
      <Tab.Screen
        name="PortalMessages"
        component={PortalMessagesScreen}
        options={{
          ...createTabOptions(t('portal.tabs.messages'), 'chatbubbles', 'chatbubbles-outline'),
          ...(count > 0 && {
            tabBarBadge: count,
            tabBarAccessibilityLabel: t('messages.unreadCount', { count }),
          }),
        }}
      />
      <Tab.Screen
        name="PortalMore"
        component={PortalMoreScreen}
        options={createTabOptions(t('common.tabs.more'), 'grid', 'grid-outline')}
      />
    </Tab.Navigator>
  );
}

export function PortalNavigator(): ReactElement {
  const hasSnapshot = usePortalStore((state) => state.snapshot !== null);
  if (!hasSnapshot) return <PortalLoadingScreen />;
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS} layout={renderWithProfileLinks}>
      <Stack.Screen name="PortalTabs" component={PortalTabs} />
      <Stack.Screen name="PortalCase" component={PortalCaseScreen} />
      <Stack.Screen name="PortalDocument" component={PortalDocumentScreen} />
      <Stack.Screen name="DisplaySettings" component={DisplaySettingsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="PublicProfile" component={PublicProfileScreen} />
    </Stack.Navigator>
  );
}
