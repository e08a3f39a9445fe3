import { addCalendarDays, getDefinition, RESOURCE_NAMES } from '@dosseh/domain';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { createPdfBytes, uploadDocument } from './documents';

const RECORDS_PER_RESOURCE = 4;
const CLIENT_COUNT = 2;

/** Returns values that occur nowhere else, one for each shape that a field may require. */
function listMarkerCandidates(index) {
  const digits = String(index).padStart(6, '0');
  return [
    `marker${digits}`,
    `+201555${digits}`,
    `29901019${digits}`,
    addCalendarDays('2100-01-01', index),
    Number(`800${digits}.37`),
    Number(`4000000${digits}`),
  ];
}

/** A random office of every registered resource. Each id, text, date, time and amount is a unique marker. */
export class MarkedOffice {
  readonly markers = new Set();
  readonly idsByResource = Object.fromEntries(RESOURCE_NAMES.map((resource) => [resource, []]));

  /** `generate` is a value of `fc.gen()`. */
  constructor(
    readonly owner,
    readonly generate,
  ) {
    for (const value of [owner.uid, owner.mobile, owner.name]) this.markers.add(value);
  }

  pickItem(items) {
    return items[this.generate(fc.noBias, fc.nat(items.length - 1))];
  }

  createValue(resource, field) {
    const { schema, parents, references, memberFields = [] } = getDefinition(resource);
    const isAccepted = (value) => schema.shape[field].safeParse(value).success;
    const target = { ...parents, ...references }[field];
    if (target) return this.pickItem([...this.idsByResource[target], null].filter(isAccepted));
    if (memberFields.includes(field)) return [this.owner.uid, [this.owner.uid]].find(isAccepted);
    if (isAccepted(true)) return this.pickItem([true, false]);

    const marker = listMarkerCandidates(this.markers.size).find(isAccepted);
    if (marker === undefined) return [undefined, 2026, schema.shape[field].options?.[0]].find(isAccepted);
    this.markers.add(String(marker));
    return marker;
  }

  listWritableFields(resource) {
    const { schema, serverFields = [] } = getDefinition(resource);
    return Object.keys(schema.shape).filter((field) => !serverFields.includes(field));
  }

  async createRecord(resource) {
    const fields = Object.fromEntries(
      this.listWritableFields(resource).map((field) => [field, this.createValue(resource, field)]),
    );
    const id = resource === 'fees' ? fields.caseId : randomUUID();
    this.markers.add(id);
    const { status, body, text } = await (resource === 'documents'
      ? uploadDocument(this.owner, { ...fields, id }, createPdfBytes(id))
      : this.owner.postRecord(resource, fields, id));
    if (body.code === 'document_not_shared') return this.createRecord(resource);
    if (status !== 201) throw new Error(`POST /${resource} refused the generated fields: ${text}`);
    if (body.storagePath) this.markers.add(body.storagePath);
    this.idsByResource[resource].push(id);
  }

  async createRecords() {
    for (const resource of RESOURCE_NAMES) {
      const count = resource === 'clients' ? CLIENT_COUNT : RECORDS_PER_RESOURCE;
      for (let index = 0; index < count; index += 1) await this.createRecord(resource);
    }
  }

  /** Makes one random write, which never ends a client's access. The server may refuse it. */
  writeRandomChange() {
    const resource = this.pickItem(RESOURCE_NAMES);
    const { immutableFields = [] } = getDefinition(resource);
    const fields = this.listWritableFields(resource).filter(
      (field) => field !== 'mobile' && !immutableFields.includes(field),
    );
    const deletable = this.pickItem(['cases', 'documents', 'hearings', 'payments', 'messages']);
    const writes = [
      () => this.createRecord(resource),
      () =>
        fields.length > 0 ? this.editField(resource, this.pickItem(fields)) : this.createRecord(resource),
      () => this.editField('cases', 'clientId'),
      () => this.editField('cases', 'feesShared'),
      () => this.editField('documents', 'sharedWithClient'),
      () => this.owner.deleteRecord(deletable, this.pickItem(this.idsByResource[deletable])),
    ];
    return this.pickItem(writes)();
  }

  editField(resource, field) {
    const id = this.pickItem(this.idsByResource[resource]);
    return this.owner.patchRecord(resource, id, { [field]: this.createValue(resource, field) });
  }
}
