import {
  listChildResources,
  listParentLinks,
  ProblemError,
  RESOURCE_NAMES,
  type Member,
  type RecordKey,
  type ResourceName,
} from '@dosseh/domain';
import type { ServerContext } from '../context';
import type { Repositories, TransactionOptions } from '../database/database';
import type { Office } from '../offices/officeRepository';
import { TombstoneLoader } from '../trash/tombstoneLoader';
import type { Deletion } from '../trash/trashRepository';
import type { ChangeLogEntry } from './changeLogRepository';
import { RecordLoader } from './recordLoader';
import type { StoredRecord, StoredRecordOf } from './recordRepository';
import type { Removal } from './removalRepository';

type CommitCallback = (context: ServerContext) => Promise<void> | void;

/**
 * The writes of one transaction in one office. It holds the office's row lock, so versions commit in order.
 * Writes are buffered and then stored with one statement per table.
 */
export class OfficeTransaction {
  readonly loader: RecordLoader;
  readonly tombstones: TombstoneLoader;
  /** Run in order after the commit, for side effects such as notifications. */
  readonly commitCallbacks: CommitCallback[] = [];
  /** The descendants of these cases get new versions at the next flush, so that newly assigned lawyers pull them. */
  readonly reassignedCaseIds: string[] = [];
  private readonly stagedRecords = new Map<ResourceName, Map<string, StoredRecord>>();
  private readonly stagedLogEntries: ChangeLogEntry[] = [];
  private readonly stagedRemovals: Removal[] = [];
  private readonly stagedDeletions: Deletion[] = [];
  private members: Promise<Member[]> | undefined;

  constructor(
    readonly repositories: Repositories,
    readonly office: Office,
    readonly now: number,
  ) {
    this.loader = new RecordLoader(repositories.records, office.officeId);
    this.tombstones = new TombstoneLoader(repositories.trash, office.officeId);
  }

  /** Returns the members as they were when this method was first called. */
  listMembers(): Promise<Member[]> {
    this.members ??= this.repositories.members.listMembers(this.office.officeId);
    return this.members;
  }

  /** Reads `listMembers`, so the result may be an invitation or a removed member. */
  async findMember(uid: string): Promise<Member | undefined> {
    return (await this.listMembers()).find((member) => member.uid === uid);
  }

  /** Returns the records whose `field` is `value` or one of its elements, staged and deleted ones included. */
  async listRecordsByField<Name extends ResourceName>(
    resource: Name,
    field: string,
    value: string | readonly string[],
  ): Promise<StoredRecordOf<Name>[]> {
    const storedRecords: StoredRecord[] = await this.repositories.records.listRecords<ResourceName>(
      this.office.officeId,
      resource,
      { where: { [field]: value } },
    );
    const recordsById = new Map([
      ...storedRecords.map((record) => [record.id, record] as const),
      ...(this.stagedRecords.get(resource) ?? []),
    ]);
    const values = new Set<unknown>([value].flat());
    const records = [...recordsById.values()].filter((record) => values.has(record[field]));
    await this.loader.loadRecords(records.flatMap((record) => listParentLinks(resource, record)));
    return records as StoredRecordOf<Name>[];
  }

  /** Gives `record` the next version, so that the next pull delivers it, and returns that version. */
  stageRecord(resource: ResourceName, record: StoredRecord): number {
    const stagedRecord = { ...record, version: this.takeVersion() };
    const recordsById = this.stagedRecords.get(resource) ?? new Map<string, StoredRecord>();
    this.stagedRecords.set(resource, recordsById.set(record.id, stagedRecord));
    this.loader.setRecord(resource, stagedRecord);
    const { id, deletedAt } = record;
    if (deletedAt !== null) this.stagedDeletions.push({ resource, id, deletedAt });
    return stagedRecord.version;
  }

  stageLogEntry(entry: ChangeLogEntry): void {
    this.stagedLogEntries.push(entry);
  }

  stageRemoval({ resource, id }: RecordKey, uid: string | null): void {
    this.stagedRemovals.push({ resource, id, uid, version: this.takeVersion() });
  }

  /** Call after changing `office` or a member, so that the next pull delivers the office's details. */
  markDetailsChanged(): void {
    this.office.detailsVersion = this.takeVersion();
  }

  async flushWrites(): Promise<void> {
    await this.restageDescendants('cases', this.reassignedCaseIds.splice(0));
    const { records, changeLog, removals, trash, offices } = this.repositories;
    const { officeId } = this.office;
    for (const resource of RESOURCE_NAMES) {
      const recordsById = this.stagedRecords.get(resource);
      if (recordsById !== undefined) await records.saveRecords(officeId, resource, [...recordsById.values()]);
    }
    this.stagedRecords.clear();
    await changeLog.insertEntries(officeId, this.stagedLogEntries.splice(0));
    await removals.insertRemovals(officeId, this.stagedRemovals.splice(0));
    await trash.saveDeletions(officeId, this.stagedDeletions.splice(0));
    await offices.saveOffice(this.office);
  }

  private async restageDescendants(parent: ResourceName, parentIds: readonly string[]): Promise<void> {
    if (parentIds.length === 0) return;
    for (const { resource, field } of listChildResources(parent)) {
      const children = await this.listRecordsByField(resource, field, parentIds);
      for (const child of children) this.stageRecord(resource, child);
      await this.restageDescendants(
        resource,
        children.map(({ id }) => id),
      );
    }
  }

  private takeVersion(): number {
    this.office.version += 1;
    return this.office.version;
  }
}

/** Runs `work` under the office's lock and stores what it staged. It runs no commit callback. */
export function commitOfficeTransaction<Result>(
  context: Pick<ServerContext, 'database' | 'clock'>,
  officeId: string,
  work: (transaction: OfficeTransaction) => Result | Promise<Result>,
  options?: TransactionOptions,
): Promise<{ result: Result; commitCallbacks: CommitCallback[] }> {
  return context.database.runTransaction(async (repositories) => {
    const office = await repositories.offices.lockOffice(officeId);
    if (office === undefined) throw new ProblemError(403, 'office_required');
    const initialVersion = office.version;
    const transaction = new OfficeTransaction(repositories, office, context.clock.getTime());
    const result = await work(transaction);
    if (office.version !== initialVersion) {
      await transaction.flushWrites();
      transaction.commitCallbacks.push(({ liveUpdates }) => liveUpdates.signalOffice(officeId));
    }
    return { result, commitCallbacks: transaction.commitCallbacks };
  }, options);
}

/** Commits `work`, and then runs its side effects. One that fails is logged, because the write has succeeded. */
export async function runOfficeTransaction<Result>(
  context: ServerContext,
  officeId: string,
  work: (transaction: OfficeTransaction) => Promise<Result>,
  options?: TransactionOptions,
): Promise<Result> {
  const { result, commitCallbacks } = await commitOfficeTransaction(context, officeId, work, options);
  for (const callback of commitCallbacks) {
    try {
      await callback(context);
    } catch (error) {
      context.logger.error({ err: error, officeId }, 'Commit callback failed');
    }
  }
  return result;
}
