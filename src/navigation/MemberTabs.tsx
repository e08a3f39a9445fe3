import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useFormatter } from '../hooks/useFormatter';
import { useMemberNotifications } from '../hooks/useMemberNotifications';
import { useRecordScan } from '../hooks/useRecordScan';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { CaseListScreen } from '../screens/cases/CaseListScreen';
import { ClientListScreen } from '../screens/clients/ClientListScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { scanUnreadCount } from '../stores/selectors/messageSelectors';
import { createTabOptions, FloatingTabBar } from './FloatingTabBar';
import { renderWhenLoaded } from './previewLayout';
import type { TabRoutes } from './routes';
import { TabScope } from './TabScope';

const Tab = createBottomTabNavigator<TabRoutes>();

export function MemberTabs(): ReactElement {
  const { t } = useFormatter();
  const { result: unreadCount = 0 } = useRecordScan(scanUnreadCount);
  useMemberNotifications();
  return (
    <Tab.Navigator
      screenLayout={(props) => <TabScope>{renderWhenLoaded(props)}</TabScope>}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t('common.tabs.home'), 'home', 'home-outline')}
      />
      <Tab.Screen
        name="Calendar"
        component={CalendarScreen}
        options={createTabOptions(t('common.tabs.calendar'), 'calendar', 'calendar-outline')}
      />
      <Tab.Screen
        name="Clients"
        component={ClientListScreen}
        options={createTabOptions(t('common.tabs.clients'), 'people', 'people-outline')}
      />
      <Tab.Screen
        name="Cases"
        component={CaseListScreen}
        options={createTabOptions(t('common.tabs.cases'), 'briefcase', 'briefcase-outline')}
      />
      <Tab.Screen
        name="More"
        component={MoreScreen}
        options={{
          ...createTabOptions(t('common.tabs.more'), 'grid', 'grid-outline'),
          tabBarBadge: unreadCount > 0 ? unreadCount : undefined,
        }}
      />
    </Tab.Navigator>
  );
}
