import type { Formatter } from '../../i18n/formatter';
import type { DocumentLink, ThreadMessage } from '../messages/MessageBubble';
import type { PortalViewProps } from './portalViewProps';

/** Returns the delivered messages as the client sees them. */
export function listPortalThread(
  { t }: Formatter,
  { snapshot, onOpenDocument }: PortalViewProps,
): ThreadMessage[] {
  function createLink(documentId: string | null): DocumentLink {
    const document = snapshot.documents.find(({ id }) => id === documentId);
    if (document === undefined) return { title: t('messages.unavailableDocument') };
    return {
      title: document.title,
      description: document.pages === null ? undefined : t('documents.pageCount', { count: document.pages }),
      onOpen: () => onOpenDocument(document.id),
    };
  }

  return snapshot.messages.map(({ id, text, hasDocument, documentId, senderRole, sentAt, readAt }) => ({
    id,
    text,
    time: sentAt,
    isOwn: senderRole === 'client',
    isPending: false,
    isRead: readAt !== null,
    link: hasDocument ? createLink(documentId) : undefined,
  }));
}
