import { toCairoDate } from '@dosseh/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, LitigationRecords } from '../../../tests/support/litigationRecords';
import { createFormatter } from '../../i18n/formatter';
import { listDeadlineReminders, listTaskReminders } from './litigationReminders';

const members = ['owner', 'lawyer', 'lawyer', 'secretary'].map(createMember);
const [, lawyer, otherLawyer, secretary] = members;
let records;
let caseId;

beforeEach(() => {
  records = new LitigationRecords();
  caseId = records.addCase({ assignedUids: [lawyer.uid] });
});

const createContext = ({ uid }) => ({ records, uid, members, remindsOfAllHearings: false, now: 0 });
const listDates = (listReminders, member) =>
  listReminders(createContext(member)).map(({ fireAt }) => toCairoDate(fireAt));

describe('a deadline', () => {
  it.each([
    [{ ruleId: 'civil_appeal' }, ['2027-02-12', '2027-02-16', '2027-02-18']],
    [{ ruleId: 'strike_out_renewal' }, ['2027-02-18', '2027-03-04', '2027-03-08', '2027-03-10']],
    [{ ruleId: 'civil_appeal', overrideDate: '2027-02-10' }, ['2027-02-03', '2027-02-07', '2027-02-09']],
    [{ ruleId: 'civil_appeal', done: true }, []],
  ])('with %o reminds on %j', (fields, expected) => {
    records.addRecord('deadlines', { caseId, triggerDate: '2027-01-10', ...fields });
    expect(listDates(listDeadlineReminders, lawyer)).toEqual(expected);
  });
});

describe('a task', () => {
  const addTask = ({ uid }) =>
    records.addRecord('tasks', { caseId, title: 'إعلان وليد مرسي', dueDate: '2027-01-20', assigneeUid: uid });

  it('reminds its assignee alone, the day before and on the day', () => {
    addTask(secretary);
    expect(listDates(listTaskReminders, secretary)).toEqual(['2027-01-19', '2027-01-20']);
    expect(listDates(listTaskReminders, lawyer)).toEqual([]);
  });

  it("reminds the case's lawyer when its assignee has lost the case", () => {
    addTask(otherLawyer);
    expect(listDates(listTaskReminders, lawyer)).toHaveLength(2);
  });

  it('names no person in the notification', () => {
    addTask(lawyer);
    const content = listTaskReminders(createContext(lawyer))[0].getContent(createFormatter('arabic'));
    expect(content.body).toContain('حلوان');
    expect(JSON.stringify(content)).not.toMatch(/وليد|أحمد/);
  });
});
