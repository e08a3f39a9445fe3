import { DEADLINE_RULE_IDS, fromCairoTime, parseNewFields, resolveDeadline } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createMember, LitigationRecords } from '../../../tests/support/litigationRecords';
import { summarizeDay } from './calendarItems';

const DEADLINE = { ruleId: DEADLINE_RULE_IDS[0], triggerDate: '2027-01-10' };
const DATE = resolveDeadline(parseNewFields('deadlines', { ...DEADLINE, caseId: randomUUID() }), []).dueDate;
const dateTime = fromCairoTime(DATE, '09:00');
const lawyer = createMember('lawyer');
const filter = { members: [createMember('owner'), lawyer], uid: null };

let records;
let caseId;
let initialSummary;

beforeEach(() => {
  records = new LitigationRecords();
  caseId = records.addCase();
  records.addRecord('hearings', { caseId, dateTime });
  initialSummary = summarizeDay(records, DATE, filter);
});

it.each([
  ['hearings', () => ({ caseId, dateTime })],
  ['appointments', () => ({ title: 'مقابلة', dateTime })],
  ['tasks', () => ({ title: 'إعلان', dueDate: DATE })],
  ['deadlines', () => ({ ...DEADLINE, caseId })],
])('summarizeDay counts a new record of %s', (resource, createFields) => {
  records.addRecord(resource, createFields());
  expect(summarizeDay(records, DATE, filter)[0]).toBe(2);
});

it('summarizeDay names the new lawyer of a reassigned case', () => {
  records.updateRecord('cases', caseId, { assignedUids: [lawyer.uid] });
  expect(summarizeDay(records, DATE, filter)).toEqual([1, lawyer.uid]);
});

it('summarizeDay applies a new filter', () => {
  expect(summarizeDay(records, DATE, { ...filter, uid: lawyer.uid })).toEqual([0]);
});

it('summarizeDay reuses its summary after an adjournment to another day', () => {
  records.addRecord('hearings', { caseId, dateTime: fromCairoTime('2028-01-10', '09:00') });
  records.updateRecord('cases', caseId, { status: 'adjourned' });
  expect(summarizeDay(records, DATE, filter)).toBe(initialSummary);
});
