import { DAY_MS } from '@dosseh/domain';
import { beforeEach, expect, it } from 'vitest';
import { LitigationRecords } from '../../../tests/support/litigationRecords';
import { completeScan } from '../../utils/scan';
import { planRestoration, scanTrash } from './trashSelectors';

const now = 100 * DAY_MS;
let records;
let caseId;
let noteId;

beforeEach(() => {
  records = new LitigationRecords();
  caseId = records.addCase();
  noteId = records.addRecord('notes', { caseId, text: 'ملاحظة' });
});

function listItems() {
  return completeScan(scanTrash(records, { query: '', limit: 10, now })).items;
}

it('lists a deleted record without the children that it hides', () => {
  records.updateRecord('cases', caseId, { deletedAt: now });
  expect(listItems().map(({ key }) => key.id)).toEqual([caseId]);
});

it('stops listing a record after 30 days, also offline', () => {
  records.updateRecord('cases', caseId, { deletedAt: now - 30 * DAY_MS });
  expect(listItems()).toEqual([]);
});

it('expires a child with a parent that was deleted earlier', () => {
  records.updateRecord('cases', caseId, { deletedAt: now - 29 * DAY_MS });
  records.updateRecord('notes', noteId, { deletedAt: now });
  expect(listItems()[0]).toMatchObject({ key: { id: noteId }, expiresAt: now + DAY_MS });
});

it('restores the deleted ancestors of a record with it', () => {
  records.updateRecord('notes', noteId, { deletedAt: now });
  records.updateRecord('clients', records.clientId, { deletedAt: now });
  expect(planRestoration(records, { resource: 'notes', id: noteId })).toEqual([
    { resource: 'clients', id: records.clientId, fields: { deletedAt: null } },
    { resource: 'notes', id: noteId, fields: { deletedAt: null } },
  ]);
});
