import { parseNewFields } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { RecordCache } from '../../src/services/records/recordCache';

/** A record cache that starts with one client and takes records without a server. */
export class LitigationRecords extends RecordCache {
  readonly clientId = this.addRecord('clients', { name: 'أحمد منصور' });

  /** Returns the id of the new record. */
  addRecord(resource, fields) {
    const id = randomUUID();
    this.setRecord(resource, id, {
      ...parseNewFields(resource, fields),
      id,
      createdAt: 0,
      createdBy: '',
      deletedAt: null,
    });
    return id;
  }

  addCase(fields = {}) {
    return this.addRecord('cases', {
      clientId: this.clientId,
      court: 'محكمة حلوان الابتدائية',
      level: 'primary',
      ...fields,
    });
  }

  updateRecord(resource, id, fields) {
    this.setRecord(resource, id, { ...this.getStoredRecord(resource, id), ...fields });
  }
}

export function createMember(role) {
  return { uid: randomUUID(), role, status: 'active' };
}
