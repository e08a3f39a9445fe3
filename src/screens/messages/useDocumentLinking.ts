import { isDocumentShared, type Edit } from '@dosseh/domain';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppStores';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecordCache, useSaveEdits } from '../../hooks/useRecords';
import { showErrorToast } from '../../utils/toast';

/** The returned function sends a link to one of the client's documents. It asks before sharing the document. */
export function useDocumentLinking(clientId: string): (documentId: string) => void {
  const { t } = useFormatter();
  const { createId } = useServices();
  const records = useRecordCache();
  const saveEdits = useSaveEdits();
  const confirm = useConfirm();

  return useAction(async (documentId: string) => {
    const document = records.getRecord('documents', documentId);
    if (document === undefined) return showErrorToast(t('messages.unavailableDocument'));
    const cases = records.listChildren('cases', 'clientId', clientId);
    if (!isDocumentShared({ ...document, sharedWithClient: true }, cases))
      return showErrorToast(t('messages.feesNotShared'));

    const message: Edit = {
      resource: 'messages',
      id: createId(),
      fields: { clientId, text: '', documentId },
    };
    if (document.sharedWithClient) return saveEdits([message]);
    const isConfirmed = await confirm({
      title: t('messages.shareTitle'),
      message: t('messages.shareMessage', { title: document.title }),
      confirmLabel: t('messages.shareAndSend'),
      isDestructive: false,
    });
    const sharing: Edit = {
      resource: 'documents',
      id: documentId,
      fields: { clientId, sharedWithClient: true },
    };
    if (isConfirmed) await saveEdits([sharing, message]);
  }).start;
}
