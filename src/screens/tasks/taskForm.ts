import { dateField, taskSchema, type FieldsOf, type Task } from '@dosseh/domain';
import { z } from 'zod';
import type { AppForm } from '../../hooks/useAppForm';

const NO_PAPER_DETAILS = { handoverDate: null, hearingDate: null, returnDate: null, serviceOutcome: null };
const NO_EXPERT_DETAILS = { expertName: '', sessionTime: null };

/** Drops the values of the fields that the task's kind does not show. */
export const taskFormSchema = taskSchema
  .extend({ dueDate: z.string().nullable().pipe(dateField) })
  .transform((values): FieldsOf<'tasks'> => ({
    ...values,
    ...(values.taskKind !== 'bailiff_paper' && NO_PAPER_DETAILS),
    ...(values.taskKind !== 'expert_session' && NO_EXPERT_DETAILS),
    ...(values.taskKind === 'administrative' && { referenceNumber: '' }),
  }));

type TaskFormInput = z.input<typeof taskFormSchema>;
export type TaskForm = AppForm<TaskFormInput, FieldsOf<'tasks'>>;

export function getTaskFormValues(task: Partial<Task>): TaskFormInput {
  const { id, createdAt, createdBy, deletedAt, ...fields } = task;
  return {
    taskKind: 'administrative',
    title: '',
    dueDate: null,
    done: false,
    venue: '',
    referenceNumber: '',
    ...NO_PAPER_DETAILS,
    ...NO_EXPERT_DETAILS,
    ...fields,
  };
}
