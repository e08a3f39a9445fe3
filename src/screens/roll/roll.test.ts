import { fromCairoTime } from '@dosseh/domain';
import { beforeEach, expect, it } from 'vitest';
import { createMember, LitigationRecords } from '../../../tests/support/litigationRecords';
import { createFormatter } from '../../i18n/formatter';
import { buildRollPage } from './rollPage';
import { listRollRows } from './rollRows';

const DATE = '2027-01-14';
const formatter = createFormatter('western');
const members = ['owner', 'lawyer'].map(createMember);
let records;

beforeEach(() => {
  records = new LitigationRecords();
});

const listRows = (lawyerUid = null) => listRollRows(records, formatter, { date: DATE, lawyerUid, members });

function addCaseWithHearing(caseFields = {}, hearingFields = {}) {
  const caseId = records.addCase(caseFields);
  records.addRecord('hearings', { caseId, dateTime: fromCairoTime(DATE, '09:00'), ...hearingFields });
  return caseId;
}

it('groups by circuit in numeric order, and sorts each by roll number', () => {
  addCaseWithHearing({ circuit: '12' });
  addCaseWithHearing({ circuit: 'الدائرة ١٢' }, { rollNumber: 20 });
  addCaseWithHearing({ circuit: '3' }, { rollNumber: 90 });
  addCaseWithHearing({ circuit: '12' }, { rollNumber: 4 });
  expect(listRows().map(({ heading, cells }) => [heading, cells.rollNumber])).toEqual([
    ['محكمة حلوان الابتدائية، الدائرة 3', '90'],
    ['محكمة حلوان الابتدائية، الدائرة 12', '4'],
    [null, '20'],
    [null, ''],
  ]);
});

it("limits a lawyer's roll to their cases, and gives the owner the unassigned ones", () => {
  const unassignedId = addCaseWithHearing();
  const assignedId = addCaseWithHearing({ assignedUids: [members[1].uid] });
  expect(listRows(members[0].uid)).toMatchObject([{ caseId: unassignedId }]);
  expect(listRows(members[1].uid)).toMatchObject([{ caseId: assignedId }]);
});

it('cites a linked power of attorney until the case moves to another client', () => {
  const caseId = addCaseWithHearing();
  const powerId = records.addRecord('powers', {
    clientId: records.clientId,
    powerNumber: '٤٨٢١',
    powerYear: 2026,
  });
  records.addRecord('powerLinks', { caseId, powerId });
  expect(listRows()[0].powers).toBe('توكيل عام قضايا رقم 4821 لسنة 2026');
  records.updateRecord('cases', caseId, { clientId: records.addRecord('clients', { name: 'هدى' }) });
  expect(listRows()[0].powers).toBe('');
});

it('prints typed markup as text', () => {
  addCaseWithHearing({}, { requiredAction: '<b>مذكرة' });
  expect(buildRollPage(formatter, 'رول', listRows()).body.markup).toContain('&#60;b&#62;مذكرة');
});
