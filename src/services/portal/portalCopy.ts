import {
  clientMessageSchema,
  portalSnapshotSchema,
  type ClientKey,
  type ClientMessage,
  type PortalSnapshot,
} from '@dosseh/domain';
import { z } from 'zod';
import type { AppServices } from '../appServices';
import { clearNotifications } from '../notifications/clearNotifications';
import type { EncryptedDirectory } from '../storage/encryptedDirectory';
import { DamagedFileError } from '../storage/sealing';
import { eraseLocalCopy, openLocalCopy } from '../storage/localCopy';
import { StoredList } from '../storage/storedList';

const SNAPSHOT_FILE_NAME = 'snapshot';

const queuedMessageSchema = clientMessageSchema.extend({ queuedAt: z.int() });
export type QueuedMessage = ClientMessage & { queuedAt: number };

/** A missing or damaged snapshot gives null, and the next sync replaces it. */
async function readSnapshot(directory: EncryptedDirectory): Promise<PortalSnapshot | null> {
  try {
    return await directory.readJson(SNAPSHOT_FILE_NAME, portalSnapshotSchema);
  } catch (error) {
    if (error instanceof DamagedFileError) return null;
    throw error;
  }
}

/** One client's encrypted copy on this device. */
export class PortalCopy {
  private constructor(
    private readonly services: AppServices,
    private readonly name: string,
    /** Holds everything that came from the office. */
    readonly receivedDirectory: EncryptedDirectory,
    readonly outbox: StoredList<QueuedMessage>,
    public snapshot: PortalSnapshot | null,
  ) {}

  static async open(services: AppServices, { officeId, clientId }: ClientKey): Promise<PortalCopy> {
    const name = `portal_${officeId}_${clientId}`;
    const directory = await openLocalCopy(services, name);
    const receivedDirectory = directory.openSubdirectory('received');
    const outbox = await StoredList.load(directory.openSubdirectory('outbox'), queuedMessageSchema);
    return new PortalCopy(services, name, receivedDirectory, outbox, await readSnapshot(receivedDirectory));
  }

  async saveSnapshot(snapshot: PortalSnapshot): Promise<void> {
    // Replaced in memory first, so that a full disk cannot keep withdrawn data on the screen.
    this.snapshot = snapshot;
    await this.receivedDirectory.writeJson(SNAPSHOT_FILE_NAME, snapshot);
  }

  eraseAll(): Promise<void> {
    return eraseLocalCopy(this.services, this.name);
  }

  /** Keeps only the client's unsent messages, for the same client's next sign-in. */
  async eraseReceivedData(): Promise<void> {
    if (this.outbox.size === 0) return this.eraseAll();
    this.receivedDirectory.deleteAllFiles();
    await clearNotifications(this.services);
  }
}
