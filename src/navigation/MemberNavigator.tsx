import type { ReactElement } from 'react';
import { useRecordStore } from '../hooks/useOfficeStores';
import { CaseDetailScreen } from '../screens/cases/CaseDetailScreen';
import { CaseFormScreen } from '../screens/cases/CaseFormScreen';
import { ClientDetailScreen } from '../screens/clients/ClientDetailScreen';
import { ClientFormScreen } from '../screens/clients/ClientFormScreen';
import { FirstSyncScreen } from '../screens/sync/FirstSyncScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { MemberTabs } from './MemberTabs';
import { Stack, STACK_OPTIONS } from './Stack';

export function MemberNavigator(): ReactElement {
  const hasCompleteCopy = useRecordStore((state) => state.office !== null);
  if (!hasCompleteCopy) return <FirstSyncScreen />;
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={MemberTabs} />
      <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
      <Stack.Screen name="ClientForm" component={ClientFormScreen} />
      <Stack.Screen name="CaseDetail" component={CaseDetailScreen} />
      <Stack.Screen name="CaseForm" component={CaseFormScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
    </Stack.Navigator>
  );
}
