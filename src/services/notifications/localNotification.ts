import { z } from 'zod';

/** What a tap opens. The system stores it unencrypted, so it holds ids and dates only. */
export const notificationTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('app') }),
  z.object({ kind: z.literal('case'), caseId: z.string() }),
  z.object({ kind: z.literal('appointment'), appointmentId: z.string() }),
  z.object({ kind: z.literal('calendar'), date: z.iso.date().optional() }),
  z.object({ kind: z.literal('messages'), clientId: z.string() }),
  z.object({ kind: z.literal('contactRequests') }),
  z.object({ kind: z.literal('notifications') }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** Lock screens show `title` and `body`, so they never hold a person's name or a free-text title. */
export interface NotificationContent {
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface LocalNotification extends NotificationContent {
  /** A notification replaces an earlier one with the same identifier. */
  identifier: string;
}

export interface ScheduledNotification extends LocalNotification {
  fireAt: number;
}
