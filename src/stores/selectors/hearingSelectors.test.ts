import { fromCairoTime, HOUR_MS, toCairoDate } from '@dosseh/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { RecordCache } from '../../services/records/recordCache';
import { listHearingsInDays } from './hearingSelectors';

// Summer time starts between these two days.
const DATES = ['2027-04-29', '2027-04-30'];
const START_TIME = fromCairoTime(DATES[0], '00:00');

const hearingArbitrary = fc.record({
  id: fc.constantFrom('a', 'b', 'c', 'd'),
  dateTime: fc.constantFrom(-1, 0, 9, 23, 24, 46, 47).map((hourCount) => START_TIME + hourCount * HOUR_MS),
  result: fc.constantFrom('', 'تأجيل'),
  deletedAt: fc.constantFrom(null, null, 1),
});

test('listHearingsInDays equals a filter and a sort after any sequence of changes', () => {
  const property = fc.property(fc.array(hearingArbitrary, { minLength: 10 }), (versions) => {
    const records = new RecordCache();
    for (const hearing of versions) {
      records.setRecord('hearings', hearing.id, hearing);
      const expectedHearings = records
        .listRecords('hearings')
        .filter(({ dateTime }) => DATES.includes(toCairoDate(dateTime)))
        .sort((first, second) => first.dateTime - second.dateTime || first.id.localeCompare(second.id));
      expect(listHearingsInDays(records, DATES[0], DATES.length)).toEqual(expectedHearings);
    }
  });
  fc.assert(property, { seed: 1 });
});
