import { z } from 'zod';
import {
  createOptionalTextField,
  createRequiredTextField,
  MAX_NAME_LENGTH,
  mobileField,
} from '../records/fields';
import { normalizeDigitString } from '../text';
import { ROLES } from './office';

export const VERIFICATION_CODE_LENGTH = 6;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const passwordField = z.string().min(1).max(MAX_PASSWORD_LENGTH);
export const newPasswordField = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'password_too_short')
  .max(MAX_PASSWORD_LENGTH);
const deviceNameField = createOptionalTextField(MAX_NAME_LENGTH);

export const codeRequestSchema = z.object({ mobile: mobileField });

export const codeReceiptSchema = z.object({
  requestId: z.string(),
  expiresAt: z.int(),
  validForSeconds: z.int(),
  remainingResendCount: z.int(),
});
export type CodeReceipt = z.infer<typeof codeReceiptSchema>;

export const codeDeliverySchema = z.object({ hasFailed: z.boolean() });

export const codeVerificationSchema = z.object({
  mobile: mobileField,
  code: z
    .string()
    .overwrite(normalizeDigitString)
    .regex(/^\d{6}$/, 'invalid_code_format'),
  deviceName: deviceNameField,
});
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const passwordSignInSchema = z.object({
  mobile: mobileField,
  password: passwordField,
  deviceName: deviceNameField,
});
export type PasswordSignIn = z.infer<typeof passwordSignInSchema>;

export const newAccountSchema = z.object({
  name: createRequiredTextField(MAX_NAME_LENGTH),
  password: newPasswordField,
});
export type NewAccount = z.infer<typeof newAccountSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: passwordField.optional(),
  newPassword: newPasswordField,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const passwordConfirmationSchema = z.object({ password: passwordField });

/** The name of a user or of an office. */
export const nameSchema = newAccountSchema.pick({ name: true });

export const tokenResponseSchema = z.object({ token: z.string() });
export type TokenResponse = z.infer<typeof tokenResponseSchema>;

export const codeSignInResponseSchema = tokenResponseSchema.extend({ isNewUser: z.boolean() });
export type CodeSignInResponse = z.infer<typeof codeSignInResponseSchema>;

/** `uid` and `name` are null until sign-up completes; `officeId` and `role` until the user joins an office. */
export const accountSchema = z.object({
  uid: z.string().nullable(),
  name: z.string().nullable(),
  mobile: z.string(),
  officeId: z.string().nullable(),
  role: z.enum(ROLES).nullable(),
});
export type Account = z.infer<typeof accountSchema>;

const deviceSessionSchema = z.object({
  id: z.string(),
  deviceName: z.string(),
  createdAt: z.int(),
  lastUsedAt: z.int(),
  /** A `signedOut` device has no access, but may still hold its local copy. */
  status: z.enum(['current', 'signedIn', 'signedOut']),
});
export type DeviceSession = z.infer<typeof deviceSessionSchema>;

export const deviceSessionListSchema = z.object({ items: z.array(deviceSessionSchema) });

export const ERASURE_CODES = ['member_removed', 'device_erased', 'account_deleted'] as const;

/** The code of a 401 that orders the device to erase its local copy. */
export type ErasureCode = (typeof ERASURE_CODES)[number];

export function isErasureCode(code: string | null): code is ErasureCode {
  return ERASURE_CODES.some((erasureCode) => erasureCode === code);
}
