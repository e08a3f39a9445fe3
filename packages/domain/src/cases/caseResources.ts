import { z } from 'zod';
import {
  createNumberedTextField,
  createOptionalTextField,
  createRequiredTextField,
  idField,
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
} from '../records/fields';
import type { RecordMetadata, ResourceDefinition } from '../records/resourceDefinition';
import { CAPACITIES, CASE_STATUSES, COURT_KINDS, COURT_LEVELS, YEAR_KINDS } from './terms';

const MAX_ASSIGNED_LAWYER_COUNT = 50;

const numberedTextField = createNumberedTextField(MAX_NAME_LENGTH).default('');

export const caseSchema = z.object({
  clientId: idField,
  clientCapacity: z.enum(CAPACITIES).default('plaintiff'),
  court: createRequiredTextField(MAX_NAME_LENGTH),
  courtKind: z.enum(COURT_KINDS).default('ordinary'),
  level: z.enum(COURT_LEVELS),
  circuit: numberedTextField,
  /** Empty until the case is filed. */
  caseNumber: numberedTextField,
  caseYear: z.int('invalid_year').min(1, 'invalid_year').max(9999, 'invalid_year').nullable().default(null),
  yearKind: z.enum(YEAR_KINDS).default('calendar'),
  classification: createOptionalTextField(MAX_NAME_LENGTH),
  status: z.enum(CASE_STATUSES).default('open'),
  assignedUids: z.array(idField).max(MAX_ASSIGNED_LAWYER_COUNT).default([]),
  feesShared: z.boolean().default(false),
});
export type Case = RecordMetadata & z.output<typeof caseSchema>;

export const litigantSchema = z.object({
  caseId: idField,
  name: createRequiredTextField(MAX_NAME_LENGTH),
  capacity: z.enum(CAPACITIES),
});
export type Litigant = RecordMetadata & z.output<typeof litigantSchema>;

export const noteSchema = z.object({
  caseId: idField,
  text: createRequiredTextField(MAX_TEXT_LENGTH),
});
export type Note = RecordMetadata & z.output<typeof noteSchema>;

/** Spread into the definition of a resource that belongs to a case and follows its access. */
export const CASE_CHILD = { parents: { caseId: 'cases' }, immutableFields: ['caseId'] } as const;

export const CASE_RESOURCES = {
  cases: { schema: caseSchema, parents: { clientId: 'clients' }, memberFields: ['assignedUids'] },
  litigants: { schema: litigantSchema, ...CASE_CHILD },
  notes: { schema: noteSchema, ...CASE_CHILD, requiredFlag: 'canSeeNotes' },
} as const satisfies Record<string, ResourceDefinition>;
