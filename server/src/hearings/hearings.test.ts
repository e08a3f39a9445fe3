import { DAY_MS, fromCairoTime } from '@dosseh/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../../tests/support/testServer';

const DATE_TIME = fromCairoTime('2027-01-14', '09:00');
const NEXT_DATE = DATE_TIME + 28 * DAY_MS;

const server = await startTestServer();
let owner;
let hearing;

beforeEach(async () => {
  owner = await server.createOwner();
  hearing = await owner.createRecord('hearings', {
    caseId: (await owner.createCase()).id,
    dateTime: DATE_TIME,
  });
});
afterAll(server.close);

const listDateTimes = async () =>
  (await owner.listRecords('hearings')).map(({ dateTime }) => dateTime).sort();

describe('a result entered through the REST route', () => {
  it('creates the following hearing and adjourns the case', async () => {
    await owner.patchRecord('hearings', hearing.id, { result: 'تأجيل', nextDate: NEXT_DATE });
    expect(await listDateTimes()).toEqual([DATE_TIME, NEXT_DATE]);
    expect((await owner.getRecord('cases', hearing.caseId)).body.status).toBe('adjourned');
  });

  it('has no effect when its next date loses the merge', async () => {
    await owner.patchRecord('hearings', hearing.id, { nextDate: NEXT_DATE });
    await owner.patchRecord('hearings', hearing.id, { nextDate: NEXT_DATE + DAY_MS }, 1000);
    expect(await listDateTimes()).toEqual([DATE_TIME, NEXT_DATE]);
  });

  it('stores nothing when the next date precedes the hearing', async () => {
    const { status } = await owner.patchRecord('hearings', hearing.id, {
      result: 'تأجيل',
      nextDate: DATE_TIME - DAY_MS,
    });
    expect([status, (await owner.getRecord('hearings', hearing.id)).body.result]).toEqual([422, '']);
  });
});
