import {
  canReadRecord,
  formatRecordKey,
  getControllingCaseId,
  listParentLinks,
  RESOURCE_NAMES,
  type AnyRecord,
  type MemberAccess,
  type RecordKey,
  type ResourceName,
} from '@dosseh/domain';
import type { RecordRepository, StoredRecord, StoredRecordOf } from './recordRepository';

/** Caches one office's records for the length of a request, and loads them in batches with their ancestors. */
export class RecordLoader {
  /** An undefined value marks a record known not to exist. */
  private readonly recordsByKey = new Map<string, StoredRecord | undefined>();

  constructor(
    private readonly repository: RecordRepository,
    private readonly officeId: string,
  ) {}

  async loadRecords(keys: readonly RecordKey[]): Promise<void> {
    const missingKeys = keys.filter((key) => !this.recordsByKey.has(formatRecordKey(key)));
    if (missingKeys.length === 0) return;
    for (const key of missingKeys) this.recordsByKey.set(formatRecordKey(key), undefined);

    const parentKeys: RecordKey[] = [];
    for (const resource of RESOURCE_NAMES) {
      const ids = new Set(missingKeys.filter((key) => key.resource === resource).map((key) => key.id));
      if (ids.size === 0) continue;
      for (const record of await this.repository.listRecords(this.officeId, resource, {
        where: { id: [...ids] },
      })) {
        this.setRecord(resource, record);
        parentKeys.push(...listParentLinks(resource, record));
      }
    }
    await this.loadRecords(parentKeys);
  }

  async loadRecord<Name extends ResourceName>(
    resource: Name,
    id: string,
  ): Promise<StoredRecordOf<Name> | undefined> {
    await this.loadRecords([{ resource, id }]);
    return this.getRecord(resource, id);
  }

  /** Returns a record that is already loaded. */
  getRecord<Name extends ResourceName>(resource: Name, id: string): StoredRecordOf<Name> | undefined {
    return this.recordsByKey.get(formatRecordKey({ resource, id })) as StoredRecordOf<Name> | undefined;
  }

  setRecord(resource: ResourceName, record: StoredRecord): void {
    this.recordsByKey.set(formatRecordKey({ resource, id: record.id }), record);
  }

  /** Whether neither `record` nor any of its ancestors, which must be loaded, is deleted. */
  isVisible(resource: ResourceName, record: AnyRecord): boolean {
    return (
      record.deletedAt === null &&
      listParentLinks(resource, record).every((link) => {
        const parent = this.getRecord(link.resource, link.id);
        return parent !== undefined && this.isVisible(link.resource, parent);
      })
    );
  }

  /** For a lawyer, the case that controls `record` must be loaded. */
  isReadable(member: MemberAccess, resource: ResourceName, record: AnyRecord): boolean {
    const caseId = getControllingCaseId(resource, record);
    return canReadRecord(
      member,
      resource,
      record,
      caseId === null ? undefined : this.getRecord('cases', caseId),
    );
  }
}
