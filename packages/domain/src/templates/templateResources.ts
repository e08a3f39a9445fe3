import { z } from 'zod';
import {
  createOptionalTextField,
  createRequiredTextField,
  idField,
  MAX_LINE_LENGTH,
  MAX_NAME_LENGTH,
} from '../records/fields';
import type { ResourceDefinition } from '../records/resourceDefinition';
import { normalizeDigitString } from '../text';

export const TEMPLATE_KINDS = ['power_of_attorney', 'notice', 'memorandum', 'other'] as const;
export type TemplateKind = (typeof TEMPLATE_KINDS)[number];

const MAX_BODY_LENGTH = 50_000;

export const templateSchema = z.object({
  title: createRequiredTextField(MAX_NAME_LENGTH),
  kind: z.enum(TEMPLATE_KINDS),
  body: createRequiredTextField(MAX_BODY_LENGTH),
  /** Set when `body` holds the data of one case. The template then follows that case's access. */
  caseId: idField.nullable().default(null),
  containsFees: z.boolean().default(false),
  containsNotes: z.boolean().default(false),
});
export type TemplateFields = z.output<typeof templateSchema>;

/** The fields that limit who may read a text. */
export type ContentRestrictions = Pick<TemplateFields, 'caseId' | 'containsFees' | 'containsNotes'>;

/** What is printed beside the office's name. An office has one, whose id equals the office's id. */
export const letterheadSchema = z.object({
  address: createOptionalTextField(MAX_LINE_LENGTH),
  /** A landline or a mobile number. */
  phone: z
    .string()
    .overwrite(normalizeDigitString)
    .regex(/^(\+?\d{5,15})?$/, 'invalid_phone')
    .default(''),
});

export const TEMPLATE_RESOURCES = {
  letterheads: { schema: letterheadSchema },
  templates: {
    schema: templateSchema,
    parents: { caseId: 'cases' },
    immutableFields: ['caseId', 'containsFees', 'containsNotes'],
    canRead: ({ role, canSeeFees, canSeeNotes }, { containsFees, containsNotes }) =>
      role === 'owner' || ((!containsFees || canSeeFees) && (!containsNotes || canSeeNotes)),
  },
} as const satisfies Record<string, ResourceDefinition>;
