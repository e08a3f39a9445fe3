import { z } from 'zod';
import { CASE_CHILD } from '../cases/caseResources';
import { createRequiredTextField, dateField, idField, MAX_NAME_LENGTH } from '../records/fields';
import type { RecordMetadata, ResourceDefinition } from '../records/resourceDefinition';
import { ABROAD_DISTANCE_DAYS } from './deadlineCalculation';
import { DEADLINE_RULE_IDS } from './deadlineRules';

export const MAX_HOLIDAY_DAY_COUNT = 9;

/** Holds the inputs of the count and no computed date, so a holiday that is confirmed later applies to it. */
export const deadlineSchema = z.object({
  caseId: idField,
  ruleId: z.enum(DEADLINE_RULE_IDS),
  triggerDate: dateField,
  distanceDays: z.int().min(0).max(ABROAD_DISTANCE_DAYS).default(0),
  stayEndDate: dateField.nullable().default(null),
  /** The lawyer's own last day, which replaces the computed one. */
  overrideDate: dateField.nullable().default(null),
  done: z.boolean().default(false),
});
export type Deadline = RecordMetadata & z.output<typeof deadlineSchema>;

/** The fields that determine a deadline's dates. */
export type DeadlineTerms = Omit<z.output<typeof deadlineSchema>, 'caseId' | 'done'>;

/** A holiday that the office has confirmed: `dayCount` days from `date` on. */
export const holidaySchema = z.object({
  name: createRequiredTextField(MAX_NAME_LENGTH),
  date: dateField,
  dayCount: z.int().min(1).max(MAX_HOLIDAY_DAY_COUNT).default(1),
});
export type Holiday = RecordMetadata & z.output<typeof holidaySchema>;

export const DEADLINE_RESOURCES = {
  deadlines: { schema: deadlineSchema, ...CASE_CHILD },
  holidays: { schema: holidaySchema },
} as const satisfies Record<string, ResourceDefinition>;
