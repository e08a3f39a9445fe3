import { countTableRows, officeDetailsSchema, recordPageSchema, type RecordPage } from '@dosseh/domain';
import { z } from 'zod';
import type { Steps } from '../../utils/scan';
import type { RunSteps } from '../timeSlices';
import { formatSequence, type EncryptedDirectory } from './encryptedDirectory';

/** How far the copy has synced. The newest segment's checkpoint is the current one. */
export const checkpointSchema = z.object({
  cursor: z.string(),
  /** The server's time when it issued `cursor`. No confirmed value is newer. */
  cursorTime: z.int(),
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
type Segment = z.infer<typeof segmentSchema>;

/** The confirmed records on disk, as append-only pages that are replayed in order. */
export class SegmentLog {
  private firstSequence = 1;
  private lastSequence = 0;
  private readonly rowCountsBySequence = new Map<number, number>();

  constructor(
    private readonly directory: EncryptedDirectory,
    private readonly runSteps: RunSteps,
  ) {}

  get nextSequence(): number {
    return this.lastSequence + 1;
  }

  get segmentCount(): number {
    return this.rowCountsBySequence.size;
  }

  get rowCount(): number {
    return [...this.rowCountsBySequence.values()].reduce((sum, rowCount) => sum + rowCount, 0);
  }

  /** Reads one file at a time, oldest first, until `signal` aborts. Throws a `DamagedFileError` at a damaged one. */
  async replaySegments(
    applySegment: (segment: Segment) => Promise<void>,
    signal: AbortSignal,
  ): Promise<void> {
    this.lastSequence = Number(this.directory.listNames().at(-1) ?? 0);
    if (this.lastSequence === 0) return;
    const { firstSequence } = await this.readSegment(this.lastSequence);
    await this.runSteps(this.deleteSegmentsBefore(firstSequence));
    for (let sequence = firstSequence; sequence <= this.lastSequence && !signal.aborted; sequence += 1) {
      const segment = await this.readSegment(sequence);
      await applySegment(segment);
      this.registerSegment(sequence, segment.page);
    }
  }

  /** A later `firstSequence` declares that the segments from it on hold the whole copy, and deletes the others. */
  async appendPage(
    page: RecordPage,
    checkpoint: Checkpoint,
    firstSequence = this.firstSequence,
  ): Promise<void> {
    await this.directory.createJson(formatSequence(this.nextSequence), { firstSequence, checkpoint, page });
    this.lastSequence += 1;
    this.registerSegment(this.lastSequence, page);
    if (firstSequence > this.firstSequence) await this.runSteps(this.deleteSegmentsBefore(firstSequence));
  }

  /** Later segments continue the sequence. */
  deleteAllSegments(): Promise<void> {
    return this.runSteps(this.deleteSegmentsBefore(this.nextSequence));
  }

  private readSegment(sequence: number): Promise<Segment> {
    return this.directory.readJson(formatSequence(sequence), segmentSchema);
  }

  private registerSegment(sequence: number, { tables }: RecordPage): void {
    this.rowCountsBySequence.set(
      sequence,
      tables.reduce((sum, table) => sum + countTableRows(table), 0),
    );
  }

  private *deleteSegmentsBefore(firstSequence: number): Steps {
    this.firstSequence = firstSequence;
    for (const name of this.directory.listNames().filter((fileName) => Number(fileName) < firstSequence)) {
      this.directory.deleteFile(name);
      this.rowCountsBySequence.delete(Number(name));
      yield;
    }
  }
}
