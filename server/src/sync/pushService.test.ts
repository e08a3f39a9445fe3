import { DAY_MS } from '@dosseh/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../../tests/support/testServer';

const server = await startTestServer();
afterAll(server.close);

it('logs the codes of refused changes without their text', async () => {
  const owner = await server.createOwner();
  const secretary = await server.addMember(owner, 'secretary');
  const fields = { caseId: (await owner.createCase()).id, text: 'MARKER' };
  await secretary.pushChanges([secretary.createChange('notes', crypto.randomUUID(), fields)]);
  expect(server.logLines.join('')).toContain(`"uid":"${secretary.uid}","codes":["forbidden"]`);
  expect(server.logLines.join('')).not.toContain('MARKER');
});

describe('a replayed change', () => {
  let owner;
  let clientId;
  let firstChange;
  let secondChange;

  beforeEach(async () => {
    owner = await server.createOwner();
    clientId = (await owner.createRecord('clients', { name: 'س' })).id;
    // A future timestamp is clamped to the arrival time, so a replay that was merged again would win.
    const timestamp = server.clock.getTime() + DAY_MS;
    firstChange = owner.createChange('clients', clientId, { name: 'أول' }, timestamp);
    secondChange = owner.createChange('clients', clientId, { name: 'ثانٍ' }, timestamp);
  });

  const getClientName = async () => (await owner.getRecord('clients', clientId)).body.name;

  it('is acknowledged', async () => {
    await owner.pushChanges([firstChange]);
    expect(await owner.pushChanges([firstChange])).toEqual([{ changeId: firstChange.changeId, status: 200 }]);
  });

  it('does not overwrite a change that was pushed after the original', async () => {
    await owner.pushChanges([firstChange, secondChange]);
    await owner.pushChanges([firstChange]);
    expect(await getClientName()).toBe('ثانٍ');
  });

  it('is skipped in the request that also holds the original', async () => {
    await owner.pushChanges([firstChange, secondChange, firstChange]);
    expect(await getClientName()).toBe('ثانٍ');
  });
});
