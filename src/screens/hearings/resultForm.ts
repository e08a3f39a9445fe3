import {
  dateField,
  DEFAULT_HEARING_TIME,
  fromCairoTime,
  getDecisionDefinition,
  hasResult,
  hearingSchema,
  inferDecision,
  toCairoDate,
  toCairoTime,
  type Hearing,
  type HearingResult,
} from '@dosseh/domain';
import { z } from 'zod';
import type { AppForm } from '../../hooks/useAppForm';

export const resultFormSchema = z.object({
  decision: hearingSchema.shape.decision.unwrap(),
  result: hearingSchema.shape.result.unwrap().min(1),
  nextDate: dateField.nullable(),
  nextTime: z.string(),
});

export type ResultValues = z.infer<typeof resultFormSchema>;
export type ResultForm = AppForm<ResultValues>;

/** A hearing without a result starts as an adjournment, the most frequent decision. */
export function getResultValues(hearing: Hearing): ResultValues {
  const { decision, result, nextDate } = hearing;
  return {
    decision: hasResult(hearing) ? decision : 'adjournment',
    result: result || getDecisionDefinition('adjournment').term,
    nextDate: nextDate === null ? null : toCairoDate(nextDate),
    nextTime: nextDate === null ? DEFAULT_HEARING_TIME : toCairoTime(nextDate),
  };
}

/** Text that starts with a decision's own term takes precedence over the selected chip. */
export function toHearingResult({ decision, result, nextDate, nextTime }: ResultValues): HearingResult {
  return {
    decision: inferDecision(result, nextDate !== null) ?? decision,
    result,
    nextDate: nextDate === null ? null : fromCairoTime(nextDate, nextTime),
  };
}
