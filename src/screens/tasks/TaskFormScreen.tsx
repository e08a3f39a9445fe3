import {
  createFieldProblem,
  listEligibleAssignees,
  pickChangedFields,
  TASK_KINDS,
  toCairoDate,
  type CalendarDate,
} from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import type { Option } from '../../components/Chip';
import { ChipField } from '../../components/form/ChipField';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { SyncBanner } from '../../components/SyncBanner';
import { AS_USER_INPUT, useAppForm } from '../../hooks/useAppForm';
import { useToday } from '../../hooks/useClock';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useFormatter } from '../../hooks/useFormatter';
import { useEditAction, useMember, useOffice } from '../../hooks/useOffice';
import { useDraft, useRecord, useRecordCache, useSaveEdits } from '../../hooks/useRecords';
import { describeCase } from '../../i18n/recordDescriptions';
import type { ScreenProps } from '../../navigation/routes';
import { findNextHearing } from '../../stores/selectors/hearingSelectors';
import { CasePickerField } from '../cases/CasePickerField';
import { getTaskFormValues, taskFormSchema } from './taskForm';
import { BailiffPaperFields, ExpertSessionFields, ServiceOutcomeFields } from './TaskKindFields';

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>): ReactElement {
  const { taskId, caseId = null } = route.params;
  const formatter = useFormatter();
  const { t } = formatter;
  const today = useToday();
  const { uid } = useMember();
  const { members } = useOffice();
  const records = useRecordCache();
  const saveEdits = useSaveEdits();
  const deleteRecord = useDeleteRecord();
  const { id, original } = useDraft('tasks', taskId);
  const [isDeleted, setIsDeleted] = useState(false);

  function findHearingDate(selectedCaseId: string | null): CalendarDate | null {
    const hearing = selectedCaseId === null ? undefined : findNextHearing(records, selectedCaseId, today);
    return hearing === undefined ? null : toCairoDate(hearing.dateTime);
  }

  const form = useAppForm({
    schema: taskFormSchema,
    defaultValues: getTaskFormValues(
      original ?? { caseId, assigneeUid: uid, handoverDate: today, hearingDate: findHearingDate(caseId) },
    ),
    onSubmit: async (values) => {
      const fields = pickChangedFields(original, values);
      const assignees = listEligibleAssignees(records.getRecord('cases', values.caseId), members);
      if (fields.assigneeUid && !assignees.some((member) => member.uid === fields.assigneeUid))
        throw createFieldProblem('assigneeUid', 'required');
      await saveEdits([{ resource: 'tasks', id, fields }]);
    },
  });
  const { control } = form;
  const [kind = 'administrative', selectedCaseId] = useWatch({ control, name: ['taskKind', 'caseId'] });
  const courtCase = useRecord('cases', selectedCaseId);
  const deletion = useEditAction(t('tasks.delete'), () =>
    deleteRecord({
      resource: 'tasks',
      id,
      doneMessage: t('tasks.deleted'),
      onDeleted: () => setIsDeleted(true),
    }),
  );

  return (
    <FormScreen
      title={t(original ? 'tasks.editTitle' : 'tasks.newTitle')}
      subtitle={courtCase && describeCase(formatter, courtCase)}
      form={{ ...form, isSubmitted: form.isSubmitted || isDeleted }}
    >
      <SyncBanner />
      {original && kind === 'bailiff_paper' && <ServiceOutcomeFields form={form} />}
      {original && <SwitchField control={control} name="done" label={t('tasks.isDone')} />}
      <ChipField
        control={control}
        name="taskKind"
        label={t('fieldLabels.taskKind')}
        options={TASK_KINDS.map((value) => ({ value, label: t(`tasks.kinds.${value}`) }))}
      />
      <TextField control={control} name="title" label={t('tasks.subject')} />
      {!original && caseId === null && (
        <CasePickerField
          control={control}
          name="caseId"
          isClearable
          onPicked={(pickedId) => form.setValue('hearingDate', findHearingDate(pickedId), AS_USER_INPUT)}
        />
      )}
      <DateField control={control} name="dueDate" label={t(`tasks.dueDates.${kind}`)} />
      <ChipField
        control={control}
        name="assigneeUid"
        label={t('fieldLabels.assigneeUid')}
        options={listEligibleAssignees(courtCase, members).map((member): Option<string | null> => ({
          value: member.uid,
          label: member.name,
        }))}
      />
      <TextField control={control} name="venue" label={t(`tasks.venues.${kind}`)} />
      {kind === 'bailiff_paper' && <BailiffPaperFields form={form} />}
      {kind === 'expert_session' && <ExpertSessionFields form={form} />}
      {original && deletion && <Button variant="danger" {...deletion} />}
    </FormScreen>
  );
}
