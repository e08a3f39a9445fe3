import {
  isSubscriptionExpired,
  ProblemError,
  type Edit,
  type OfficeDetails,
  type RecordKey,
} from '@dosseh/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordCache } from '../services/records/recordCache';
import type { Rejection } from '../services/sync/changeQueue';
import { queueEdits, type Replica } from '../services/sync/replica';

interface ReplicaSnapshot {
  /** Null until the first sync has completed. */
  office: OfficeDetails | null;
  pendingSaveCount: number;
  damagedSaveCount: number;
  rejections: Rejection[];
}

export interface RecordState extends ReplicaSnapshot {
  /** Changes in place. The store notifies its subscribers after each change. */
  records: RecordCache;
  isPending: (key: RecordKey) => boolean;
  /** Resolves once `edits` are on disk, as one save. */
  saveEdits: (edits: readonly Edit[]) => Promise<void>;
  retryRejection: (rejection: Rejection) => Promise<void>;
  dismissRejection: (rejection: Rejection) => void;
  /** Notifies the subscribers after sync has changed the replica. */
  publishChanges: () => void;
}

function takeSnapshot({ confirmed: { checkpoint }, queue }: Replica): ReplicaSnapshot {
  return {
    office: checkpoint.isComplete ? checkpoint.office : null,
    pendingSaveCount: queue.saveCount,
    damagedSaveCount: queue.damagedSaveCount,
    rejections: queue.rejections.listItems(),
  };
}

export function createRecordStore(replica: Replica, onSave: () => void): StoreApi<RecordState> {
  return createStore<RecordState>((set, get) => ({
    ...takeSnapshot(replica),
    records: replica.records,
    isPending: (key) => replica.confirmed.overlay.isPending(key),
    saveEdits: async (edits) => {
      const { office, publishChanges } = get();
      if (office !== null && isSubscriptionExpired(office.subscriptionUntil, replica.clock.getTime())) {
        throw new ProblemError(402, 'subscription_expired');
      }
      await queueEdits(replica, edits);
      publishChanges();
      onSave();
    },
    retryRejection: async (rejection) => {
      await get().saveEdits([rejection.change]);
      get().dismissRejection(rejection);
    },
    dismissRejection: (rejection) => {
      replica.queue.rejections.removeItem(rejection);
      get().publishChanges();
    },
    publishChanges: () => set(takeSnapshot(replica)),
  }));
}
