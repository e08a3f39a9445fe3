import { fromCairoTime } from '@dosseh/domain';
import { expect, it } from 'vitest';
import { LitigationRecords } from '../../../tests/support/litigationRecords';
import { createFormatter } from '../../i18n/formatter';
import { getPlaceholderValues } from './placeholderValues';

const OWNER = { uid: 'owner', name: 'منى الشريف', role: 'owner', status: 'active' };
const SECRETARY = { uid: 'secretary', name: 'نور علي', role: 'secretary', status: 'active' };
const records = new LitigationRecords();

function addCase(fields = {}) {
  const clientId = records.addRecord('clients', { name: 'هدى سمير' });
  return {
    clientId,
    caseId: records.addRecord('cases', { clientId, court: 'محكمة حلوان', level: 'primary', ...fields }),
  };
}

function getValues(subject, member = OWNER) {
  const office = { id: 'office', name: 'مكتب الميزان', members: [OWNER, SECRETARY] };
  return getPlaceholderValues(
    { records, formatter: createFormatter('western'), office, member, today: '2027-01-14' },
    subject,
  );
}

it('takes the hearings on both sides of today', () => {
  const subject = addCase();
  records.addRecord('hearings', {
    ...subject,
    dateTime: fromCairoTime('2026-12-10', '09:00'),
    result: 'للمذكرات',
  });
  records.addRecord('hearings', { ...subject, dateTime: fromCairoTime('2027-02-11', '09:00') });
  expect(getValues(subject)).toMatchObject({
    lastHearingDate: 'الخميس 10 ديسمبر 2026',
    lastHearingResult: 'للمذكرات',
    nextHearingDate: 'الخميس 11 فبراير 2027',
  });
});

it('leaves the number of an unfiled case and an unset fee missing', () => {
  const { caseCitation, agreedFees, remainingFees } = getValues(addCase());
  expect([caseCitation, agreedFees, remainingFees].filter(Boolean)).toEqual([]);
});

it('states the fees in digits and in words', () => {
  const subject = addCase();
  records.setRecord('fees', subject.caseId, {
    id: subject.caseId,
    caseId: subject.caseId,
    agreed: 10_000,
    deletedAt: null,
  });
  records.addRecord('payments', { ...subject, date: '2027-01-01', amount: 2000 });
  expect(getValues(subject)).toMatchObject({
    agreedFeesInWords: 'فقط عشرة آلاف جنيه لا غير',
    remainingFees: expect.stringMatching(/^8,000/),
    lastPaymentAmount: expect.stringMatching(/^2,000/),
  });
});

it('names a lawyer and not the secretary who fills the form', () => {
  expect(getValues(addCase(), SECRETARY)).toMatchObject({
    lawyerName: OWNER.name,
    officeLawyerNames: OWNER.name,
  });
});

it('cites one of several powers of attorney only once it is linked to the case', () => {
  const subject = addCase();
  const powerId = records.addRecord('powers', { ...subject, powerNumber: '11', powerYear: 2025 });
  records.addRecord('powers', { ...subject, powerNumber: '22', powerYear: 2026 });
  expect(getValues(subject).powerCitation).toBeUndefined();
  records.addRecord('powerLinks', { ...subject, powerId });
  expect(getValues(subject).powerCitation).toBe('11 لسنة 2025');
});

it("cites the judged case from the appeal's own file", () => {
  const previousCaseId = addCase({ caseNumber: '1245', caseYear: 2026 }).caseId;
  const subject = addCase({ court: 'محكمة استئناف القاهرة', level: 'appeal' });
  records.addRecord('stageLinks', { ...subject, previousCaseId });
  expect(getValues(subject)).toMatchObject({
    firstInstanceCitation: '1245 لسنة 2026',
    firstInstanceCourt: 'محكمة حلوان',
    appealCourt: 'محكمة استئناف القاهرة',
  });
});
