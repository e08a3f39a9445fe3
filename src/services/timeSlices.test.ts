import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { TestReplica } from '../../tests/support/TestReplica';
import { startTestServer } from '../../tests/support/testServer';
import { ITEMS_PER_STEP } from '../utils/scan';
import { createStepRunner } from './timeSlices';

const server = await startTestServer('memory');
afterEach(() => vi.restoreAllMocks());
afterAll(server.close);

describe('time slices', () => {
  it('pause the steps each time that 12 ms have passed', async () => {
    const events = [];
    vi.spyOn(performance, 'now').mockImplementation(() => 5 * events.filter(Number.isInteger).length);
    function* createSteps() {
      for (let index = 0; index < 7; index += 1) yield events.push(index);
    }
    await createStepRunner(async () => events.push('pause'))(createSteps());
    expect(events).toEqual([0, 1, 2, 'pause', 3, 4, 5, 'pause', 6]);
  });

  it('keep a save that is made while a pulled page is half applied', async () => {
    const owner = await server.createOwner();
    const { id } = await owner.createRecord('clients', { name: 'old' });
    const waitForIdle = vi.fn(async () => {});
    const device = await TestReplica.open(owner, { waitForIdle });
    const colleagueDevice = await TestReplica.open(owner);
    for (let index = 0; index < ITEMS_PER_STEP; index += 1)
      await colleagueDevice.saveRecord('clients', { name: 'first step' });
    await colleagueDevice.runSync();
    await owner.patchRecord('clients', id, { address: 'pulled' });

    let time = performance.now();
    vi.spyOn(performance, 'now').mockImplementation(() => (time += 100));
    waitForIdle.mockImplementationOnce(() => device.saveRecord('clients', { name: 'saved' }, id));
    await device.runSync();

    expect(device.records.getRecord('clients', id)).toMatchObject({ name: 'saved', address: 'pulled' });
  });
});
