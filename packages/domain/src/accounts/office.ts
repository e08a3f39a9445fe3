import { z } from 'zod';
import { toCairoDayNumber, toDayNumber, type CalendarDate } from '../time';

export const ROLES = ['owner', 'lawyer', 'secretary'] as const;
export type Role = (typeof ROLES)[number];

export const memberSchema = z.object({
  uid: z.string(),
  name: z.string(),
  mobile: z.string(),
  role: z.enum(ROLES),
  canSeeFees: z.boolean(),
  canSeeNotes: z.boolean(),
  status: z.enum(['invited', 'active', 'removed']),
  createdAt: z.int(),
  /** The office's version at the last change of the role, a flag or the status. Absent means 0. */
  accessVersion: z.int().optional(),
});
export type Member = z.infer<typeof memberSchema>;

export type MemberFlag = 'canSeeFees' | 'canSeeNotes';

/** The part of a member that access decisions depend on. */
export type MemberAccess = Pick<Member, 'uid' | 'role' | MemberFlag>;

export const officeDetailsSchema = z.object({
  id: z.string(),
  name: z.string(),
  subscriptionUntil: z.iso.date(),
  /** Oldest first, removed members included. */
  members: z.array(memberSchema),
});
export type OfficeDetails = z.infer<typeof officeDetailsSchema>;

/** A subscription includes the whole Cairo day of `subscriptionUntil`. */
export function isSubscriptionExpired(subscriptionUntil: CalendarDate, now: number): boolean {
  return toCairoDayNumber(now) > toDayNumber(subscriptionUntil);
}

export function canBeAssignedCases(member: Member): boolean {
  return member.status === 'active' && member.role !== 'secretary';
}
