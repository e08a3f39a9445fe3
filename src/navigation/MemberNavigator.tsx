import type { ReactElement } from 'react';
import { useRecordStore } from '../hooks/useOfficeStores';
import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { AttentionScreen } from '../screens/attention/AttentionScreen';
import { AppointmentFormScreen } from '../screens/calendar/AppointmentFormScreen';
import { CalendarDayScreen } from '../screens/calendar/CalendarScreen';
import { CaseDetailScreen } from '../screens/cases/CaseDetailScreen';
import { CaseFormScreen } from '../screens/cases/CaseFormScreen';
import { ClientDetailScreen } from '../screens/clients/ClientDetailScreen';
import { ClientFormScreen } from '../screens/clients/ClientFormScreen';
import { DeadlineCalculatorScreen } from '../screens/deadlines/DeadlineCalculatorScreen';
import { DeadlineListScreen } from '../screens/deadlines/DeadlineListScreen';
import { HolidaysScreen } from '../screens/deadlines/HolidaysScreen';
import { ClientDocumentsScreen } from '../screens/documents/ClientDocumentsScreen';
import { DocumentCameraScreen } from '../screens/documents/DocumentCameraScreen';
import { DocumentCaptureScreen } from '../screens/documents/DocumentCaptureScreen';
import { DocumentScreen } from '../screens/documents/DocumentScreen';
import { UnsentDocumentsScreen } from '../screens/documents/UnsentDocumentsScreen';
import { EarningsReportScreen } from '../screens/fees/EarningsReportScreen';
import { GuideScreen } from '../screens/guide/GuideScreen';
import { ClientUpdateScreen } from '../screens/hearings/ClientUpdateScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { MatterDetailScreen } from '../screens/matters/MatterDetailScreen';
import { MatterFormScreen } from '../screens/matters/MatterFormScreen';
import { MatterListScreen } from '../screens/matters/MatterListScreen';
import { CaseDistributionScreen } from '../screens/members/CaseDistributionScreen';
import { MembersScreen } from '../screens/members/MembersScreen';
import { InboxScreen } from '../screens/messages/InboxScreen';
import { MessageThreadScreen } from '../screens/messages/MessageThreadScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { PortalPreviewScreen } from '../screens/portal/PortalPreviewScreen';
import { ContactRequestsScreen } from '../screens/profiles/ContactRequestsScreen';
import { ProfileEditorScreen } from '../screens/profiles/ProfileEditorScreen';
import { PublicProfileScreen } from '../screens/profiles/PublicProfileScreen';
import { RollScreen } from '../screens/roll/RollScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { AccountSecurityScreen } from '../screens/security/AccountSecurityScreen';
import { DevicesScreen } from '../screens/security/DevicesScreen';
import { DisplaySettingsScreen } from '../screens/settings/DisplaySettingsScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { AppealFormScreen } from '../screens/stages/AppealFormScreen';
import { FirstSyncScreen } from '../screens/sync/FirstSyncScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { TaskFormScreen } from '../screens/tasks/TaskFormScreen';
import { TaskListScreen } from '../screens/tasks/TaskListScreen';
import { TemplateFillScreen } from '../screens/templates/TemplateFillScreen';
import { TemplateFormScreen } from '../screens/templates/TemplateFormScreen';
import { TemplateListScreen } from '../screens/templates/TemplateListScreen';
import { ImportScreen } from '../screens/transfer/ImportScreen';
import { TransferScreen } from '../screens/transfer/TransferScreen';
import { TrashScreen } from '../screens/trash/TrashScreen';
import { MemberTabs } from './MemberTabs';
import { renderWhenLoaded } from './previewLayout';
import { renderWithProfileLinks } from './ProfileLinks';
import { Stack, STACK_OPTIONS } from './Stack';

export function MemberNavigator(): ReactElement {
  const hasCompleteCopy = useRecordStore((state) => state.office !== null);
  if (!hasCompleteCopy) return <FirstSyncScreen />;
  return (
    <Stack.Navigator
      screenOptions={STACK_OPTIONS}
      layout={renderWithProfileLinks}
      screenLayout={renderWhenLoaded}
    >
      <Stack.Screen name="Tabs" component={MemberTabs} />
      <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
      <Stack.Screen name="ClientForm" component={ClientFormScreen} />
      <Stack.Screen name="CaseDetail" component={CaseDetailScreen} />
      <Stack.Screen name="CaseForm" component={CaseFormScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="Guide" component={GuideScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="CaseDistribution" component={CaseDistributionScreen} />
      <Stack.Screen name="AccountSecurity" component={AccountSecurityScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="DisplaySettings" component={DisplaySettingsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="CalendarDay" component={CalendarDayScreen} />
      <Stack.Screen name="AppointmentForm" component={AppointmentFormScreen} />
      <Stack.Screen name="EarningsReport" component={EarningsReportScreen} />
      <Stack.Screen name="MatterList" component={MatterListScreen} />
      <Stack.Screen name="MatterDetail" component={MatterDetailScreen} />
      <Stack.Screen name="MatterForm" component={MatterFormScreen} />
      <Stack.Screen name="Attention" component={AttentionScreen} />
      <Stack.Screen name="DeadlineList" component={DeadlineListScreen} />
      <Stack.Screen name="DeadlineCalculator" component={DeadlineCalculatorScreen} />
      <Stack.Screen name="Holidays" component={HolidaysScreen} />
      <Stack.Screen name="Roll" component={RollScreen} />
      <Stack.Screen name="ClientUpdate" component={ClientUpdateScreen} />
      <Stack.Screen name="AppealForm" component={AppealFormScreen} />
      <Stack.Screen name="TaskList" component={TaskListScreen} />
      <Stack.Screen name="TaskForm" component={TaskFormScreen} />
      <Stack.Screen name="Document" component={DocumentScreen} />
      <Stack.Screen name="DocumentCamera" component={DocumentCameraScreen} />
      <Stack.Screen name="DocumentCapture" component={DocumentCaptureScreen} />
      <Stack.Screen name="ClientDocuments" component={ClientDocumentsScreen} />
      <Stack.Screen name="UnsentDocuments" component={UnsentDocumentsScreen} />
      <Stack.Screen name="TemplateList" component={TemplateListScreen} />
      <Stack.Screen name="TemplateFill" component={TemplateFillScreen} />
      <Stack.Screen name="TemplateForm" component={TemplateFormScreen} />
      <Stack.Screen name="Assistant" component={AssistantScreen} />
      <Stack.Screen name="Inbox" component={InboxScreen} />
      <Stack.Screen
        name="MessageThread"
        component={MessageThreadScreen}
        getId={({ params }) => params.clientId}
      />
      <Stack.Screen name="PortalPreview" component={PortalPreviewScreen} />
      <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
      <Stack.Screen name="PublicProfile" component={PublicProfileScreen} />
      <Stack.Screen name="ContactRequests" component={ContactRequestsScreen} />
      <Stack.Screen name="Transfer" component={TransferScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Trash" component={TrashScreen} />
    </Stack.Navigator>
  );
}
