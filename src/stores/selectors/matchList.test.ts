import { beforeEach, describe, expect, it, vi } from 'vitest';
import { LitigationRecords } from '../../../tests/support/litigationRecords';
import { completeScan } from '../../utils/scan';
import { createCaseListSelector, NO_CASE_FILTER } from './caseList';
import { listUsedCourts } from './courtSelectors';
import { scanMatchingMatters } from './matterSelectors';

const scanMatchingCases = createCaseListSelector();
const listMatchingCases = (records, filter) => completeScan(scanMatchingCases(records, filter));
let records;

beforeEach(() => {
  records = new LitigationRecords();
});

describe('the case list', () => {
  const listCaseIds = (filter) =>
    listMatchingCases(records, { ...NO_CASE_FILTER, ...filter }).map(({ id }) => id);

  it('moves a case to the end while it is closed', () => {
    records.addCase();
    records.addCase();
    const [firstId, secondId] = listCaseIds({});

    records.updateRecord('cases', firstId, { status: 'closed' });
    expect(listCaseIds({})).toEqual([secondId, firstId]);

    records.updateRecord('cases', firstId, { status: 'open' });
    expect(listCaseIds({})).toEqual([firstId, secondId]);
  });

  it.each([
    ['its status', { status: 'closed' }, (id) => records.updateRecord('cases', id, { status: 'closed' })],
    ['its number', { query: '٧٧' }, (id) => records.updateRecord('cases', id, { caseNumber: '77' })],
    [
      'its client',
      { query: 'هدى' },
      () => records.updateRecord('clients', records.clientId, { name: 'هدى' }),
    ],
    [
      'a litigant',
      { query: 'هدى' },
      (caseId) => records.addRecord('litigants', { caseId, name: 'هدى', capacity: 'defendant' }),
    ],
  ])('adds a case that matches after a change to %s', (_subject, filter, applyChange) => {
    const caseId = records.addCase();
    expect(listCaseIds(filter)).toEqual([]);

    applyChange(caseId);

    expect(listCaseIds(filter)).toEqual([caseId]);
  });

  it.each([
    ['no longer matches', (id) => records.updateRecord('cases', id, { status: 'closed' })],
    ['is deleted', (id) => records.updateRecord('cases', id, { deletedAt: 1 })],
    ['is removed from the device', (id) => records.setRecord('cases', id, undefined)],
  ])('drops only the case that %s', (_event, applyChange) => {
    const [droppedId, keptId] = [records.addCase(), records.addCase()];
    listCaseIds({ status: 'open' });

    applyChange(droppedId);

    expect(listCaseIds({ status: 'open' })).toEqual([keptId]);
  });

  it('moves a case whose creation time changes twice between reads', () => {
    records.addCase();
    records.addCase();
    const [firstId, secondId] = listCaseIds();

    records.updateRecord('cases', secondId, { createdAt: 1 });
    records.updateRecord('cases', secondId, { createdAt: 2 });

    expect(listCaseIds()).toEqual([secondId, firstId]);
  });

  it('returns the same array after an edit that keeps the case in place', () => {
    const caseId = records.addCase();
    const cases = listMatchingCases(records, NO_CASE_FILTER);

    records.updateRecord('cases', caseId, { status: 'adjourned' });

    expect(listMatchingCases(records, NO_CASE_FILTER)).toBe(cases);
  });

  it('tests only the edited case against the filter', () => {
    const [caseId] = Array.from({ length: 10 }, () => records.addCase());
    const isIncluded = vi.fn(() => true);
    listCaseIds({ isIncluded });
    isIncluded.mockClear();

    records.updateRecord('cases', caseId, { status: 'adjourned' });
    listCaseIds({ isIncluded });

    expect(isIncluded).toHaveBeenCalledTimes(1);
  });
});

describe('a case list that takes many steps', () => {
  const addClosedCases = () => Array.from({ length: 300 }, () => records.addCase({ status: 'closed' }));

  it('gives the matching unclosed cases as its partial result', () => {
    addClosedCases();
    records.addCase({ court: 'المعادي' });
    const caseId = records.addCase();

    const steps = [...scanMatchingCases(records, { ...NO_CASE_FILTER, query: 'حلوان' })];

    expect(steps.filter(Boolean)).toMatchObject([[{ id: caseId }]]);
  });

  it('is right after scans that were abandoned at each step for a change', () => {
    const caseIds = addClosedCases();
    const filter = { ...NO_CASE_FILTER, status: 'closed' };
    for (let stepCount = 1; stepCount <= 10; stepCount += 1) {
      const scan = scanMatchingCases(records, filter);
      for (let index = 0; index < stepCount; index += 1) scan.next();
      records.updateRecord('cases', caseIds.pop(), { status: 'open' });
    }

    expect(listMatchingCases(records, filter).map(({ id }) => id)).toEqual(caseIds.sort());
  });

  it('pauses while it takes in a large pull', () => {
    listMatchingCases(records, NO_CASE_FILTER);
    addClosedCases();

    expect(scanMatchingCases(records, NO_CASE_FILTER).next().done).toBe(false);
  });
});

describe('the court list', () => {
  it('drops a court when its last case moves to another', () => {
    const caseId = records.addCase({ court: 'حلوان' });
    listUsedCourts(records);

    records.updateRecord('cases', caseId, { court: 'المعادي' });

    expect(listUsedCourts(records)).toEqual(['المعادي']);
  });

  it('starts with the court of the newest case', () => {
    records.addCase({ court: 'حلوان' });
    records.updateRecord('cases', records.addCase({ court: 'المعادي' }), { createdAt: 1 });

    expect(listUsedCourts(records)).toEqual(['المعادي', 'حلوان']);
  });
});

describe('the matter list', () => {
  const listMatterIds = (filter) =>
    completeScan(
      scanMatchingMatters(records, { query: '', status: null, today: '2027-01-14', ...filter }),
    ).map(({ id }) => id);

  it.each([
    [
      'a step',
      { status: 'completed' },
      (matterId) => records.addRecord('steps', { matterId, title: 'القيد', done: true }),
    ],
    [
      'its client',
      { query: 'هدى' },
      () => records.updateRecord('clients', records.clientId, { name: 'هدى' }),
    ],
  ])('adds a matter that matches after a change to %s', (_subject, filter, applyChange) => {
    const matterId = records.addRecord('matters', { clientId: records.clientId, title: 'تأسيس شركة' });
    expect(listMatterIds(filter)).toEqual([]);

    applyChange(matterId);

    expect(listMatterIds(filter)).toEqual([matterId]);
  });
});
