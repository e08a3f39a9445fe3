import { pickChangedFields, stepSchema } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { DateField } from '../../components/form/DateField';
import { DeleteRecordButton } from '../../components/form/DeleteRecordButton';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useDraft, useSaveEdits } from '../../hooks/useRecords';

const formSchema = stepSchema.omit({ done: true, doneDate: true });

interface StepSheetProps {
  matterId: string;
  /** Undefined adds a step with the order `nextOrder`. */
  stepId?: string;
  nextOrder: number;
  onClose: () => void;
}

export function StepSheet({ matterId, stepId, nextOrder, onClose }: StepSheetProps): ReactElement {
  const { t } = useFormatter();
  const saveEdits = useSaveEdits();
  const { id, original } = useDraft('steps', stepId);
  const form = useAppForm({
    schema: formSchema,
    defaultValues: original ?? { matterId, title: '', dueDate: null, order: nextOrder },
    onSubmit: (values) => saveEdits([{ resource: 'steps', id, fields: pickChangedFields(original, values) }]),
  });

  return (
    <FormSheet title={t(original ? 'matters.editStep' : 'matters.newStep')} form={form} onClose={onClose}>
      <TextField control={form.control} name="title" label={t('matters.stepTitle')} autoFocus={!original} />
      <DateField control={form.control} name="dueDate" label={t('fieldLabels.dueDate')} isClearable />
      {original && (
        <DeleteRecordButton
          resource="steps"
          id={id}
          label={t('matters.deleteStep')}
          doneMessage={t('matters.stepDeleted')}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
