import { noteSchema, toPlainText } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../hooks/useAppForm';
import type { AssistantDraft } from '../../hooks/useAssistant';
import { useFormatter } from '../../hooks/useFormatter';
import { useDraft, useRecord, useSaveEdits } from '../../hooks/useRecords';
import { describeCase } from '../../i18n/recordDescriptions';
import { showToast } from '../../utils/toast';
import { CasePickerField } from '../cases/CasePickerField';

interface SaveNoteSheetProps {
  draft: AssistantDraft;
  onSaved: () => void;
  onClose: () => void;
}

/** A draft that drew on a case can become a note of that case only. */
export function SaveNoteSheet({
  draft: { markup, isComplete, restrictions },
  onSaved,
  onClose,
}: SaveNoteSheetProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const saveEdits = useSaveEdits();
  const sourceCase = useRecord('cases', restrictions.caseId);
  const { id } = useDraft('notes', undefined);
  const lines = [t('assistant.draftBanner'), !isComplete && t('assistant.incomplete'), toPlainText(markup)];
  const form = useAppForm({
    schema: noteSchema,
    defaultValues: {
      caseId: restrictions.caseId ?? '',
      text: lines.filter(Boolean).join('\n'),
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
      subtitle={sourceCase && describeCase(formatter, sourceCase)}
      form={form}
      onClose={onClose}
    >
      {restrictions.caseId === null && <CasePickerField control={form.control} name="caseId" />}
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
