import { fromCairoTime } from '@dosseh/domain';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { LitigationRecords } from '../../../tests/support/litigationRecords';
import { completeScan } from '../../utils/scan';
import { scanAttentionSources, listAttentionItems } from './attentionSelectors';
import { listOpenDeadlinesOnDate } from './deadlineSelectors';

const TODAY = '2027-01-14';
let records;
let caseId;

beforeEach(() => {
  records = new LitigationRecords();
  caseId = records.addCase();
});

const listItems = (today = TODAY) =>
  listAttentionItems(completeScan(scanAttentionSources(records, today)), today);
const listKinds = (today?) => listItems(today).map(({ kind }) => kind);
const addHearing = (date) =>
  records.addRecord('hearings', { caseId, dateTime: fromCairoTime(date, '09:00') });
const addDeadline = (ruleId, triggerDate = '2027-01-10') =>
  records.addRecord('deadlines', { caseId, ruleId, triggerDate });

describe('a hearing without a result', () => {
  it('is listed from the day after it', () => {
    addHearing(TODAY);
    expect(listKinds()).toEqual([]);
    expect(listKinds('2027-01-15')).toEqual(['unrecordedHearing']);
  });

  it('leaves an unscheduled case when its result has no next date', () => {
    const id = addHearing('2027-01-10');
    expect(listKinds()).toEqual(['unrecordedHearing']);
    records.updateRecord('hearings', id, { result: 'شطب' });
    expect(listKinds()).toEqual(['unscheduledCase']);
  });

  it.each([{ status: 'closed' }, { deletedAt: 1 }])('is dropped when its case gets %o', (fields) => {
    addHearing('2027-01-10');
    listKinds();
    records.updateRecord('cases', caseId, fields);
    expect(listKinds()).toEqual([]);
  });
});

describe('a deadline', () => {
  it('schedules its case until it is done', () => {
    const id = addDeadline('strike_out_renewal');
    expect(listKinds()).toEqual(['laterDeadline']);
    records.updateRecord('deadlines', id, { done: true });
    expect(listKinds()).toEqual(['unscheduledCase']);
  });

  it.each([
    ['civil_appeal', '2027-02-11', 'laterDeadline'],
    ['civil_appeal', '2027-02-12', 'nearDeadline'],
    ['civil_appeal', '2027-06-01', 'nearDeadline'],
    ['strike_out_renewal', '2027-02-18', 'nearDeadline'],
  ])('of %s on %s is a %s', (ruleId, today, expected) => {
    addDeadline(ruleId);
    expect(listKinds(today)).toEqual([expected]);
  });

  it('that can still be met comes before one that has passed', () => {
    const passedId = addDeadline('misdemeanor_appeal', '2026-12-01');
    const runningId = addDeadline('misdemeanor_appeal');
    expect(listItems().map(({ id }) => id)).toEqual([runningId, passedId]);
  });

  it('moves when a holiday is confirmed on its last day', () => {
    addDeadline('civil_appeal');
    expect(listOpenDeadlinesOnDate(records, '2027-02-20')).toHaveLength(1);
    records.addRecord('holidays', { name: 'عطلة', date: '2027-02-20', dayCount: 2 });
    expect(listOpenDeadlinesOnDate(records, '2027-02-22')).toHaveLength(1);
  });
});

it('lists a bailiff paper from a week before its hearing until it is back', () => {
  addHearing('2027-01-21');
  const id = records.addRecord('tasks', {
    caseId,
    taskKind: 'bailiff_paper',
    title: 'إعلان',
    dueDate: '2027-01-20',
    hearingDate: '2027-01-21',
  });
  expect(listKinds('2027-01-13')).toEqual([]);
  expect(listKinds()).toEqual(['unreturnedPaper']);
  records.updateRecord('tasks', id, { returnDate: TODAY });
  expect(listKinds()).toEqual([]);
});

it('reads only the changed case after a save', () => {
  for (let index = 0; index < 50; index += 1) records.addCase();
  listKinds();
  const listChildren = vi.spyOn(records, 'listChildren');
  addHearing(TODAY);
  listKinds();
  expect(listChildren.mock.calls).toEqual([['hearings', 'caseId', caseId]]);
});
