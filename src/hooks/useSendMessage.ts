import { useServices } from './useAppStores';
import { useSaveEdits } from './useRecords';

/** The returned function queues a message from the office to a client, and resolves once it is on disk. */
export function useSendMessage(): (clientId: string, text: string) => Promise<void> {
  const { createId } = useServices();
  const saveEdits = useSaveEdits();
  return (clientId, text) =>
    saveEdits([{ resource: 'messages', id: createId(), fields: { clientId, text } }]);
}
