import { caseSchema, clientSchema } from '@dosseh/domain';
import { describe, expect, it } from 'vitest';
import { RecordCache } from '../../services/records/recordCache';
import { completeScan } from '../../utils/scan';
import { createCaseListSelector, NO_CASE_FILTER } from './caseList';
import { searchClients } from './clientSelectors';

const scanMatchingCases = createCaseListSelector();
const listMatchingCases = (records, filter) => completeScan(scanMatchingCases(records, filter));
const records = new RecordCache();

function addRecord(resource, id, fields) {
  records.setRecord(resource, id, { ...fields, id, createdAt: 0, createdBy: '', deletedAt: null });
}

const caseDefaults = caseSchema.omit({ clientId: true }).parse({ court: 'حلوان', level: 'primary' });
addRecord(
  'clients',
  'ahmed',
  clientSchema.parse({ name: 'أحمد عبد الله', mobile: '01000000123', nationalId: '28503140101234' }),
);
addRecord('clients', 'hoda', clientSchema.parse({ name: 'هدى سمير' }));
addRecord('cases', 'other', { ...caseDefaults, clientId: 'hoda' });
addRecord('cases', 'target', {
  ...caseDefaults,
  clientId: 'ahmed',
  court: 'المعادي',
  caseNumber: '1245',
  caseYear: 2026,
  status: 'adjourned',
  assignedUids: ['mona'],
});
addRecord('litigants', 'opponent', { caseId: 'target', name: 'شركة الأفق' });

describe('searchClients', () => {
  it.each(['احمد عبدالله', '٠١٠٠٠', '+20 100 000 0123', '2850314'])('finds a client by %s', (query) => {
    expect(searchClients(records.listRecords('clients'), query)).toMatchObject([{ id: 'ahmed' }]);
  });
});

describe('listMatchingCases', () => {
  it.each([
    { status: 'adjourned' },
    { court: 'المعادي' },
    { assignedUid: 'mona' },
    { query: '١٢٤٥/٢٠٢٦' },
    { query: 'احمد' },
    { query: 'الافق' },
  ])('filters by %j', (filter) => {
    expect(listMatchingCases(records, { ...NO_CASE_FILTER, ...filter })).toMatchObject([{ id: 'target' }]);
  });
});
