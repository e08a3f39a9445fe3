import { z } from 'zod';
import { CASE_CHILD } from '../cases/caseResources';
import {
  createOptionalTextField,
  idField,
  MAX_LINE_LENGTH,
  reminderMinutesField,
  timestampField,
} from '../records/fields';
import type { RecordMetadata, ResourceDefinition } from '../records/resourceDefinition';
import { DECISIONS } from './decisions';

const MAX_RESULT_LENGTH = 4000;

/** Courts give a hearing no time of its own; the session opens at 09:00. */
export const DEFAULT_HEARING_TIME = '09:00';

export const hearingSchema = z.object({
  caseId: idField,
  dateTime: timestampField,
  /** What the lawyer must do at this hearing (المطلوب). */
  requiredAction: createOptionalTextField(MAX_LINE_LENGTH),
  /** The position in the court's calling order (الرول). */
  rollNumber: z.int().min(1).max(9999).nullable().default(null),
  decision: z.enum(DECISIONS).nullable().default(null),
  result: createOptionalTextField(MAX_RESULT_LENGTH),
  nextDate: timestampField.nullable().default(null),
  reminderMinutes: reminderMinutesField,
});
export type Hearing = RecordMetadata & z.output<typeof hearingSchema>;

export const HEARING_RESOURCES = {
  hearings: { schema: hearingSchema, ...CASE_CHILD },
} as const satisfies Record<string, ResourceDefinition>;
