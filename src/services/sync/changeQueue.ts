import { changeSchema, createChange, problemSchema, type Change, type Problem } from '@dosseh/domain';
import { z } from 'zod';
import { getChangeTime, type QueueOverlay } from '../records/queueOverlay';
import type { EncryptedDirectory } from '../storage/encryptedDirectory';
import { StoredList } from '../storage/storedList';
import type { ChangeClock } from './changeClock';

/** The changes of one user action. They reach the disk together or not at all. */
const saveSchema = z.object({ changes: z.array(changeSchema) });
type Save = z.infer<typeof saveSchema>;

const rejectionSchema = z.object({ change: changeSchema, problem: problemSchema });
export type Rejection = z.infer<typeof rejectionSchema>;

/** The changes that no pull has confirmed yet, and those that the server refused. */
export class ChangeQueue {
  /** Changes that the server has accepted or refused. Forgetting an acceptance only causes a harmless replay. */
  private readonly answeredChanges = new WeakSet<Change>();
  private lastTimestamp = 0;
  private lastAppend: Promise<unknown> = Promise.resolve();

  private constructor(
    private readonly saves: StoredList<Save>,
    readonly rejections: StoredList<Rejection>,
    private readonly overlay: QueueOverlay,
    private readonly clock: ChangeClock,
    private readonly createId: () => string,
  ) {}

  static async load(
    directory: EncryptedDirectory,
    overlay: QueueOverlay,
    clock: ChangeClock,
    createId: () => string,
  ): Promise<ChangeQueue> {
    const saves = await StoredList.load(directory.openSubdirectory('queue'), saveSchema);
    const rejections = await StoredList.load(directory.openSubdirectory('rejections'), rejectionSchema);
    const queue = new ChangeQueue(saves, rejections, overlay, clock, createId);
    const rejectedChangeIds = new Set(rejections.listItems().map(({ change }) => change.changeId));
    for (const change of queue.listUnsentChanges()) {
      queue.lastTimestamp = Math.max(queue.lastTimestamp, getChangeTime(change));
      if (rejectedChangeIds.has(change.changeId)) queue.answeredChanges.add(change);
      else overlay.addChange(change);
    }
    return queue;
  }

  get saveCount(): number {
    return this.saves.size;
  }

  get damagedSaveCount(): number {
    return this.saves.damagedFileCount;
  }

  listUnsentChanges(): Change[] {
    return this.saves
      .listItems()
      .flatMap(({ changes }) => changes.filter((change) => !this.answeredChanges.has(change)));
  }

  /** Resolves once the edits are on disk and visible. Concurrent calls take effect in call order. */
  appendEdits(edits: readonly Pick<Change, 'resource' | 'id' | 'fields'>[]): Promise<void> {
    const append = this.waitForAppends().then(async () => {
      this.lastTimestamp = this.clock.getTimestampAfter(this.saves.size === 0 ? 0 : this.lastTimestamp);
      const changes = edits.map((edit) => createChange(edit, this.createId(), this.lastTimestamp));
      await this.saves.appendItem({ changes });
      for (const change of changes) this.overlay.addChange(change);
    });
    this.lastAppend = append;
    return append;
  }

  /** A failed append rejects for its own caller, not here. */
  async waitForAppends(): Promise<void> {
    await Promise.allSettled([this.lastAppend]);
  }

  acknowledgeChange(change: Change): void {
    this.answeredChanges.add(change);
  }

  /** Moves `change`, with its text, to the "not saved" list. */
  async rejectChange(change: Change, problem: Problem): Promise<void> {
    await this.rejections.appendItem({ change, problem });
    this.answeredChanges.add(change);
    this.overlay.removeChange(change);
  }

  /** Call only after a pull that started after the acknowledgements has completed. */
  removeAnsweredSaves(): void {
    for (const save of this.saves.listItems()) {
      if (!save.changes.every((change) => this.answeredChanges.has(change))) return;
      this.saves.removeItem(save);
      for (const change of save.changes) this.overlay.removeChange(change);
    }
  }
}
