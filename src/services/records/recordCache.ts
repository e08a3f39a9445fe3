import {
  getDefinition,
  type AnyRecord,
  type RecordKey,
  type RecordOf,
  type ResourceName,
} from '@dosseh/domain';
import { CacheTable, type RecordObserver } from './cacheTable';
import { IdGroups } from './idGroups';
import type { ReadonlyIdMap } from './idMap';

/** Groups a resource's visible records by a derived key. Declare it once, as a module constant. */
export interface RecordIndex<Name extends ResourceName> {
  resource: Name;
  /** Null leaves the record out of the index. */
  getKey: (record: RecordOf<Name>) => string | null;
}

/**
 * The office's records in memory. A record is visible while it is not deleted and its parents are visible.
 * Record objects are immutable, so an unchanged record keeps its identity.
 */
export class RecordCache {
  /** Increases with every change, so equal revisions mean equal records. */
  revision = 0;
  private readonly tables = new Map<ResourceName, CacheTable>();
  private readonly groupsByIndex = new Map<object, IdGroups>();

  getRecord<Name extends ResourceName>(
    resource: Name,
    id: string | null | undefined,
  ): RecordOf<Name> | undefined {
    if (typeof id !== 'string') return undefined;
    return this.getTable(resource).getVisibleRecord(id) as RecordOf<Name> | undefined;
  }

  /** Returns the same array until a record of `resource` changes. */
  listRecords<Name extends ResourceName>(resource: Name): readonly RecordOf<Name>[] {
    return this.getTable(resource).listVisibleRecords() as readonly RecordOf<Name>[];
  }

  countRecords(resource: ResourceName): number {
    return this.getTable(resource).visibleCount;
  }

  listChildren<Name extends ResourceName>(
    resource: Name,
    parentField: keyof RecordOf<Name> & string,
    parentId: string,
  ): RecordOf<Name>[] {
    return this.resolveIds(resource, this.listChildIds(resource, parentField, parentId));
  }

  /** The index is built on first use and maintained from then on. */
  listByIndex<Name extends ResourceName>(index: RecordIndex<Name>, key: string): RecordOf<Name>[] {
    return this.resolveIds(
      index.resource,
      (this.groupsByIndex.get(index) ?? this.buildIndex(index)).listIds(key),
    );
  }

  /** Calls `observer` for each visible record now, and for each later change, to maintain derived data. */
  observeRecords<Name extends ResourceName>(resource: Name, observer: RecordObserver<RecordOf<Name>>): void {
    for (const record of this.listRecords(resource)) observer(undefined, record);
    this.observeChanges(resource, observer);
  }

  /** Unlike `observeRecords`, calls `observer` for later changes only. */
  observeChanges<Name extends ResourceName>(resource: Name, observer: RecordObserver<RecordOf<Name>>): void {
    this.getTable(resource).addObserver(observer as RecordObserver<AnyRecord>);
  }

  /** Unlike `getRecord`, also returns a hidden record. */
  getStoredRecord<Name extends ResourceName>(resource: Name, id: string): RecordOf<Name> | undefined {
    return this.getTable(resource).records.get(id) as RecordOf<Name> | undefined;
  }

  /** Maps id to record, hidden records included. */
  getStoredRecords(resource: ResourceName): ReadonlyIdMap<AnyRecord> {
    return this.getTable(resource).records;
  }

  /** Unlike `listChildren`, also returns hidden records. */
  listStoredChildren<Name extends ResourceName>(
    resource: Name,
    parentField: keyof RecordOf<Name> & string,
    parentId: string,
  ): RecordOf<Name>[] {
    return this.listChildIds(resource, parentField, parentId)
      .map((id) => this.getStoredRecord(resource, id))
      .filter((record) => record !== undefined);
  }

  /** Returns the direct children in every resource, hidden ones included. */
  listChildKeys(parent: RecordKey): RecordKey[] {
    return this.getTable(parent.resource).childRelations.flatMap(({ child, childIds }) =>
      childIds.listIds(parent.id).map((id) => ({ resource: child.resource, id })),
    );
  }

  /** Stores `record`, or removes it when undefined. Only sync calls this; the app saves edits. */
  setRecord(resource: ResourceName, id: string, record: AnyRecord | undefined): void {
    if (this.getTable(resource).setRecord(id, record)) this.revision += 1;
  }

  private listChildIds(resource: ResourceName, parentField: string, parentId: string): readonly string[] {
    const relation = this.getTable(resource).parentRelations.find(({ field }) => field === parentField);
    if (relation === undefined)
      throw new Error(`Field ${parentField} is not a parent field of resource ${resource}`);
    return relation.childIds.listIds(parentId);
  }

  private resolveIds<Name extends ResourceName>(resource: Name, ids: readonly string[]): RecordOf<Name>[] {
    const table = this.getTable(resource);
    const records = ids.map((id) => table.getVisibleRecord(id));
    return records.filter((record) => record !== undefined) as RecordOf<Name>[];
  }

  private buildIndex<Name extends ResourceName>(index: RecordIndex<Name>): IdGroups {
    const groups = new IdGroups();
    this.observeRecords(index.resource, (previous, next) => {
      const record = next ?? previous;
      if (record !== undefined)
        groups.moveId(record.id, previous && index.getKey(previous), next && index.getKey(next));
    });
    this.groupsByIndex.set(index, groups);
    return groups;
  }

  private getTable(resource: ResourceName): CacheTable {
    return this.tables.get(resource) ?? this.createTable(resource);
  }

  private createTable(resource: ResourceName): CacheTable {
    const table = new CacheTable(resource);
    this.tables.set(resource, table);
    for (const [field, parent] of Object.entries(getDefinition(resource).parents ?? {}))
      table.addParent(field, this.getTable(parent));
    return table;
  }
}
