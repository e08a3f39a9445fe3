import { clientMessageSchema, messageSchema, pickChangedFields } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useDraft, useSaveEdits } from '../../hooks/useRecords';

const captionSchema = messageSchema.pick({ text: true });
const textSchema = clientMessageSchema.pick({ text: true });

export function MessageEditSheet({
  messageId,
  onClose,
}: {
  messageId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useFormatter();
  const saveEdits = useSaveEdits();
  const { id, original } = useDraft('messages', messageId);
  const form = useAppForm({
    schema: original?.documentId ? captionSchema : textSchema,
    defaultValues: { text: original?.text ?? '' },
    onSubmit: (values) =>
      saveEdits([{ resource: 'messages', id, fields: pickChangedFields(original, values) }]),
  });
  return (
    <FormSheet title={t('messages.edit')} form={form} onClose={onClose}>
      <TextField control={form.control} name="text" kind="paragraph" label={t('fieldLabels.text')} />
    </FormSheet>
  );
}
