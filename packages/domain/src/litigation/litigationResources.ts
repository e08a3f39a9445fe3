import { z } from 'zod';
import { CASE_CHILD } from '../cases/caseResources';
import {
  createNumberedTextField,
  createOptionalTextField,
  createRequiredTextField,
  dateField,
  idField,
  MAX_NAME_LENGTH,
} from '../records/fields';
import type { RecordMetadata, ResourceDefinition } from '../records/resourceDefinition';

const MAX_NUMBER_LENGTH = 40;
const MAX_LETTER_LENGTH = 10;

export const POWER_KINDS = ['litigation', 'general', 'special'] as const;
export const TASK_KINDS = ['administrative', 'bailiff_paper', 'expert_session'] as const;
export const SERVICE_OUTCOMES = ['served', 'addressee_not_found', 'serve_again'] as const;

const registerNumberField = createNumberedTextField(MAX_NUMBER_LENGTH);

/** A power of attorney (توكيل). */
export const powerSchema = z.object({
  clientId: idField,
  powerNumber: registerNumberField.min(1),
  powerLetter: createOptionalTextField(MAX_LETTER_LENGTH),
  powerYear: z.int().min(1900, 'invalid_power_year').max(2199, 'invalid_power_year'),
  notaryOffice: createOptionalTextField(MAX_NAME_LENGTH),
  powerKind: z.enum(POWER_KINDS).default('litigation'),
});
export type Power = RecordMetadata & z.output<typeof powerSchema>;

/** States that a power of attorney covers a case. */
const powerLinkSchema = z.object({ caseId: idField, powerId: idField });

/** States that the case `caseId` challenges the judgment in `previousCaseId`. */
const stageLinkSchema = z.object({ caseId: idField, previousCaseId: idField });

export const taskSchema = z.object({
  caseId: idField.nullable().default(null),
  taskKind: z.enum(TASK_KINDS).default('administrative'),
  title: createRequiredTextField(MAX_NAME_LENGTH),
  assigneeUid: idField.nullable().default(null),
  dueDate: dateField,
  done: z.boolean().default(false),
  /** The courthouse, the bailiff office or the experts' office. */
  venue: createOptionalTextField(MAX_NAME_LENGTH),
  /** The number of a bailiff paper or of an expert's file. */
  referenceNumber: registerNumberField.default(''),
  handoverDate: dateField.nullable().default(null),
  /** The hearing for which a bailiff paper must be served. */
  hearingDate: dateField.nullable().default(null),
  returnDate: dateField.nullable().default(null),
  serviceOutcome: z.enum(SERVICE_OUTCOMES).nullable().default(null),
  expertName: createOptionalTextField(MAX_NAME_LENGTH),
  /** The Cairo time of an expert session, as `HH:mm`. */
  sessionTime: z.iso.time({ precision: -1 }).nullable().default(null),
});
export type Task = RecordMetadata & z.output<typeof taskSchema>;

export const LITIGATION_RESOURCES = {
  powers: { schema: powerSchema, parents: { clientId: 'clients' }, immutableFields: ['clientId'] },
  powerLinks: {
    schema: powerLinkSchema,
    parents: { caseId: 'cases', powerId: 'powers' },
    immutableFields: ['caseId', 'powerId'],
  },
  stageLinks: {
    schema: stageLinkSchema,
    parents: { caseId: 'cases' },
    references: { previousCaseId: 'cases' },
    immutableFields: ['caseId', 'previousCaseId'],
  },
  tasks: { schema: taskSchema, ...CASE_CHILD, memberFields: ['assigneeUid'] },
} as const satisfies Record<string, ResourceDefinition>;
