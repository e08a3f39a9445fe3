import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../../tests/support/testServer';

const NO_CONFLICT = { matches: [], hasRestrictedMatch: false };
const server = await startTestServer();
let owner;
let courtCase;
let opponent;

beforeEach(async () => {
  owner = await server.createOwner();
  courtCase = await owner.createCase();
  opponent = await owner.createRecord('litigants', {
    caseId: courtCase.id,
    name: 'مصطفى أبو بكر',
    capacity: 'defendant',
  });
});
afterAll(server.close);

const postCheck = (caller, query = {}) =>
  caller.sendRequest('POST', '/conflicts/check', { name: 'مصطفي ابوبكر', party: 'client', ...query });
const getReport = async (caller, query?) => (await postCheck(caller, query)).body;

describe('a new client', () => {
  it('matches an opponent in another spelling', async () => {
    expect(await getReport(owner)).toEqual({
      matches: [{ id: opponent.id, name: 'مصطفى أبو بكر', citation: '1245 لسنة 2026 مدني كلي' }],
      hasRestrictedMatch: false,
    });
  });

  it('reveals nothing of a case that the lawyer may not read', async () => {
    expect(await getReport(await server.addMember(owner, 'lawyer'))).toEqual({
      matches: [],
      hasRestrictedMatch: true,
    });
  });

  it("does not match a litigant on the client's side", async () => {
    await owner.patchRecord('litigants', opponent.id, { capacity: 'plaintiff' });
    expect(await getReport(owner)).toEqual(NO_CONFLICT);
  });

  it('does not match in a deleted case', async () => {
    await owner.deleteRecord('cases', courtCase.id);
    expect(await getReport(owner)).toEqual(NO_CONFLICT);
  });

  it('does not match in another office', async () => {
    expect(await getReport(await server.createOwner())).toEqual(NO_CONFLICT);
  });
});

it('matches a new opponent with a client', async () => {
  const { matches } = await getReport(owner, { party: 'opponent', name: 'احمد عبدالله منصور' });
  expect(matches).toEqual([{ id: courtCase.clientId, name: 'أحمد عبد الله منصور', citation: null }]);
});

it('refuses a name past the length limit', async () => {
  expect((await postCheck(owner, { name: 'س'.repeat(201) })).body).toMatchObject({
    status: 422,
    errors: [{ field: 'name', code: 'too_long' }],
  });
});
