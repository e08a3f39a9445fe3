import { z } from 'zod';
import { createRequiredTextField, idField, MAX_NAME_LENGTH, mobileField } from '../records/fields';
import { passwordConfirmationSchema } from './accountSchemas';
import { ROLES } from './office';

/** An office has one owner, who changes only by a transfer. */
export const GRANTABLE_ROLES = ['lawyer', 'secretary'] as const;

export const permissionsSchema = z.object({
  role: z.enum(GRANTABLE_ROLES),
  canSeeFees: z.boolean(),
  canSeeNotes: z.boolean(),
});
export type Permissions = z.infer<typeof permissionsSchema>;

export const newInvitationSchema = permissionsSchema.extend({
  mobile: mobileField,
  name: createRequiredTextField(MAX_NAME_LENGTH),
  canSeeFees: z.boolean().default(false),
  canSeeNotes: z.boolean().default(false),
});
export type NewInvitation = z.infer<typeof newInvitationSchema>;

const invitationSchema = z.object({
  id: z.string(),
  officeName: z.string(),
  /** Anyone can choose an office's name, so the invitee also sees the owner's verified mobile number. */
  ownerName: z.string(),
  ownerMobile: z.string(),
  role: z.enum(ROLES),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const invitationListSchema = z.object({ items: z.array(invitationSchema) });

export const officeTransferSchema = passwordConfirmationSchema.extend({ uid: idField });
export type OfficeTransfer = z.infer<typeof officeTransferSchema>;
