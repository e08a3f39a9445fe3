import type { Filing } from '@dosseh/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { useDocuments } from '../../hooks/useDocuments';
import { useFormatter } from '../../hooks/useFormatter';
import { useEditAction } from '../../hooks/useOffice';
import { AddDocumentSheet } from './AddDocumentSheet';
import { CaptureDraftBanners } from './CaptureDraftBanners';
import { DocumentCard } from './DocumentCard';

interface DocumentListProps {
  filing: Filing;
  header?: ReactNode;
  children?: ReactNode;
}

/** Lists a case's documents, or all of a client's when `filing` names no case. */
export function DocumentList({ filing, header, children }: DocumentListProps): ReactElement {
  const { t } = useFormatter();
  const documents = useDocuments(filing);
  const [isAdding, setIsAdding] = useState(false);
  const addDocument = useEditAction(t('documents.add'), () => setIsAdding(true));

  return (
    <>
      <ScreenList
        header={header}
        items={documents}
        renderItem={(document) => (
          <DocumentCard document={document} showsFiling={document.caseId !== filing.caseId} />
        )}
        emptyState={
          <EmptyState
            icon="documents-outline"
            title={t('documents.emptyTitle')}
            message={t('documents.emptyMessage')}
            action={addDocument}
          />
        }
      >
        {children}
        <CaptureDraftBanners filing={filing} />
        {documents.length > 0 && (
          <SectionHeader title={t('documents.count', { count: documents.length })} action={addDocument} />
        )}
      </ScreenList>
      {isAdding && <AddDocumentSheet filing={filing} onClose={() => setIsAdding(false)} />}
    </>
  );
}
