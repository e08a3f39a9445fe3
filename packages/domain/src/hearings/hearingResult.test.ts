import { describe, expect, it } from 'vitest';
import { DAY_MS, fromCairoTime } from '../time';
import { getFollowingHearingId, planResultEffects } from './hearingResult';

const NOW = fromCairoTime('2027-01-14', '09:00');
const NEXT_DATE = NOW + 28 * DAY_MS;
const hearing = {
  id: 'h1',
  caseId: 'c1',
  dateTime: NOW,
  decision: null,
  result: '',
  nextDate: null,
  reminderMinutes: 60,
};
const adjourned = { ...hearing, decision: 'adjournment', result: 'تأجيل', nextDate: NEXT_DATE };
const following = { ...hearing, id: getFollowingHearingId('h1'), dateTime: NEXT_DATE };

function planEffects(previous, fields, otherHearings = []) {
  const caseHearings = [previous, ...otherHearings];
  const edits = planResultEffects({ previous, current: { ...previous, ...fields }, caseHearings, now: NOW });
  return Object.fromEntries(edits.map((edit) => [edit.resource, edit.fields]));
}

describe('the following hearing', () => {
  it('is created at the next date with the same reminder', () => {
    expect(planEffects(hearing, adjourned).hearings).toMatchObject({
      dateTime: NEXT_DATE,
      reminderMinutes: 60,
    });
  });

  it('moves when the next date is corrected', () => {
    const nextDate = NEXT_DATE + DAY_MS;
    expect(planEffects(adjourned, { nextDate }, [following]).hearings.dateTime).toBe(nextDate);
  });

  it('is deleted when the next date is cleared', () => {
    expect(planEffects(adjourned, { nextDate: null }, [following]).hearings).toEqual({ deletedAt: NOW });
  });

  it('stays once it has a result', () => {
    const effects = planEffects(adjourned, { nextDate: null }, [{ ...following, result: 'شطب' }]);
    expect(effects.hearings).toBeUndefined();
  });

  it('is not created when the case already has a hearing that day', () => {
    expect(planEffects(hearing, adjourned, [{ ...following, id: 'h2' }]).hearings).toBeUndefined();
  });

  it('cannot precede the hearing', () => {
    expect(() => planEffects(hearing, { nextDate: NOW - DAY_MS })).toThrow('validation_failed');
  });
});

describe('the case status', () => {
  it.each([
    [{ result: 'للمستندات', nextDate: NEXT_DATE }, 'adjourned'],
    [{ decision: 'reserved_for_judgment', nextDate: NEXT_DATE }, 'reserved_for_judgment'],
    [{ result: 'حجز للحكم مع مذكرات', nextDate: NEXT_DATE }, 'reserved_for_judgment'],
    [{ decision: 'judgment', result: 'رفض الدعوى' }, 'decided'],
    [{ result: 'حكم تمهيدي بندب خبير', nextDate: NEXT_DATE }, 'adjourned'],
  ])('follows the result %j', (fields, status) => {
    expect(planEffects(hearing, fields).cases).toEqual({ status });
  });

  it('stays when a later hearing has a result', () => {
    const effects = planEffects(adjourned, { decision: 'reserved_for_judgment' }, [
      { ...following, result: 'حكم' },
    ]);
    expect(effects.cases).toBeUndefined();
  });

  it('stays when only the wording changes', () => {
    expect(planEffects(adjourned, { result: 'تأجيل للاطلاع' }, [following])).toEqual({});
  });

  it('reopens when a mistaken judgment is withdrawn', () => {
    const decided = { ...hearing, decision: 'judgment', result: 'حكم' };
    expect(planEffects(decided, { decision: null, result: '' }).cases).toEqual({ status: 'open' });
  });
});
