import {
  addCalendarDays,
  encodeTable,
  getFollowingHearingId,
  recordPageSchema,
  toCairoDate,
  toCairoDayNumber,
  toDayNumber,
  type AnyRecord,
  type CalendarDate,
  type Clock,
  type RecordPage,
  type ResourceName,
} from '@dosseh/domain';
import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import { getDayHearings } from '../records/hearingsByDay';
import type { RecordCache } from '../records/recordCache';
import type { EncryptedDirectory } from '../storage/encryptedDirectory';
import { DamagedFileError } from '../storage/sealing';
import { checkpointSchema, type Checkpoint } from '../storage/segmentLog';

/** Thursday's files reach Sunday, for a phone that stays closed over the weekend. */
const DAY_COUNT = 4;
const MANIFEST_NAME = 'manifest';

/** `revision` identifies the queued changes that the day files were made from. */
const manifestSchema = z.object({ revision: z.string(), checkpoint: checkpointSchema });

export interface StoredPreview {
  date: CalendarDate;
  checkpoint: Checkpoint;
  page: RecordPage;
}

/** Returns the hearings of `date`, and every record that showing them or entering their results reads. */
function listDayRecords(records: RecordCache, date: CalendarDate): [ResourceName, readonly AnyRecord[]][] {
  const dayNumber = toDayNumber(date);
  const dayHearings = getDayHearings(records, dayNumber);
  const cases = [...new Set(dayHearings.flatMap(({ caseId }) => records.getRecord('cases', caseId) ?? []))];
  const clients = cases.flatMap(({ clientId }) => records.getRecord('clients', clientId) ?? []);
  const laterHearings = cases
    .flatMap(({ id }) => records.listChildren('hearings', 'caseId', id))
    .filter(({ dateTime }) => toCairoDayNumber(dateTime) >= dayNumber);
  const followingHearings = dayHearings
    .filter(({ nextDate }) => nextDate !== null)
    .flatMap(({ id }) => records.getRecord('hearings', getFollowingHearingId(id)) ?? []);
  // Deleted deadlines too, because accepting a proposal again revives its record.
  const deadlines = cases.flatMap(({ id }) => records.listStoredChildren('deadlines', 'caseId', id));
  return [
    ['clients', [...new Set(clients)]],
    ['cases', cases],
    ['hearings', [...new Set([...laterHearings, ...followingHearings])]],
    ['deadlines', deadlines],
    ['holidays', records.listRecords('holidays')],
  ];
}

/** One small file for each of the next days, so that the start shows today's hearings before the copy has loaded. */
export class DayPreviews {
  private readonly directory: EncryptedDirectory;
  private readonly writtenRecordsByDate = new Map<CalendarDate, AnyRecord[]>();
  /** The date and the revision of the records that the day files were last made from. */
  private dayFilesKey: string | null = null;
  private written: { revision: string; today: CalendarDate } | null = null;

  constructor(
    copyDirectory: EncryptedDirectory,
    private readonly deviceClock: Clock,
  ) {
    this.directory = copyDirectory.openSubdirectory('days');
  }

  /** Resolves with null unless today's file is intact and was made from `revision`. */
  async readPreview(revision: string): Promise<StoredPreview | null> {
    const date = toCairoDate(this.deviceClock.getTime());
    try {
      const [manifest, page] = await Promise.all([
        this.directory.readJson(MANIFEST_NAME, manifestSchema),
        this.directory.readJson(date, recordPageSchema),
      ]);
      return manifest.revision === revision ? { date, checkpoint: manifest.checkpoint, page } : null;
    } catch (error) {
      if (error instanceof DamagedFileError) return null;
      throw error;
    }
  }

  /** Only one call may run at a time. */
  async writePreviews(records: RecordCache, checkpoint: Checkpoint, revision: string): Promise<void> {
    const today = toCairoDate(this.deviceClock.getTime());
    if (this.written?.revision === revision && this.written.today === today) return;
    this.deleteManifest();
    await this.writeDayFiles(records, today);
    await this.directory.createJson(MANIFEST_NAME, { revision, checkpoint });
    this.written = { revision, today };
  }

  /** Call before the confirmed records change, so that an interruption leaves no preview rather than a stale one. */
  deleteManifest(): void {
    this.written = null;
    this.directory.deleteFile(MANIFEST_NAME);
  }

  deletePreviews(): void {
    this.deleteManifest();
    this.dayFilesKey = null;
    this.writtenRecordsByDate.clear();
    this.directory.deleteAllFiles();
  }

  /** Rewrites the days whose records have changed. */
  private async writeDayFiles(records: RecordCache, today: CalendarDate): Promise<void> {
    const key = `${today}/${records.revision}`;
    if (key === this.dayFilesKey) return;
    const dates = Array.from({ length: DAY_COUNT }, (_, offset) => addCalendarDays(today, offset));
    // Read before the first await, so that a concurrent save cannot make the files differ from the manifest.
    const days = dates.map((date) => ({ date, groups: listDayRecords(records, date) }));

    this.dayFilesKey = null;
    for (const name of this.directory.listNames().filter((fileName) => !dates.includes(fileName))) {
      this.writtenRecordsByDate.delete(name);
      this.directory.deleteFile(name);
    }
    for (const { date, groups } of days) {
      const dayRecords = groups.flatMap(([, rows]) => rows);
      if (shallow(dayRecords, this.writtenRecordsByDate.get(date))) continue;
      const tables = groups.flatMap(([resource, rows]) =>
        rows.length > 0 ? encodeTable(resource, rows) : [],
      );
      this.writtenRecordsByDate.delete(date);
      await this.directory.writeJson(date, { removals: [], tables });
      this.writtenRecordsByDate.set(date, dayRecords);
    }
    this.dayFilesKey = key;
  }
}
