import { z } from 'zod';
import {
  createOptionalTextField,
  createRequiredTextField,
  dateField,
  idField,
  MAX_NAME_LENGTH,
} from '../records/fields';
import type { RecordMetadata, ResourceDefinition } from '../records/resourceDefinition';

export const matterSchema = z.object({
  clientId: idField,
  title: createRequiredTextField(MAX_NAME_LENGTH),
  stage: createOptionalTextField(MAX_NAME_LENGTH),
});
export type Matter = RecordMetadata & z.output<typeof matterSchema>;

export const stepSchema = z.object({
  matterId: idField,
  title: createRequiredTextField(MAX_NAME_LENGTH),
  dueDate: dateField.nullable().default(null),
  done: z.boolean().default(false),
  /** The Cairo date on which the step was marked done. Ignored while `done` is false. */
  doneDate: dateField.nullable().default(null),
  order: z.int().min(0).default(0),
});
export type Step = RecordMetadata & z.output<typeof stepSchema>;

export const MATTER_RESOURCES = {
  matters: { schema: matterSchema, parents: { clientId: 'clients' }, immutableFields: ['clientId'] },
  steps: { schema: stepSchema, parents: { matterId: 'matters' }, immutableFields: ['matterId'] },
} as const satisfies Record<string, ResourceDefinition>;
