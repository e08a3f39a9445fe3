import {
  getDefinition,
  listChildResources,
  type AnyRecord,
  type RecordKey,
  type RecordOf,
  type ResourceName,
} from '@dosseh/domain';
import { IdGroups } from './idGroups';

/** Groups a resource's visible records by a derived key. Declare it once, as a module constant. */
export interface RecordIndex<Name extends ResourceName> {
  resource: Name;
  /** Null leaves the record out of the index. */
  getKey: (record: RecordOf<Name>) => string | null;
}

/** An argument is undefined when the record was not, or is no longer, visible. */
export type RecordObserver<Item> = (previous: Item | undefined, next: Item | undefined) => void;

interface Table {
  records: Map<string, AnyRecord>;
  hiddenIds: Set<string>;
  parents: { field: string; resource: ResourceName; childIds: IdGroups }[];
  children: { field: string; resource: ResourceName }[];
  observers: RecordObserver<AnyRecord>[];
  visibleRecords: readonly AnyRecord[] | null;
}

/**
 * The office's records in memory. A record is visible while it is not deleted and its parents are visible.
 * Record objects are immutable, so an unchanged record keeps its identity.
 */
export class RecordCache {
  private readonly tables = new Map<ResourceName, Table>();
  private readonly groupsByIndex = new Map<object, IdGroups>();

  getRecord<Name extends ResourceName>(
    resource: Name,
    id: string | null | undefined,
  ): RecordOf<Name> | undefined {
    if (typeof id !== 'string' || this.getTable(resource).hiddenIds.has(id)) return undefined;
    return this.getStoredRecord(resource, id);
  }

  /** Returns the same array until a record of `resource` changes. */
  listRecords<Name extends ResourceName>(resource: Name): readonly RecordOf<Name>[] {
    const table = this.getTable(resource);
    table.visibleRecords ??= [...table.records.values()].filter((record) => !table.hiddenIds.has(record.id));
    return table.visibleRecords as readonly RecordOf<Name>[];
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
    const { records, hiddenIds, observers } = this.getTable(resource);
    records.forEach((record, id) => {
      if (!hiddenIds.has(id)) observer(undefined, record as RecordOf<Name>);
    });
    observers.push(observer as RecordObserver<AnyRecord>);
  }

  /** Unlike `getRecord`, also returns a hidden record. */
  getStoredRecord<Name extends ResourceName>(resource: Name, id: string): RecordOf<Name> | undefined {
    return this.getTable(resource).records.get(id) as RecordOf<Name> | undefined;
  }

  /** Maps id to record, hidden records included. */
  getStoredRecords(resource: ResourceName): ReadonlyMap<string, AnyRecord> {
    return this.getTable(resource).records;
  }

  /** Returns the direct children in every resource, hidden ones included. */
  listChildKeys(parent: RecordKey): RecordKey[] {
    return this.getTable(parent.resource).children.flatMap(({ resource, field }) =>
      this.listChildIds(resource, field, parent.id).map((id) => ({ resource, id })),
    );
  }

  /** Stores `record`, or removes it when undefined. Only sync calls this; the app saves edits. */
  setRecord(resource: ResourceName, id: string, record: AnyRecord | undefined): void {
    const { records, hiddenIds, parents } = this.getTable(resource);
    const previous = records.get(id);
    for (const { field, childIds } of parents) childIds.moveId(id, previous?.[field], record?.[field]);
    if (record === undefined) records.delete(id);
    else records.set(id, record);
    this.refreshVisibility(resource, id, hiddenIds.has(id) ? undefined : previous);
  }

  private refreshVisibility(resource: ResourceName, id: string, previous: AnyRecord | undefined): void {
    const table = this.getTable(resource);
    const record = table.records.get(id);
    const isHidden =
      record !== undefined && (record.deletedAt !== null || this.hasHiddenParent(table, record));
    if (isHidden) table.hiddenIds.add(id);
    else table.hiddenIds.delete(id);

    const next = isHidden ? undefined : record;
    if (next === previous) return;
    table.visibleRecords = null;
    for (const observer of table.observers) observer(previous, next);
    if (table.children.length === 0 || (previous !== undefined && next !== undefined)) return;
    for (const child of this.listChildKeys({ resource, id })) {
      this.refreshVisibility(child.resource, child.id, this.getRecord(child.resource, child.id));
    }
  }

  private hasHiddenParent({ parents }: Table, record: AnyRecord): boolean {
    return parents.some(({ field, resource }) => {
      const parentId = record[field];
      return typeof parentId === 'string' && this.getRecord(resource, parentId) === undefined;
    });
  }

  private listChildIds(resource: ResourceName, parentField: string, parentId: string): readonly string[] {
    const parent = this.getTable(resource).parents.find(({ field }) => field === parentField);
    if (parent === undefined)
      throw new Error(`Field ${parentField} is not a parent field of resource ${resource}`);
    return parent.childIds.listIds(parentId);
  }

  private resolveIds<Name extends ResourceName>(resource: Name, ids: readonly string[]): RecordOf<Name>[] {
    return ids.map((id) => this.getRecord(resource, id)).filter((record) => record !== undefined);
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

  private getTable(resource: ResourceName): Table {
    let table = this.tables.get(resource);
    if (table === undefined) {
      const parents = Object.entries(getDefinition(resource).parents ?? {});
      table = {
        records: new Map(),
        hiddenIds: new Set(),
        parents: parents.map(([field, parent]) => ({ field, resource: parent, childIds: new IdGroups() })),
        children: listChildResources(resource),
        observers: [],
        visibleRecords: null,
      };
      this.tables.set(resource, table);
    }
    return table;
  }
}
