import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { useAction } from '../../hooks/useAction';
import { useDocumentStore, useUnsentDocumentCount } from '../../hooks/useDocuments';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly } from '../../hooks/useOffice';
import { useSyncStore } from '../../hooks/useOfficeStores';
import { CaptureDraftBanners } from './CaptureDraftBanners';
import { DocumentCard } from './DocumentCard';

export function UnsentDocumentsRow(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="documents-outline"
      title={t('documents.unsentCount', { count: useUnsentDocumentCount() })}
      onPress={() => navigation.navigate('UnsentDocuments')}
    />
  );
}

/** Lists what exists only on this phone, also when its case is no longer open to the member. */
export function UnsentDocumentsScreen(): ReactElement {
  const { t } = useFormatter();
  const { pendingDocuments, damagedUploadCount, runTransfers } = useDocumentStore((state) => state);
  const unsentCount = useUnsentDocumentCount();
  const failure = useSyncStore((state) => state.failure);
  const isReadOnly = useIsReadOnly();
  const transfer = useAction(runTransfers);
  const canUpload = !isReadOnly && pendingDocuments.some(({ upload }) => upload.problem === null);

  return (
    <Screen>
      <Header title={t('documents.unsentTitle')} />
      <ScreenList
        items={pendingDocuments}
        renderItem={(document) => <DocumentCard document={document} showsFiling />}
        emptyState={
          unsentCount === 0 && (
            <EmptyState
              icon="cloud-done-outline"
              tone="success"
              title={t('documents.unsentEmptyTitle')}
              message={t('documents.unsentEmptyMessage')}
            />
          )
        }
      >
        {isReadOnly && (
          <Banner tone="error" icon="lock-closed-outline" message={t('errors.subscription_expired')} />
        )}
        {failure && (
          <Banner tone="warning" icon="cloud-offline-outline" message={t(`sync.failures.${failure}`)} />
        )}
        {damagedUploadCount > 0 && (
          <Banner tone="error" message={t('documents.damagedUploads', { total: damagedUploadCount })} />
        )}
        <CaptureDraftBanners />
        {canUpload && (
          <Button
            icon="cloud-upload-outline"
            label={t('documents.uploadNow')}
            isLoading={transfer.isRunning}
            onPress={transfer.start}
          />
        )}
      </ScreenList>
    </Screen>
  );
}
