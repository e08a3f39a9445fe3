import type { CalendarDate } from '@dosseh/domain';
import type { Filing } from '@dosseh/domain';
import type { TemplateFields } from '@dosseh/domain';
import type { HistorySubject } from '@dosseh/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MatterStatus } from '../stores/selectors/matterSelectors';

export type CaseTab = 'hearings' | 'fees' | 'documents' | 'notes';

export type TabRoutes = {
  Home: undefined;
  Calendar: undefined;
  Clients: undefined;
  Cases: undefined;
  More: undefined;
};

export type PortalTabRoutes = {
  PortalHome: undefined;
  PortalDocuments: undefined;
  PortalMessages: undefined;
  PortalMore: undefined;
};
/** The parameters of every stack screen. Each kind of user has a navigator with its own subset. */
export type StackRoutes = {
  SignIn: undefined;
  PasswordSignIn: { mobile: string };
  VerificationCode: { isPasswordReset: boolean };
  CreateAccount: undefined;
  CreateOffice: undefined;
  Privacy: undefined;
  DisplaySettings: undefined;
  PublicProfile: { uid: string };

  PortalSignIn: { mobile: string };
  PortalTabs: NavigatorScreenParams<PortalTabRoutes> | undefined;
  PortalCase: { caseId: string };
  PortalDocument: { documentId: string };

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ClientDetail: { clientId: string };
  ClientForm: { clientId?: string };
  CaseDetail: { caseId: string; tab?: CaseTab };
  CaseForm: { caseId?: string; clientId?: string };
  Sync: undefined;
  Guide: undefined;
  Search: undefined;
  History: HistorySubject;
  Trash: undefined;
  TemplateList: { clientId?: string; caseId?: string };
  TemplateFill: { templateId: string; clientId?: string; caseId?: string };
  TemplateForm: { templateId?: string; initialFields?: TemplateFields };
  Assistant: { caseId: string } | undefined;
  Document: { documentId: string };
  DocumentCamera: Filing;
  DocumentCapture: Filing;
  ClientDocuments: { clientId: string };
  UnsentDocuments: undefined;
  Attention: undefined;
  DeadlineList: undefined;
  DeadlineCalculator: undefined;
  Holidays: undefined;
  Roll: { date: string };
  ClientUpdate: { hearingId: string };
  AppealForm: { caseId: string };
  TaskList: undefined;
  TaskForm: { taskId?: string; caseId?: string };
  EarningsReport: undefined;
  MatterList: { status: MatterStatus } | undefined;
  MatterDetail: { matterId: string };
  MatterForm: { matterId?: string; clientId?: string };
  Notifications: undefined;
  CalendarDay: { date?: CalendarDate };
  AppointmentForm: { appointmentId?: string; date?: CalendarDate };
  Members: undefined;
  CaseDistribution: undefined;
  AccountSecurity: undefined;
  Transfer: undefined;
  /** `uri` is a temporary file, which the screen deletes. */
  Import: { uri: string; fileName: string };
  Devices: undefined;
  Inbox: undefined;
  MessageThread: { clientId: string };
  PortalPreview: { clientId: string; caseId?: string };
  ProfileEditor: undefined;
  ContactRequests: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type `useNavigation`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- It merges into the library's interface.
    interface RootParamList extends StackRoutes {}
  }
}
