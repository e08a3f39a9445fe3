import { officeDetailsSchema, recordPageSchema, type RecordPage } from '@dosseh/domain';
import { z } from 'zod';
import { DamagedFileError, formatSequence, type EncryptedDirectory } from './encryptedDirectory';

/** How far the copy has synced. The newest segment's checkpoint is the current one. */
const checkpointSchema = z.object({
  cursor: z.string(),
  /** The resources and columns that the app knew when it pulled up to `cursor`. */
  schemaKey: z.string(),
  /** Whether a pull has ever reached the last page. */
  isComplete: z.boolean(),
  office: officeDetailsSchema.nullable(),
  serverTime: z.int(),
  clockOffsetMs: z.int(),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

const segmentSchema = z.object({
  /** The oldest segment that the copy needs, so that a missing file is detected. */
  firstSequence: z.int(),
  checkpoint: checkpointSchema,
  page: recordPageSchema,
});

/** The confirmed records on disk, as append-only pages that are replayed in order. */
export class SegmentLog {
  private firstSequence = 1;
  private lastSequence = 0;
  private readonly rowCountsBySequence = new Map<number, number>();

  constructor(private readonly directory: EncryptedDirectory) {}

  get nextSequence(): number {
    return this.lastSequence + 1;
  }

  get segmentCount(): number {
    return this.rowCountsBySequence.size;
  }

  get rowCount(): number {
    return [...this.rowCountsBySequence.values()].reduce((sum, rowCount) => sum + rowCount, 0);
  }

  /**
   * Replays every page and returns the checkpoint. Returns null when the log is empty, or was damaged and is
   * now empty; the caller then discards the pages that it received.
   */
  async replayPages(applyPage: (page: RecordPage) => void): Promise<Checkpoint | null> {
    const lastName = this.directory.listNames().at(-1);
    if (lastName === undefined) return null;
    try {
      const { firstSequence, checkpoint } = await this.directory.readJson(lastName, segmentSchema);
      for (let sequence = firstSequence; sequence <= Number(lastName); sequence += 1) {
        const { page } = await this.directory.readJson(formatSequence(sequence), segmentSchema);
        applyPage(page);
        this.registerSegment(sequence, page);
      }
      this.deleteSegmentsBefore(firstSequence);
      return checkpoint;
    } catch (error) {
      if (!(error instanceof DamagedFileError)) throw error;
      this.directory.deleteAllFiles();
      this.rowCountsBySequence.clear();
      this.lastSequence = 0;
      return null;
    }
  }

  /** A later `firstSequence` declares that the segments from it on hold the whole copy, and deletes the others. */
  async appendPage(
    page: RecordPage,
    checkpoint: Checkpoint,
    firstSequence = this.firstSequence,
  ): Promise<void> {
    await this.directory.writeJson(formatSequence(this.nextSequence), { firstSequence, checkpoint, page });
    this.registerSegment(this.nextSequence, page);
    if (firstSequence > this.firstSequence) this.deleteSegmentsBefore(firstSequence);
  }

  private registerSegment(sequence: number, { tables }: RecordPage): void {
    this.lastSequence = sequence;
    this.rowCountsBySequence.set(
      sequence,
      tables.reduce((sum, table) => sum + (table.columns.id?.length ?? 0), 0),
    );
  }

  private deleteSegmentsBefore(firstSequence: number): void {
    this.firstSequence = firstSequence;
    for (const name of this.directory.listNames().filter((fileName) => Number(fileName) < firstSequence)) {
      this.directory.deleteFile(name);
      this.rowCountsBySequence.delete(Number(name));
    }
  }
}
