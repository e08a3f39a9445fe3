import { z } from 'zod';
import {
  createOptionalTextField,
  createRequiredTextField,
  MAX_LINE_LENGTH,
  MAX_NAME_LENGTH,
  optionalMobileField,
} from '../records/fields';
import type { RecordMetadata, ResourceDefinition } from '../records/resourceDefinition';
import { normalizeDigitString } from '../text';

export const clientSchema = z.object({
  name: createRequiredTextField(MAX_NAME_LENGTH),
  mobile: optionalMobileField,
  nationalId: z
    .string()
    .overwrite(normalizeDigitString)
    .regex(/^(\d{14})?$/, 'invalid_national_id')
    .default(''),
  address: createOptionalTextField(MAX_LINE_LENGTH),
  portalEnabled: z.boolean().default(false),
});
export type Client = RecordMetadata & z.output<typeof clientSchema>;

export const CLIENT_RESOURCES = {
  clients: { schema: clientSchema, serverFields: ['portalEnabled'] },
} as const satisfies Record<string, ResourceDefinition>;
