import { z } from 'zod';
import { tokenResponseSchema } from '../accounts';
import { mobileField } from '../records/fields';
import { normalizeDigitString } from '../text';

export const ACCESS_CODE_LENGTH = 8;

/** Leaves out 0, 1 and each letter that resembles a digit or another letter. */
export const ACCESS_CODE_ALPHABET = '23456789ACDEFHJKMNPRTWXY';

const MAX_TYPED_CODE_LENGTH = 64;

export const portalSignInSchema = z.object({
  mobile: mobileField,
  accessCode: z
    .string()
    .overwrite((text) => normalizeDigitString(text).replace(/[._]/g, '').toUpperCase())
    .min(1)
    .max(MAX_TYPED_CODE_LENGTH),
});
export type PortalSignIn = z.infer<typeof portalSignInSchema>;

/** Identifies a client across offices. */
const clientKeySchema = z.object({ officeId: z.string(), clientId: z.string() });
export type ClientKey = z.infer<typeof clientKeySchema>;

export const portalSignInResponseSchema = tokenResponseSchema.extend({ client: clientKeySchema });
export type PortalSignInResponse = z.infer<typeof portalSignInResponseSchema>;

export const accessCodeResponseSchema = z.object({ accessCode: z.string() });
