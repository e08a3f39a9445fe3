import { changeSchema, createChange, problemSchema, type Change, type Problem } from '@dosseh/domain';
import { z } from 'zod';
import { getChangeTime, type QueueOverlay } from '../records/queueOverlay';
import type { EncryptedDirectory } from '../storage/encryptedDirectory';
import { Journal } from '../storage/journal';
import { StoredList } from '../storage/storedList';
import type { ChangeClock } from './changeClock';

/** The changes of one user action. They reach the disk together or not at all. */
const saveSchema = z.object({ changes: z.array(changeSchema) });
type Save = z.infer<typeof saveSchema>;

const rejectionSchema = z.object({ change: changeSchema, problem: problemSchema });
export type Rejection = z.infer<typeof rejectionSchema>;

/** The changes that no pull has confirmed yet, and those that the server refused. */
export class ChangeQueue {
  /** The queued changes that the server has not refused, oldest first. */
  private readonly visibleChanges = new Set<Change>();
  /** Forgetting an acknowledgement only causes a harmless replay. */
  private acknowledgedChanges = new WeakSet<Change>();
  private readonly rejectedChanges = new WeakSet<Change>();
  private overlay: QueueOverlay | undefined;
  private lastTimestamp = 0;
  private lastAppend: Promise<void> = Promise.resolve();

  private constructor(
    private readonly saves: Journal<Save>,
    readonly rejections: StoredList<Rejection>,
    private readonly clock: ChangeClock,
    private readonly createId: () => string,
  ) {}

  static async load(
    directory: EncryptedDirectory,
    clock: ChangeClock,
    createId: () => string,
  ): Promise<ChangeQueue> {
    const saves = await Journal.load(directory.openSubdirectory('queue'), saveSchema);
    const rejections = await StoredList.load(directory.openSubdirectory('rejections'), rejectionSchema);
    const queue = new ChangeQueue(saves, rejections, clock, createId);
    const rejectedChangeIds = new Set(rejections.listItems().map(({ change }) => change.changeId));
    for (const change of saves.listItems().flatMap(({ changes }) => changes)) {
      if (rejectedChangeIds.has(change.changeId)) queue.rejectedChanges.add(change);
      else queue.showChange(change);
    }
    return queue;
  }

  get saveCount(): number {
    return this.saves.size;
  }

  get damagedSaveCount(): number {
    return this.saves.damagedEntryCount;
  }

  /** Identifies the visible changes, and is the same after a restart. */
  get revision(): string {
    return `${this.visibleChanges.size}/${[...this.visibleChanges].at(-1)?.changeId ?? ''}`;
  }

  /** Applies the queued changes to `overlay`, which from then on receives the later ones in place of any other. */
  attachOverlay(overlay: QueueOverlay): void {
    this.overlay = overlay;
    for (const change of this.visibleChanges) overlay.addChange(change);
  }

  listUnsentChanges(): Change[] {
    return [...this.visibleChanges].filter((change) => this.isUnsent(change));
  }

  /** Resolves once the edits are on disk and visible. Concurrent calls take effect in call order. */
  appendEdits(edits: readonly Pick<Change, 'resource' | 'id' | 'fields'>[]): Promise<void> {
    return this.appendSave(() => {
      const timestamp = this.clock.getTimestampAfter(this.lastTimestamp);
      return edits.map((edit) => createChange(edit, this.createId(), timestamp));
    });
  }

  /** Like `appendEdits`, but the changes keep their timestamps, so they lose to any later edit. */
  appendEarlierChanges(changes: readonly Omit<Change, 'changeId'>[]): Promise<void> {
    return this.appendSave(() =>
      changes.map(({ resource, id, fields, fieldTimestamps }) => ({
        resource,
        id,
        changeId: this.createId(),
        fields,
        fieldTimestamps,
      })),
    );
  }

  /** Resolves once the saves in progress have ended and their file is closed. */
  async close(): Promise<void> {
    // A failed append rejects for its own caller, not here.
    await Promise.allSettled([this.lastAppend]);
    this.saves.closeFile();
  }

  acknowledgeChange(change: Change): void {
    this.acknowledgedChanges.add(change);
  }

  /** Makes the next push send every queued change again. */
  forgetAcknowledgements(): void {
    this.acknowledgedChanges = new WeakSet();
  }

  /** Moves `change`, with its text, to the "not saved" list. */
  async rejectChange(change: Change, problem: Problem): Promise<void> {
    await this.rejections.appendItem({ change, problem });
    this.rejectedChanges.add(change);
    this.hideChange(change);
  }

  /** Call only after a pull that started after the acknowledgements has completed. */
  removeAnsweredSaves(): void {
    this.saves.removeItemsWhile(
      ({ changes }) => !changes.some((change) => this.isUnsent(change)),
      ({ changes }) => changes.forEach((change) => this.hideChange(change)),
    );
  }

  private appendSave(createChanges: () => Change[]): Promise<void> {
    const runAppend = async (): Promise<void> => {
      // With an empty queue, a timestamp from a wrong clock must not carry over to later changes.
      if (this.saves.size === 0) this.lastTimestamp = 0;
      const changes = createChanges();
      await this.saves.appendItem({ changes });
      for (const change of changes) this.showChange(change);
    };
    this.lastAppend = this.lastAppend.then(runAppend, runAppend);
    return this.lastAppend;
  }

  private isUnsent(change: Change): boolean {
    return !this.acknowledgedChanges.has(change) && !this.rejectedChanges.has(change);
  }

  private showChange(change: Change): void {
    this.lastTimestamp = Math.max(this.lastTimestamp, getChangeTime(change));
    this.visibleChanges.add(change);
    this.overlay?.addChange(change);
  }

  private hideChange(change: Change): void {
    this.visibleChanges.delete(change);
    this.overlay?.removeChange(change);
  }
}
