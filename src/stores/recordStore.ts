import {
  isSubscriptionExpired,
  ProblemError,
  type CalendarDate,
  type Edit,
  type OfficeDetails,
  type RecordKey,
} from '@dosseh/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordCache } from '../services/records/recordCache';
import type { Rejection } from '../services/sync/changeQueue';
import type { LostRecord } from '../services/sync/lostRecords';
import { queueEdits, type Preview, type Replica } from '../services/sync/replica';
import { resendLostRecords } from '../services/sync/resendLostRecords';

interface ReplicaSnapshot {
  /** Null until the first sync has completed and the copy has loaded. `records` is partial until then. */
  office: OfficeDetails | null;
  /** Whether the whole copy has been read from the disk. */
  isLoaded: boolean;
  pendingSaveCount: number;
  damagedSaveCount: number;
  rejections: Rejection[];
  lostRecords: readonly LostRecord[];
}

export interface RecordState extends ReplicaSnapshot {
  /** Changes in place. The store notifies its subscribers after each change. */
  records: RecordCache;
  /** Set only in the preview store, whose `records` cover the hearings of this date and nothing else. */
  previewDate: CalendarDate | null;
  isPending: (key: RecordKey) => boolean;
  /** Resolves once `edits` are on disk, as one save. */
  saveEdits: (edits: readonly Edit[]) => Promise<void>;
  retryRejection: (rejection: Rejection) => Promise<void>;
  dismissRejection: (rejection: Rejection) => void;
  resendLostRecords: () => Promise<void>;
  discardLostRecords: () => void;
  /** Notifies the subscribers after sync has changed the replica. */
  publishChanges: () => void;
}

/** With `preview`, the store shows that instead of the whole copy. Its saves go to the same queue. */
export function createRecordStore(
  replica: Replica,
  onSave: () => void,
  preview?: Preview,
): StoreApi<RecordState> {
  const { confirmed, queue } = replica;
  const source = preview ?? confirmed;

  const takeSnapshot = (): ReplicaSnapshot => ({
    office: source.checkpoint.isComplete ? source.checkpoint.office : null,
    isLoaded: confirmed.isLoaded,
    pendingSaveCount: queue.saveCount,
    damagedSaveCount: queue.damagedSaveCount + replica.lostRecords.damagedFileCount,
    rejections: queue.rejections.listItems(),
    lostRecords: replica.lostRecords.listRecords(),
  });

  return createStore<RecordState>((set, get) => {
    async function runSave(queueChanges: () => Promise<void>): Promise<void> {
      const { office, publishChanges } = get();
      if (office !== null && isSubscriptionExpired(office.subscriptionUntil, replica.clock.getTime())) {
        throw new ProblemError(402, 'subscription_expired');
      }
      await queueChanges();
      publishChanges();
      onSave();
    }

    return {
      ...takeSnapshot(),
      records: source.overlay.cache,
      previewDate: preview?.date ?? null,
      isPending: (key) => source.overlay.isPending(key),
      saveEdits: (edits) => runSave(() => queueEdits(replica, edits)),
      retryRejection: async (rejection) => {
        await get().saveEdits([rejection.change]);
        get().dismissRejection(rejection);
      },
      dismissRejection: (rejection) => {
        queue.rejections.removeItem(rejection);
        get().publishChanges();
      },
      resendLostRecords: () => runSave(() => resendLostRecords(replica)),
      discardLostRecords: () => {
        replica.lostRecords.discardRecords();
        get().publishChanges();
      },
      publishChanges: () => set(takeSnapshot()),
    };
  });
}
