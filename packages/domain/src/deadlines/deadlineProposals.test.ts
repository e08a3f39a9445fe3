import { describe, expect, it } from 'vitest';
import { findCourt } from '../cases';
import { proposeDeadlines } from './deadlineProposals';

const PRIMARY = 'محكمة حلوان الابتدائية';
const PARTIAL = 'محكمة الدقي الجزئية';
const APPEAL = 'محكمة استئناف القاهرة';
const FAMILY = 'محكمة أسرة المعادي';
const ECONOMIC = 'محكمة القاهرة الاقتصادية';

function getProposals(court, classification, result = 'حكم', decision = 'judgment') {
  const { level, kind: courtKind } = findCourt(court);
  return proposeDeadlines({ court, level, courtKind, classification }, { decision, result });
}

describe('a judgment', () => {
  it.each([
    [PRIMARY, 'مدني كلي', ['civil_appeal']],
    [PRIMARY, '', ['civil_appeal']],
    [PRIMARY, 'مدنى مستانف', []],
    [PARTIAL, 'مستعجل', ['urgent_appeal']],
    [PARTIAL, 'تنفيذ', ['urgent_appeal']],
    ['محكمة القاهرة للأمور المستعجلة', '', ['urgent_appeal']],
    ['محكمة حلوان العمالية', 'عمال', ['civil_appeal']],
    [APPEAL, 'تجاري', ['civil_cassation']],
    [PARTIAL, 'جنحة', ['misdemeanor_appeal']],
    [PRIMARY, 'جنح مستأنف', ['criminal_cassation']],
    [APPEAL, 'جنايات', ['felony_appeal']],
    [APPEAL, 'جنايات مستأنفة', ['criminal_cassation']],
    [FAMILY, 'أسرة', ['family_appeal']],
    [ECONOMIC, 'اقتصادي', ['economic_appeal']],
    [ECONOMIC, 'مستعجل', ['urgent_appeal']],
    [ECONOMIC, 'جنح', ['misdemeanor_appeal']],
    ['المحكمة الإدارية', '', ['admin_appeal']],
    ['محكمة القضاء الإداري', 'قضاء إداري', ['supreme_admin_appeal']],
  ])('of %s in «%s» recommends %j', (court, classification, expected) => {
    expect(getProposals(court, classification).recommended).toEqual(expected);
  });

  it('by default in a misdemeanor also recommends an objection', () => {
    expect(getProposals(PARTIAL, 'جنح', 'حكم غيابى بالحبس').recommended).toEqual([
      'misdemeanor_objection',
      'misdemeanor_appeal',
    ]);
  });

  it.each([
    ['محكمة النقض', 'مدني', 'حكم', 'finalCourt'],
    ['المحكمة الإدارية العليا', '', 'حكم', 'finalCourt'],
    ['المحكمة الدستورية العليا', '', 'حكم', 'finalCourt'],
    [APPEAL, 'أسرة', 'حكم', 'familyAppeal'],
    [FAMILY, 'خلع', 'حكم', 'khul'],
    [FAMILY, 'أسرة', 'حكم بالتطليق خلعًا', 'khul'],
    [ECONOMIC, 'اقتصادي مستأنف', 'حكم', 'economicAppeal'],
    ['هيئة تحكيم', '', 'حكم', 'unknownCourt'],
  ])('of %s in «%s» reading «%s» proposes nothing: %s', (court, classification, result, exclusion) => {
    expect(getProposals(court, classification, result)).toEqual({ recommended: [], optional: [], exclusion });
  });

  it('that refuses a khul can be appealed', () => {
    expect(getProposals(FAMILY, 'خلع', 'حكم برفض الدعوى').recommended).toEqual(['family_appeal']);
  });
});

it.each([
  ['strike_out', ['strike_out_renewal']],
  ['penal_stay', ['penal_stay_resumption']],
  ['agreed_stay', ['agreed_stay_resumption']],
  ['suspensive_stay', ['proceedings_lapse']],
  ['interruption', ['proceedings_lapse']],
  ['adjournment', []],
  ['reserved_for_judgment', []],
])('the decision %s recommends %j', (decision, expected) => {
  expect(getProposals(PRIMARY, 'مدني كلي', '', decision).recommended).toEqual(expected);
});
