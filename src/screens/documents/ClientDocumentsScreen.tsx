import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { MissingRecord } from '../../components/MissingRecord';
import { Screen } from '../../components/Screen';
import { SyncBanner } from '../../components/SyncBanner';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { DocumentList } from './DocumentList';

export function ClientDocumentsScreen({ route }: ScreenProps<'ClientDocuments'>): ReactElement {
  const { t } = useFormatter();
  const client = useRecord('clients', route.params.clientId);
  if (client === undefined) return <MissingRecord />;
  return (
    <Screen>
      <Header title={t('documents.title')} subtitle={client.name} />
      <DocumentList filing={{ clientId: client.id, caseId: null }}>
        <SyncBanner />
      </DocumentList>
    </Screen>
  );
}
