import fc from 'fast-check';
import { afterAll, it } from 'vitest';
import { startTestServer } from '../support/testServer';
import { SimulatedOffice, stepArbitrary } from './SimulatedOffice';

const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 25);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);

const server = await startTestServer();
afterAll(server.close);

it('three devices converge and lose no saved change', { timeout: RUN_COUNT * 10_000 }, async () => {
  const schedules = fc.array(stepArbitrary, { minLength: 20, maxLength: 60, size: 'max' });
  const property = fc.asyncProperty(schedules, async (steps) => {
    const office = await SimulatedOffice.open(server);
    for (const step of steps) await office.runStep(step);
    await office.syncAllDevices();
    await office.expectConvergence();
    await office.expectNoLostChange();
  });
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
});
