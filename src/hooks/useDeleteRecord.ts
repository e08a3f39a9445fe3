import type { RecordKey } from '@dosseh/domain';
import { showToast } from '../utils/toast';
import { useAction } from './useAction';
import { useConfirm } from './useConfirm';
import { useFormatter } from './useFormatter';
import { useOfficeStores } from './useOfficeStores';
import { useSaveEdits } from './useRecords';

interface Deletion extends RecordKey {
  /** The toast's text. */
  doneMessage: string;
  /** Asks first. Use it when the record has children. */
  confirmation?: { title: string; message: string };
  onDeleted?: () => void;
}

/** The returned function deletes a record and offers undo. */
export function useDeleteRecord(): (deletion: Deletion) => void {
  const saveEdits = useSaveEdits();
  const confirm = useConfirm();
  const { clock } = useOfficeStores();
  const { t } = useFormatter();

  const restoration = useAction(({ resource, id }: RecordKey) =>
    saveEdits([{ resource, id, fields: { deletedAt: null } }]),
  );

  return useAction(async ({ resource, id, doneMessage, confirmation, onDeleted }: Deletion) => {
    if (confirmation && !(await confirm({ ...confirmation, confirmLabel: t('common.delete') }))) return;
    await saveEdits([{ resource, id, fields: { deletedAt: clock.getTime() } }]);
    onDeleted?.();
    showToast(doneMessage, { label: t('common.undo'), onPress: () => restoration.start({ resource, id }) });
  }).start;
}
