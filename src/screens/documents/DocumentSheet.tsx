import { documentDetailsSchema, pickChangedFields } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/form/FormSheet';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useAction } from '../../hooks/useAction';
import { useAppForm } from '../../hooks/useAppForm';
import { useConfirm } from '../../hooks/useConfirm';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useDocumentStore } from '../../hooks/useDocuments';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecordCache } from '../../hooks/useRecords';
import { getCurrentClientId, type DocumentItem } from '../../stores/selectors/documentSelectors';

export const documentFormSchema = documentDetailsSchema.pick({ title: true, sharedWithClient: true });

interface DocumentSheetProps {
  document: DocumentItem;
  onClose: () => void;
  onDeleted?: () => void;
}

/** Renames, shares and deletes a document. */
export function DocumentSheet({ document, onClose, onDeleted = onClose }: DocumentSheetProps): ReactElement {
  const { t } = useFormatter();
  const confirm = useConfirm();
  const records = useRecordCache();
  const deleteRecord = useDeleteRecord();
  const editDocument = useDocumentStore((state) => state.editDocument);
  const cancelUpload = useDocumentStore((state) => state.cancelUpload);
  const [original] = useState(() => ({ ...document, clientId: getCurrentClientId(records, document) }));
  const { id, title, sharedWithClient, clientId } = original;

  const form = useAppForm({
    schema: documentFormSchema,
    defaultValues: { title, sharedWithClient },
    onSubmit: (values) => {
      const edits = pickChangedFields(original, values);
      // Naming the client keeps the server from sharing with another one, if the case has moved meanwhile.
      return editDocument(id, edits.sharedWithClient ? { ...edits, clientId } : edits);
    },
  });

  const deletion = useAction(async () => {
    if (document.upload === undefined) {
      deleteRecord({ resource: 'documents', id, doneMessage: t('documents.deleted'), onDeleted });
      return;
    }
    const question = {
      title: t('documents.deletePendingTitle'),
      message: t('documents.deletePendingMessage'),
    };
    if (!(await confirm({ ...question, confirmLabel: t('common.delete') }))) return;
    await cancelUpload(id);
    onDeleted();
  });

  return (
    <FormSheet title={t('documents.editTitle')} form={form} onClose={onClose}>
      <TextField control={form.control} name="title" label={t('documents.name')} />
      {document.containsNotes ? (
        <Banner tone="neutral" icon="lock-closed-outline" message={t('documents.notShareable')} />
      ) : (
        <SwitchField
          control={form.control}
          name="sharedWithClient"
          label={t('documents.share')}
          hint={t(document.containsFees ? 'documents.shareFeesHint' : 'documents.shareHint')}
        />
      )}
      <Button variant="danger" label={t('documents.delete')} onPress={deletion.start} />
    </FormSheet>
  );
}
