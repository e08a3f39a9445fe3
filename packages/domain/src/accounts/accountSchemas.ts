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

export const passwordField = z.string().min(1).max(MAX_PASSWORD_LENGTH);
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

export const newOfficeSchema = z.object({ name: createRequiredTextField(MAX_NAME_LENGTH) });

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
