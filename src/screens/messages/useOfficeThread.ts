import { isDocumentShared } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly } from '../../hooks/useOffice';
import { useOfficeStores } from '../../hooks/useOfficeStores';
import { useRecords, useSaveEdits } from '../../hooks/useRecords';
import { listThreadMessages, listUnreadMessages } from '../../stores/selectors/messageSelectors';
import type { DocumentLink, ThreadMessage } from './MessageBubble';
import { useReadMarks } from './useReadMarks';

/** Returns a client's thread as the office sees it, and marks the client's messages as read. */
export function useOfficeThread(clientId: string): ThreadMessage[] {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const { clock } = useOfficeStores();
  const saveEdits = useSaveEdits();
  const messages = useRecords((records) => listThreadMessages(records, clientId));
  const unreadMessages = useRecords((records) => listUnreadMessages(records, clientId));
  const documents = useRecords((records) => records.listChildren('documents', 'clientId', clientId));
  const cases = useRecords((records) => records.listChildren('cases', 'clientId', clientId));

  const marking = useAction(() =>
    saveEdits(
      unreadMessages.map(({ id }) => ({ resource: 'messages', id, fields: { readAt: clock.getTime() } })),
    ),
  );
  useReadMarks(useIsReadOnly() ? 0 : unreadMessages.length, marking.start);

  function createLink(documentId: string): DocumentLink {
    const document = documents.find(({ id }) => id === documentId);
    if (document === undefined) return { title: t('messages.unavailableDocument') };
    const pageCount =
      document.pages === null ? undefined : t('documents.pageCount', { count: document.pages });
    return {
      title: document.title,
      description: isDocumentShared(document, cases) ? pageCount : t('messages.unsharedDocument'),
      onOpen: () => navigation.navigate('Document', { documentId }),
    };
  }

  return messages.map(({ id, text, documentId, senderRole, sentAt, readAt, createdAt }) => ({
    id,
    text,
    time: sentAt ?? createdAt,
    isOwn: senderRole === 'office',
    isPending: sentAt === null,
    isRead: readAt !== null,
    link: documentId === null ? undefined : createLink(documentId),
  }));
}
