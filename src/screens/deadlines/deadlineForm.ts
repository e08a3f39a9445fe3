import {
  calculateDistanceDays,
  dateField,
  deadlineSchema,
  getDeadlineRule,
  type DeadlineTerms,
} from '@dosseh/domain';
import { z } from 'zod';
import type { AppForm } from '../../hooks/useAppForm';
import { createIntegerInput } from '../../utils/formFields';

const MAX_KILOMETERS = 9999;

/** Typed kilometers replace `distanceDays`, and the end of a stay applies only to a rule that has one. */
export const deadlineFormSchema = z
  .object({
    caseId: z.string().nullable(),
    ruleId: deadlineSchema.shape.ruleId,
    triggerDate: dateField,
    distanceDays: z.int(),
    kilometers: createIntegerInput(z.int().max(MAX_KILOMETERS).nullable()),
    stayEndDate: dateField.nullable(),
    overrideDate: dateField.nullable(),
  })
  .transform(({ kilometers, ...values }) => ({
    ...values,
    distanceDays: kilometers === null ? values.distanceDays : calculateDistanceDays(kilometers),
    stayEndDate: getDeadlineRule(values.ruleId).waitingPeriod?.kind === 'stay' ? values.stayEndDate : null,
  }))
  .superRefine((values, context) => {
    for (const field of ['stayEndDate', 'overrideDate'] as const) {
      const date = values[field];
      if (date !== null && date < values.triggerDate)
        context.addIssue({ code: 'custom', path: [field], message: 'before_trigger_date' });
    }
  });

type DeadlineFormInput = z.input<typeof deadlineFormSchema>;
export type DeadlineForm = AppForm<DeadlineFormInput, z.output<typeof deadlineFormSchema>>;

export function pickDeadlineTerms({
  ruleId,
  triggerDate,
  distanceDays,
  stayEndDate,
  overrideDate,
}: DeadlineTerms): DeadlineTerms {
  return { ruleId, triggerDate, distanceDays, stayEndDate, overrideDate };
}

export function getDeadlineFormValues(terms: DeadlineTerms, caseId: string | null = null): DeadlineFormInput {
  return { ...pickDeadlineTerms(terms), caseId, kilometers: '' };
}
