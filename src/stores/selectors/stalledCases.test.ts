import { fromCairoTime } from '@dosseh/domain';
import { expect, it } from 'vitest';
import { LitigationRecords } from '../../../tests/support/litigationRecords';
import { completeScan } from '../../utils/scan';
import { scanStalledCases } from './stalledCases';

const TODAY = '2027-01-14';

it.each([
  ['closed', 'open', 1],
  ['open', 'closed', 0],
])('a case that changes from %s to %s has %i unrecorded hearings', (status, nextStatus, expectedCount) => {
  const records = new LitigationRecords();
  const caseId = records.addCase({ status });
  records.addRecord('hearings', { caseId, dateTime: fromCairoTime('2027-01-10', '09:00') });
  completeScan(scanStalledCases(records, TODAY));

  records.updateRecord('cases', caseId, { status: nextStatus });

  expect(completeScan(scanStalledCases(records, TODAY)).unrecordedHearings).toHaveLength(expectedCount);
});
