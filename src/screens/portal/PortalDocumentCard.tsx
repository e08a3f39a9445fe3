import { isImageType, toCairoDate, type PortalDocument } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../hooks/useFormatter';
import { joinValues } from '../../i18n/formatter';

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
