import type { AnyRecord, ResourceName } from '@dosseh/domain';
import { IdGroups } from './idGroups';
import { IdMap } from './idMap';

/** An argument is undefined when the record was not, or is no longer, visible. */
export type RecordObserver<Item> = (previous: Item | undefined, next: Item | undefined) => void;

/** `field` of a record in `child` holds the id of a record in `parent`. */
interface Relation {
  parent: CacheTable;
  child: CacheTable;
  field: string;
  childIds: IdGroups;
}

/** One resource's records. A record is visible while it is not deleted and its parents are visible. */
export class CacheTable {
  readonly records = new IdMap<AnyRecord>();
  readonly parentRelations: Relation[] = [];
  readonly childRelations: Relation[] = [];
  private readonly hiddenIds = new Set<string>();
  private readonly observers: RecordObserver<AnyRecord>[] = [];
  private visibleRecords: readonly AnyRecord[] | null = null;

  constructor(readonly resource: ResourceName) {}

  get visibleCount(): number {
    return this.records.size - this.hiddenIds.size;
  }

  addParent(field: string, parent: CacheTable): void {
    const relation = { parent, child: this, field, childIds: new IdGroups() };
    this.parentRelations.push(relation);
    parent.childRelations.push(relation);
  }

  getVisibleRecord(id: string): AnyRecord | undefined {
    return this.hiddenIds.has(id) ? undefined : this.records.get(id);
  }

  listVisibleRecords(): readonly AnyRecord[] {
    return (this.visibleRecords ??= this.records.listValues().filter(({ id }) => !this.hiddenIds.has(id)));
  }

  addObserver(observer: RecordObserver<AnyRecord>): void {
    this.observers.push(observer);
  }

  /** Returns whether the table changed. */
  setRecord(id: string, record: AnyRecord | undefined): boolean {
    const previous = this.records.replaceValue(id, record);
    if (record === previous) return false;
    // Every record passes here, and without a JIT compiler `forEach` is faster than `for…of`.
    this.parentRelations.forEach(({ field, childIds }) =>
      childIds.moveId(id, previous?.[field], record?.[field]),
    );
    this.refreshVisibility(id, previous, record);
    return true;
  }

  private refreshVisibility(
    id: string,
    previousRecord: AnyRecord | undefined,
    record: AnyRecord | undefined,
  ): void {
    const wasHidden = this.hiddenIds.delete(id);
    const isHidden = record !== undefined && (record.deletedAt !== null || this.hasHiddenParent(record));
    if (isHidden) this.hiddenIds.add(id);

    const previous = wasHidden ? undefined : previousRecord;
    const next = isHidden ? undefined : record;
    if (next === previous) return;
    this.visibleRecords = null;
    this.observers.forEach((observer) => observer(previous, next));
    if (previous === undefined || next === undefined) this.refreshChildren(id);
  }

  private refreshChildren(id: string): void {
    this.childRelations.forEach(({ child, childIds }) => {
      childIds.listIds(id).forEach((childId) => {
        const childRecord = child.records.get(childId);
        child.refreshVisibility(childId, childRecord, childRecord);
      });
    });
  }

  private hasHiddenParent(record: AnyRecord): boolean {
    return this.parentRelations.some(({ field, parent }) => {
      const parentId = record[field];
      return typeof parentId === 'string' && parent.getVisibleRecord(parentId) === undefined;
    });
  }
}
