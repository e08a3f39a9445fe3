import { DAY_MS, deriveId, type PushPayload } from '@dosseh/domain';
import type { ServerContext } from '../context';

const RETENTION_MS = 60 * DAY_MS;

export interface PushGateway {
  /** `deviceId` is the id of the device's session. A device alerts only for what is sent after it registered. */
  register: (deviceId: string) => Promise<void>;
  /**
   * Notifies the members `uids`. An equal `payload` replaces a member's earlier notification. It never rejects,
   * because the write that it announces is already committed.
   */
  send: (uids: readonly string[], payload: PushPayload) => Promise<void>;
}

export type PushContext = Pick<ServerContext, 'database' | 'clock' | 'logger' | 'liveUpdates'>;

/** Push without a vendor: stores a notification per recipient, and signals their devices to fetch it. */
export class SelfHostedPushGateway implements PushGateway {
  constructor(private readonly context: PushContext) {}

  register(deviceId: string): Promise<void> {
    return this.context.database.notifications.insertDevice(deviceId, this.context.clock.getTime());
  }

  async send(uids: readonly string[], payload: PushPayload): Promise<void> {
    const { database, clock, logger, liveUpdates } = this.context;
    const createdAt = clock.getTime();
    const notification = {
      id: deriveId(JSON.stringify(payload), 'notification'),
      payload,
      createdAt,
      readAt: null,
    };
    for (const uid of uids) {
      const recipient = { officeId: payload.officeId, uid };
      try {
        await database.notifications.saveNotification(recipient, notification);
        liveUpdates.signalUser(uid);
        await database.notifications.deleteNotificationsBefore(recipient, createdAt - RETENTION_MS);
      } catch (error) {
        logger.error({ err: error, kind: payload.kind }, 'Push delivery failed');
      }
    }
  }
}
