import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ScreenList } from '../../components/ScreenList';
import { useFormatter } from '../../hooks/useFormatter';
import { PortalDocumentCard } from './PortalDocumentCard';
import type { PortalViewProps } from './portalViewProps';

export function PortalDocumentsView({ snapshot, onOpenDocument, banners }: PortalViewProps): ReactElement {
  const { t } = useFormatter();
  return (
    <ScreenList
      items={snapshot.documents}
      renderItem={(document) => <PortalDocumentCard document={document} onOpen={onOpenDocument} />}
      emptyState={
        <EmptyState
          icon="documents-outline"
          title={t('portal.noDocumentsTitle')}
          message={t('portal.noDocumentsMessage')}
        />
      }
    >
      {banners}
    </ScreenList>
  );
}
