import { z } from 'zod';
import type { Role } from '../accounts';
import {
  createOptionalTextField,
  createRequiredTextField,
  idField,
  MAX_NAME_LENGTH,
  mobileField,
  textField,
} from '../records/fields';
import { normalizeDigitString } from '../text';

const MAX_BIO_LENGTH = 2000;
const MAX_LIST_LENGTH = 20;
const MAX_CONTACT_TEXT_LENGTH = 1000;
const PROFILE_LINK_PREFIX = 'dosseh://lawyers/';

/** Advocacy Law art. 71 prohibits advertising, so a public page carries no mobile number. */
function isFreeOfMobiles(value: string | string[]): boolean {
  return !/(^|\D)((\+|00)200?|0)1[0125]\d{8}/.test(normalizeDigitString(String(value)).replaceAll('.', ''));
}

const nameListField = z
  .array(textField.trim().min(1))
  .overwrite((names) => [...new Set(names)])
  .max(MAX_LIST_LENGTH, 'too_many_profile_items')
  .default([])
  // On the list, where the form shows its error.
  .refine((names) => names.every((name) => name.length <= MAX_NAME_LENGTH), 'too_long')
  .refine(isFreeOfMobiles, 'contains_mobile');

export const profileFieldsSchema = z.object({
  enabled: z.boolean().default(false),
  displayName: createRequiredTextField(MAX_NAME_LENGTH).refine(isFreeOfMobiles, 'contains_mobile'),
  bio: createOptionalTextField(MAX_BIO_LENGTH).refine(isFreeOfMobiles, 'contains_mobile'),
  specialties: nameListField,
  courts: nameListField,
});
export type ProfileFields = z.infer<typeof profileFieldsSchema>;

export const publicProfileSchema = z.object({
  uid: z.string(),
  displayName: z.string(),
  bio: z.string(),
  specialties: z.array(z.string()),
  courts: z.array(z.string()),
  photoUrl: z.string().nullable(),
});
export type PublicProfile = z.infer<typeof publicProfileSchema>;

export const ownProfileSchema = publicProfileSchema.extend({ enabled: z.boolean(), pageUrl: z.string() });
export type OwnProfile = z.infer<typeof ownProfileSchema>;

export const newContactRequestSchema = z.object({
  /** Made by the caller, so that a retry stores one request. */
  id: idField,
  name: createRequiredTextField(MAX_NAME_LENGTH),
  mobile: mobileField,
  text: createRequiredTextField(MAX_CONTACT_TEXT_LENGTH),
});
export type NewContactRequest = z.infer<typeof newContactRequestSchema>;

const contactRequestSchema = newContactRequestSchema.extend({
  createdAt: z.int(),
  readAt: z.int().nullable(),
});
export type ContactRequest = z.infer<typeof contactRequestSchema>;

/** Newest first. */
export const contactRequestListSchema = z.object({ items: z.array(contactRequestSchema) });

export function canHaveProfile(role: Role): boolean {
  return role !== 'secretary';
}

export function formatProfileLink(uid: string): string {
  return PROFILE_LINK_PREFIX + uid;
}

/** Returns the uid in a link that `formatProfileLink` made, or null for any other `url`. */
export function parseProfileLink(url: string): string | null {
  if (!url.startsWith(PROFILE_LINK_PREFIX)) return null;
  return idField.safeParse(url.slice(PROFILE_LINK_PREFIX.length).split(/[/?#]/)[0]).data ?? null;
}
