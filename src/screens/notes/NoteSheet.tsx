import { noteSchema, pickChangedFields } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { DeleteRecordButton } from '../../components/form/DeleteRecordButton';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useDraft, useSaveEdits } from '../../hooks/useRecords';

interface NoteSheetProps {
  caseId: string;
  /** Undefined adds a note. */
  noteId?: string;
  onClose: () => void;
}

export function NoteSheet({ caseId, noteId, onClose }: NoteSheetProps): ReactElement {
  const { t } = useFormatter();
  const saveEdits = useSaveEdits();
  const { id, original } = useDraft('notes', noteId);
  const form = useAppForm({
    schema: noteSchema,
    defaultValues: { caseId, text: original?.text ?? '' },
    onSubmit: (values) => saveEdits([{ resource: 'notes', id, fields: pickChangedFields(original, values) }]),
  });

  return (
    <FormSheet title={t(original ? 'notes.editTitle' : 'notes.newTitle')} form={form} onClose={onClose}>
      <TextField
        control={form.control}
        name="text"
        kind="paragraph"
        label={t('notes.text')}
        hint={t('notes.privacyHint')}
      />
      {original && (
        <DeleteRecordButton
          resource="notes"
          id={id}
          label={t('notes.delete')}
          doneMessage={t('notes.deleted')}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
