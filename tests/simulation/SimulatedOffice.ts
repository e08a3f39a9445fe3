import { DAY_MS, fromCairoTime } from '@dosseh/domain';
import fc from 'fast-check';
import { expect } from 'vitest';
import { planResultEdits } from '../../src/stores/hearingEdits';
import { TestReplica } from '../support/TestReplica';

const STEP_WEIGHTS = {
  addNote: 2,
  editCase: 5,
  toggleCaseDeletion: 1,
  enterResult: 2,
  runSync: 3,
  losePushResponse: 3,
  losePullResponse: 1,
  restartApp: 2,
  shiftClock: 2,
};

export const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([action, weight]) => ({ arbitrary: fc.constant(action), weight })),
  ),
  deviceIndex: fc.nat(2),
  choice: fc.nat(999),
});

function sortById(records) {
  return [...records].sort((first, second) => first.id.localeCompare(second.id));
}

/** Three members' devices, with the real sync code, and a record of every value that they saved. */
export class SimulatedOffice {
  readonly savedValues = [];
  /** For each case, the circuits that a device displayed when its user replaced them. */
  readonly supersededCircuits = new Set();

  constructor(
    readonly server,
    readonly devices,
    readonly caseIds,
  ) {}

  static async open(server) {
    const owner = await server.createOwner();
    const lawyer = await server.addMember(owner, 'lawyer');
    const secretary = await server.addMember(owner, 'secretary', { canSeeNotes: true });
    const cases = [await lawyer.createCase(), await lawyer.createCase()];
    for (const { id } of cases)
      await owner.createRecord('hearings', { caseId: id, dateTime: fromCairoTime('2027-01-14', '09:00') });
    const devices = await Promise.all([owner, lawyer, secretary].map((member) => TestReplica.open(member)));
    return new SimulatedOffice(
      server,
      devices,
      cases.map(({ id }) => id),
    );
  }

  createUniqueValue() {
    const value = `value-${this.savedValues.length}`;
    this.savedValues.push(value);
    return value;
  }

  runStep({ action, deviceIndex, choice }) {
    const device = this.devices[deviceIndex];
    const caseId = this.caseIds[choice % this.caseIds.length];
    const courtCase = device.records.getStoredRecord('cases', caseId);
    // Time passes equally for all, so that the order of two steps does not depend on the test machine's speed.
    for (const { clock } of [this.server, ...this.devices.map(({ services }) => services)])
      clock.advanceTime(10_000);

    const actions = {
      addNote: () => device.saveRecord('notes', { caseId, text: this.createUniqueValue() }),
      editCase: () => {
        this.supersededCircuits.add(`${caseId}/${courtCase.circuit}`);
        return device.saveRecord('cases', { circuit: this.createUniqueValue() }, caseId);
      },
      toggleCaseDeletion: () =>
        device.saveRecord('cases', { deletedAt: courtCase.deletedAt === null ? 1 : null }, caseId),
      enterResult: () => {
        const hearings = device.records.listChildren('hearings', 'caseId', caseId);
        const hearing = hearings[choice % hearings.length];
        if (hearing === undefined) return undefined;
        const nextDate = choice % 5 === 0 ? null : hearing.dateTime + (1 + (choice % 30)) * DAY_MS;
        return device.saveEdits(
          planResultEdits(device.records, hearing, { result: this.createUniqueValue(), nextDate }, 1),
        );
      },
      runSync: () => device.runSync(),
      losePushResponse: () => device.runSyncLosingResponse('/sync/push'),
      losePullResponse: () => device.runSyncLosingResponse('/sync/pull'),
      restartApp: () => device.restartApp(),
      shiftClock: () => device.services.clock.advanceTime((choice - 500) * DAY_MS),
    };
    return actions[action]();
  }

  async syncAllDevices() {
    for (const device of [...this.devices, ...this.devices]) await device.runSync();
  }

  async expectConvergence() {
    for (const device of this.devices) {
      await device.restartApp();
      expect(device.replica.queue.saveCount).toBe(0);
      for (const resource of ['cases', 'hearings', 'notes']) {
        const expectedRecords = (await device.member.listRecords(resource)).map(
          ({ updatedAt, ...record }) => record,
        );
        expect(sortById(device.records.listRecords(resource))).toEqual(sortById(expectedRecords));
      }
    }
  }

  async expectNoLostChange() {
    const { officeId } = this.devices[0].member;
    const entries = await this.server.runSql('SELECT fields FROM changeLog WHERE officeId = ?', [officeId]);
    const loggedValues = entries.flatMap(({ fields }) => fields.match(/value-\d+/g) ?? []);
    expect(loggedValues.sort()).toEqual([...this.savedValues].sort());

    for (const { id, circuit } of await this.server.runSql(
      'SELECT id, circuit FROM cases WHERE officeId = ?',
      [officeId],
    )) {
      expect(this.supersededCircuits).not.toContain(`${id}/${circuit}`);
    }
  }
}
