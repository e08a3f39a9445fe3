import { noteSchema, toPlainText } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { FormSheet } from '../../components/form/FormSheet';
import { PickerField } from '../../components/form/PickerField';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../hooks/useAppForm';
import type { AssistantDraft } from '../../hooks/useAssistant';
import { useCaseOptions } from '../../hooks/useCaseOptions';
import { useFormatter } from '../../hooks/useFormatter';
import { useDraft, useSaveEdits } from '../../hooks/useRecords';
import { showToast } from '../../utils/toast';

interface SaveNoteSheetProps {
  draft: AssistantDraft;
  onSaved: () => void;
  onClose: () => void;
}

/** A draft that drew on a case can become a note of that case only. */
export function SaveNoteSheet({
  draft: { markup, restrictions },
  onSaved,
  onClose,
}: SaveNoteSheetProps): ReactElement {
  const { t } = useFormatter();
  const saveEdits = useSaveEdits();
  const caseOptions = useCaseOptions();
  const { id } = useDraft('notes', undefined);
  const form = useAppForm({
    schema: noteSchema,
    defaultValues: {
      caseId: restrictions.caseId ?? '',
      text: `${t('assistant.draftBanner')}\n${toPlainText(markup)}`,
    },
    onSubmit: async (fields) => {
      await saveEdits([{ resource: 'notes', id, fields }]);
      onSaved();
      showToast(t('assistant.noteSaved'));
    },
  });
  return (
    <FormSheet
      title={t('assistant.saveAsNote')}
      subtitle={caseOptions.find((option) => option.id === restrictions.caseId)?.label}
      form={form}
      onClose={onClose}
    >
      {restrictions.caseId === null && (
        <PickerField
          control={form.control}
          name="caseId"
          label={t('fieldLabels.caseId')}
          icon="briefcase-outline"
          options={caseOptions}
        />
      )}
      <TextField
        control={form.control}
        name="text"
        kind="paragraph"
        label={t('notes.text')}
        hint={t('notes.privacyHint')}
      />
    </FormSheet>
  );
}
