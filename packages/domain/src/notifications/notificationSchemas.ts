import { z } from 'zod';

const officePayloadSchema = z.object({ officeId: z.string() });

/** A payload holds ids only. The app composes the text from its own copy of the records. */
export const pushPayloadSchema = z.discriminatedUnion('kind', [
  officePayloadSchema.extend({
    kind: z.enum(['hearing_added', 'hearing_changed', 'hearing_deleted']),
    authorUid: z.string(),
    caseId: z.string(),
    hearingId: z.string(),
  }),
  officePayloadSchema.extend({ kind: z.literal('hearing_batch'), authorUid: z.string() }),
  officePayloadSchema.extend({ kind: z.literal('message'), clientId: z.string() }),
  officePayloadSchema.extend({ kind: z.literal('contact_request'), requestId: z.string() }),
]);
export type PushPayload = z.infer<typeof pushPayloadSchema>;

const memberNotificationSchema = z.object({
  id: z.string(),
  payload: pushPayloadSchema,
  createdAt: z.int(),
  readAt: z.int().nullable(),
});
export type MemberNotification = z.infer<typeof memberNotificationSchema>;

export const notificationListSchema = z.object({
  /** Newest first. */
  items: z.array(memberNotificationSchema),
  /** When the calling device registered for push, or null when it has not. */
  registeredAt: z.int().nullable(),
});
export type NotificationList = z.infer<typeof notificationListSchema>;
