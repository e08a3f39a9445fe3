import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptySection } from '../../components/EmptyState';
import { SectionHeader } from '../../components/SectionHeader';
import { useDocuments } from '../../hooks/useDocuments';
import { useFormatter } from '../../hooks/useFormatter';
import { useEditAction } from '../../hooks/useOffice';
import { AddDocumentSheet } from './AddDocumentSheet';
import { CaptureDraftBanners } from './CaptureDraftBanners';
import { DocumentCard } from './DocumentCard';

const MAX_SHOWN_DOCUMENT_COUNT = 3;

/** The client's newest documents, those of the client's cases included. */
export function ClientDocumentsSection({ clientId }: { clientId: string }): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const filing = { clientId, caseId: null };
  const documents = useDocuments(filing);
  const [isAdding, setIsAdding] = useState(false);
  const addDocument = useEditAction(t('documents.add'), () => setIsAdding(true));

  return (
    <>
      <SectionHeader title={t('documents.title')} action={addDocument} />
      <CaptureDraftBanners filing={filing} />
      {documents.length === 0 && <EmptySection message={t('documents.noClientDocuments')} />}
      {documents.slice(0, MAX_SHOWN_DOCUMENT_COUNT).map((document) => (
        <DocumentCard key={document.id} document={document} showsFiling={document.caseId !== null} />
      ))}
      {documents.length > MAX_SHOWN_DOCUMENT_COUNT && (
        <Button
          variant="tinted"
          label={t('documents.showAll', { total: documents.length })}
          onPress={() => navigation.navigate('ClientDocuments', { clientId })}
        />
      )}
      {isAdding && <AddDocumentSheet filing={filing} onClose={() => setIsAdding(false)} />}
    </>
  );
}
