import fc from 'fast-check';
import { afterAll, it } from 'vitest';
import { startTestServer } from '../support/testServer';
import { expectConvergence, expectNoLostChange } from './invariants';
import { SimulatedOffice, stepArbitrary } from './SimulatedOffice';

const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 25);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const SECRETARY_INDEX = 2;
const ROLE_TOGGLE_CHOICE = 2;

const server = await startTestServer();
afterAll(server.close);

async function checkSchedule(steps) {
  const office = await SimulatedOffice.open(server);
  for (const step of steps) await office.runStep(step);
  await office.syncAllDevices();
  await expectConvergence(office);
  await expectNoLostChange(office);
}

it(
  'each device ends with exactly what its member may see, and no saved change is lost',
  { timeout: RUN_COUNT * 10_000 },
  async () => {
    const schedules = fc.array(stepArbitrary, { minLength: 30, maxLength: 80, size: 'max' });
    await fc.assert(fc.asyncProperty(schedules, checkSchedule), {
      seed: SEED,
      numRuns: RUN_COUNT,
      endOnFailure: true,
    });
  },
);

it('a case dropped after a 403 returns when the role is restored before the next pull', async () => {
  const actions = ['editCase', 'togglePermission', 'losePullResponse', 'togglePermission'];
  await checkSchedule(
    actions.map((action) => ({ action, deviceIndex: SECRETARY_INDEX, choice: ROLE_TOGGLE_CHOICE })),
  );
});
