import { beforeEach, expect, it } from 'vitest';
import { LitigationRecords } from '../../../tests/support/litigationRecords';
import { completeScan } from '../../utils/scan';
import { listPermittedKinds, SEARCH_KINDS, searchOffice } from './officeSearch';

let records;
let caseId;

beforeEach(() => {
  records = new LitigationRecords();
  caseId = records.addCase({ caseNumber: '1245', caseYear: 2026 });
});

function startSearch(query, request = {}) {
  return searchOffice(records, { query, kinds: SEARCH_KINDS, limit: 3, pendingDocuments: [], ...request });
}

function findIds(query, request = {}) {
  const { groups } = completeScan(startSearch(query, request));
  return Object.fromEntries(groups.map(({ kind, ids }) => [kind, ids]));
}

it('groups the matches of every kind', () => {
  const { clientId } = records;
  const file = { mime: 'application/pdf', byteCount: 1, storagePath: 'a' };
  const expectedIds = {
    clients: [records.addRecord('clients', { name: 'شركة الأمل' })],
    cases: [records.addCase({ court: 'محكمة الأمل' })],
    litigants: [records.addRecord('litigants', { caseId, name: 'مصنع الامل', capacity: 'defendant' })],
    matters: [records.addRecord('matters', { clientId, title: 'تأسيس الأمل' })],
    documents: [records.addRecord('documents', { clientId, title: 'عقد الأمل', ...file })],
    notes: [records.addRecord('notes', { caseId, text: 'مدير الأمل' })],
    hearings: [records.addRecord('hearings', { caseId, dateTime: 1, result: 'تأجيل لإعلان الأمل' })],
  };
  expect(findIds('الامل')).toEqual(expectedIds);
});

it.each(['٠١٠٩٩٩٠٠١٠١', '+20 109 990 0101', '0109990'])('finds a client by the mobile number %s', (query) => {
  const id = records.addRecord('clients', { name: 'هدى', mobile: '01099900101' });
  expect(findIds(query)).toEqual({ clients: [id] });
});

it("finds a case by its number together with its client's name", () => {
  expect(findIds('احمد ١٢٤٥/٢٠٢٦')).toEqual({ cases: [caseId] });
});

it('ranks an exact case number first', () => {
  const exactId = records.addCase({ caseNumber: '24' });
  expect(findIds('24').cases).toEqual([exactId, caseId]);
});

it('leaves out the children of a deleted record', () => {
  records.addRecord('notes', { caseId, text: 'سري' });
  records.updateRecord('cases', caseId, { deletedAt: 1 });
  expect(findIds('سري')).toEqual({});
});

it('finds a document that has not been uploaded yet', () => {
  const pendingDocuments = [{ id: 'pending', title: 'محضر الجلسة', createdAt: 1 }];
  expect(findIds('محضر', { pendingDocuments })).toEqual({ documents: ['pending'] });
});

it('searches no notes without the permission', () => {
  expect(listPermittedKinds({ role: 'lawyer', canSeeNotes: false })).not.toContain('notes');
});

it('pauses within a large group, and reports it only with its latest items and its full count', () => {
  const ids = Array.from({ length: 1000 }, (_, dateTime) =>
    records.addRecord('hearings', { caseId, dateTime, result: 'تأجيل' }),
  );
  const steps = [...startSearch('تاجيل')];
  expect(steps[0]).toBeUndefined();
  expect(steps.find(Boolean).groups).toEqual([
    { kind: 'hearings', ids: ids.slice(-3).reverse(), totalCount: 1000 },
  ]);
});
