import { isImageType, toCairoDate, type PortalDocument } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { ScreenList } from '../../components/ScreenList';
import { useFormatter } from '../../hooks/useFormatter';
import { joinValues } from '../../i18n/formatter';
import type { PortalViewProps } from './portalViewProps';

export function PortalDocumentCard({
  document: { id, title, mime, pages, createdAt },
  onOpen,
}: {
  document: PortalDocument;
  onOpen: (documentId: string) => void;
}): ReactElement {
  const { t, formatDate } = useFormatter();
  return (
    <Card onPress={() => onOpen(id)}>
      <ListRow
        icon={isImageType(mime) ? 'image-outline' : 'document-text-outline'}
        title={title}
        subtitle={joinValues(
          pages !== null && t('documents.pageCount', { count: pages }),
          formatDate(toCairoDate(createdAt)),
        )}
        hasChevron
      />
    </Card>
  );
}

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
