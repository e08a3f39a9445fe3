import type { RecordKey } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { Button } from '../Button';

interface DeleteRecordButtonProps extends RecordKey {
  label: string;
  doneMessage: string;
  onDeleted: () => void;
}

/** Deletes the record that a form edits, and offers undo. */
export function DeleteRecordButton({ label, ...deletion }: DeleteRecordButtonProps): ReactElement {
  const deleteRecord = useDeleteRecord();
  return <Button variant="danger" label={label} onPress={() => deleteRecord(deletion)} />;
}
