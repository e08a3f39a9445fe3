import {
  createDeadlineTerms,
  createFieldProblem,
  pickChangedFields,
  type DeadlineTerms,
} from '@dosseh/domain';
import type { ReactElement } from 'react';
import { DeleteRecordButton } from '../../components/form/DeleteRecordButton';
import { FormSheet } from '../../components/form/FormSheet';
import { useAppForm } from '../../hooks/useAppForm';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useDraft, useSaveEdits } from '../../hooks/useRecords';
import { showToast } from '../../utils/toast';
import { CasePickerField } from '../cases/CasePickerField';
import { DeadlineFields, RuleField } from './DeadlineFields';
import { deadlineFormSchema, getDeadlineFormValues } from './deadlineForm';

interface DeadlineFormSheetProps {
  /** Undefined asks for the case. */
  caseId?: string;
  /** Undefined adds a deadline. */
  deadlineId?: string;
  initialTerms?: DeadlineTerms;
  onClose: () => void;
}

export function DeadlineFormSheet({
  caseId,
  deadlineId,
  initialTerms,
  onClose,
}: DeadlineFormSheetProps): ReactElement {
  const { t } = useFormatter();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const { id, original } = useDraft('deadlines', deadlineId);
  const form = useAppForm({
    schema: deadlineFormSchema,
    defaultValues: getDeadlineFormValues(
      original ?? initialTerms ?? createDeadlineTerms('civil_appeal', today),
      caseId,
    ),
    onSubmit: async (values) => {
      if (values.caseId === null) throw createFieldProblem('caseId', 'required');
      await saveEdits([
        {
          resource: 'deadlines',
          id,
          fields: pickChangedFields(original, { ...values, caseId: values.caseId }),
        },
      ]);
      if (caseId === undefined) showToast(t('deadlines.added'));
    },
  });

  return (
    <FormSheet title={t(original ? 'deadlines.edit' : 'deadlines.newTitle')} form={form} onClose={onClose}>
      {caseId === undefined && <CasePickerField control={form.control} name="caseId" />}
      <RuleField form={form} />
      <DeadlineFields form={form} />
      {original && (
        <DeleteRecordButton
          resource="deadlines"
          id={id}
          label={t('deadlines.delete')}
          doneMessage={t('deadlines.deleted')}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
