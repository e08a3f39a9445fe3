import { fromCairoTime, getFollowingHearingId, parseNewFields } from '@dosseh/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, LitigationRecords } from '../../../tests/support/litigationRecords';
import { canRestoreValue, planValueRestoration } from './valueRestoration';

const [FIRST_DATE, SECOND_DATE, THIRD_DATE] = ['2027-01-10', '2027-02-07', '2027-03-07'].map((date) =>
  fromCairoTime(date, '09:00'),
);
const NO_RESULT = { decision: null, result: '', nextDate: null };
const ADJOURNMENT = { decision: 'adjournment', result: 'تأجيل للاطلاع', nextDate: SECOND_DATE };
const JUDGMENT = { decision: 'judgment', result: 'حكم حضوري', nextDate: null };
let records;
let caseId;
let hearingId;

beforeEach(() => {
  records = new LitigationRecords();
  caseId = records.addCase({ classification: 'مدني كلي' });
  hearingId = records.addRecord('hearings', { caseId, dateTime: FIRST_DATE });
});

function restoreValue(field, values, key = { resource: 'hearings', id: hearingId }) {
  for (const { resource, id, fields } of planValueRestoration(records, { ...key, field, values }, 1)) {
    const record = records.getStoredRecord(resource, id) ?? { ...parseNewFields(resource, fields), id };
    records.setRecord(resource, id, { ...record, ...fields });
  }
}

function getEffects() {
  return {
    status: records.getRecord('cases', caseId).status,
    followingDate: records.getRecord('hearings', getFollowingHearingId(hearingId))?.dateTime,
    ruleIds: records.listChildren('deadlines', 'caseId', caseId).map(({ ruleId }) => ruleId),
  };
}

describe("restoring a hearing's", () => {
  it('adjournment over a judgment brings back the following hearing and drops the deadline', () => {
    restoreValue('result', JUDGMENT);
    restoreValue('result', ADJOURNMENT);
    expect(getEffects()).toEqual({ status: 'adjourned', followingDate: SECOND_DATE, ruleIds: [] });
  });

  it('judgment over an adjournment drops the following hearing and starts the deadline', () => {
    restoreValue('result', ADJOURNMENT);
    restoreValue('result', { ...JUDGMENT, nextDate: SECOND_DATE });
    expect(getEffects()).toEqual({ status: 'decided', followingDate: undefined, ruleIds: ['civil_appeal'] });
  });

  it('empty result reopens the case', () => {
    restoreValue('result', ADJOURNMENT);
    restoreValue('result', NO_RESULT);
    expect(getEffects()).toEqual({ status: 'open', followingDate: undefined, ruleIds: [] });
  });

  it('earlier wording keeps a next date that was corrected since', () => {
    restoreValue('result', { ...ADJOURNMENT, result: 'تأجيل للمذكرات', nextDate: THIRD_DATE });
    restoreValue('result', ADJOURNMENT);
    expect(records.getRecord('hearings', hearingId)).toMatchObject({ ...ADJOURNMENT, nextDate: THIRD_DATE });
  });

  it('next date moves the following hearing and keeps the wording', () => {
    restoreValue('result', { ...ADJOURNMENT, result: 'تأجيل للمذكرات', nextDate: THIRD_DATE });
    restoreValue('nextDate', ADJOURNMENT);
    expect(getEffects().followingDate).toBe(SECOND_DATE);
    expect(records.getRecord('hearings', hearingId).result).toBe('تأجيل للمذكرات');
  });

  it('next date over a judgment also restores the result that set it', () => {
    restoreValue('result', JUDGMENT);
    restoreValue('nextDate', ADJOURNMENT);
    expect(records.getRecord('hearings', hearingId)).toMatchObject(ADJOURNMENT);
  });

  it('date moves the deadline that runs from it', () => {
    restoreValue('result', JUDGMENT);
    restoreValue('dateTime', { dateTime: SECOND_DATE });
    expect(records.listRecords('deadlines')).toMatchObject([{ triggerDate: '2027-02-07' }]);
  });

  it('date is refused when it is after the next date', () => {
    restoreValue('result', ADJOURNMENT);
    expect(() => restoreValue('dateTime', { dateTime: THIRD_DATE })).toThrow('422');
  });
});

it("refuses a deadline's last day that is before its first", () => {
  const id = records.addRecord('deadlines', { caseId, ruleId: 'civil_appeal', triggerDate: '2027-01-10' });
  expect(() =>
    restoreValue('overrideDate', { overrideDate: '2027-01-01' }, { resource: 'deadlines', id }),
  ).toThrow('422');
});

describe('a value of a case', () => {
  const owner = createMember('owner');
  const lawyer = { ...createMember('lawyer'), canSeeFees: false };
  const formerLawyer = { ...createMember('lawyer'), status: 'removed' };

  function canRestore(member, field, value) {
    const earlierValue = { resource: 'cases', id: caseId, field, values: { [field]: value } };
    return canRestoreValue(records, member, [owner, lawyer, formerLawyer], earlierValue);
  }

  it('can be restored only when it is not the current one', () => {
    expect(['open', 'closed'].map((status) => canRestore(lawyer, 'status', status))).toEqual([false, true]);
  });

  it('reassigns it only for the owner', () => {
    expect([owner, lawyer].map((member) => canRestore(member, 'assignedUids', [lawyer.uid]))).toEqual([
      true,
      false,
    ]);
  });

  it('never assigns it to a removed member', () => {
    expect(canRestore(owner, 'assignedUids', [formerLawyer.uid])).toBe(false);
  });

  it('shares the fees only with the fee permission', () => {
    expect([owner, lawyer].map((member) => canRestore(member, 'feesShared', true))).toEqual([true, false]);
  });

  it('never moves it to a deleted client', () => {
    const clientId = records.addRecord('clients', { name: 'هدى' });
    records.updateRecord('clients', clientId, { deletedAt: 1 });
    expect(canRestore(owner, 'clientId', clientId)).toBe(false);
  });
});
