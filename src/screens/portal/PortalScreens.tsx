import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { MissingRecord } from '../../components/MissingRecord';
import { NotificationPermissionBanner } from '../../components/NotificationPermissionBanner';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../hooks/useFormatter';
import { usePortalSnapshot, usePortalStores } from '../../hooks/usePortalStores';
import type { ScreenProps } from '../../navigation/routes';
import { DocumentViewer } from '../documents/DocumentViewer';
import { PortalCaseView } from './PortalCaseView';
import { PortalDocumentsView } from './PortalDocumentsView';
import { PortalHomeView } from './PortalHomeView';
import { usePortalView } from './usePortalView';

export function PortalHomeScreen(): ReactElement {
  const navigation = useNavigation();
  const { reminderStore } = usePortalStores();
  const view = usePortalView();
  return (
    <Screen>
      <PortalHomeView
        {...view}
        hasGreeting
        banners={
          <>
            {view.banners}
            <NotificationPermissionBanner reminderStore={reminderStore} />
          </>
        }
        onShowAllDocuments={() => navigation.navigate('PortalTabs', { screen: 'PortalDocuments' })}
      />
    </Screen>
  );
}

export function PortalCaseScreen({ route }: ScreenProps<'PortalCase'>): ReactElement {
  return <PortalCaseView {...usePortalView()} caseId={route.params.caseId} />;
}

export function PortalDocumentsScreen(): ReactElement {
  const { t } = useFormatter();
  return (
    <Screen>
      <Header title={t('portal.tabs.documents')} isRoot />
      <PortalDocumentsView {...usePortalView()} />
    </Screen>
  );
}

export function PortalDocumentScreen({ route }: ScreenProps<'PortalDocument'>): ReactElement {
  const { readDocument } = usePortalStores();
  const document = usePortalSnapshot().documents.find(({ id }) => id === route.params.documentId);
  return document ? <DocumentViewer document={document} readDocument={readDocument} /> : <MissingRecord />;
}
