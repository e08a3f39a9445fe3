import { canReadResource, DAY_MS, fromCairoTime } from '@dosseh/domain';
import fc from 'fast-check';
import { expect } from 'vitest';
import { signInMember } from '../../dev/seed/officeFixtures';
import { planResultEdits } from '../../src/stores/hearingEdits';
import { joinOffice } from '../support/accountFixtures';
import { TestReplica } from '../support/TestReplica';

const STEP_WEIGHTS = {
  saveNote: 4,
  savePayment: 2,
  editCase: 5,
  toggleCaseDeletion: 1,
  enterResult: 2,
  reassignCase: 3,
  togglePermission: 3,
  toggleMembership: 1,
  runSync: 4,
  losePushResponse: 3,
  losePullResponse: 3,
  restartApp: 2,
  shiftClock: 2,
};

const PERMISSION_TOGGLES = [
  ({ canSeeFees }) => ({ canSeeFees: !canSeeFees }),
  ({ canSeeNotes }) => ({ canSeeNotes: !canSeeNotes }),
  ({ role }) => ({ role: role === 'lawyer' ? 'secretary' : 'lawyer' }),
];

export const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([action, weight]) => ({ arbitrary: fc.constant(action), weight })),
  ),
  deviceIndex: fc.nat(2),
  choice: fc.nat(999),
});

function pickItem(items, choice) {
  return items[choice % items.length];
}

/** The devices of an owner, a lawyer and a secretary, with the real sync code, and every value that they saved. */
export class SimulatedOffice {
  readonly savedValues = [];
  /** Maps each saved circuit to the one that the device displayed before, as `caseId/circuit`. */
  readonly supersededCircuits = new Map();
  /** Devices whose member was removed. Their unsent changes are erased by design. */
  readonly revokedDevices = new Set();

  constructor(
    readonly server,
    readonly devices,
    readonly caseIds,
  ) {}

  static async open(server) {
    const owner = await server.createOwner();
    const lawyer = await server.addMember(owner, 'lawyer');
    const secretary = await server.addMember(owner, 'secretary', { canSeeNotes: true });
    const caseIds = [(await lawyer.createCase()).id, (await lawyer.createCase()).id];
    for (const caseId of caseIds) {
      await owner.createRecord('hearings', { caseId, dateTime: fromCairoTime('2027-01-14', '09:00') });
      await owner.createRecord('notes', { caseId, text: 'initial' });
    }
    const devices = await Promise.all([owner, lawyer, secretary].map((member) => TestReplica.open(member)));
    return new SimulatedOffice(server, devices, caseIds);
  }

  get owner() {
    return this.devices[0].member;
  }

  get activeDevices() {
    return this.devices.filter((device) => !this.revokedDevices.has(device));
  }

  createUniqueValue() {
    const value = `value-${this.savedValues.length}`;
    this.savedValues.push(value);
    return value;
  }

  /** Edits one of the case's records or adds one, if the device's last pull said that its member may. */
  async saveChild(device, resource, caseId, choice, createFields) {
    const { members } = device.replica.confirmed.checkpoint.office;
    if (
      !canReadResource(
        members.find(({ uid }) => uid === device.member.uid),
        resource,
      )
    )
      return;
    const record = pickItem([...device.records.listChildren(resource, 'caseId', caseId), undefined], choice);
    await device.saveRecord(resource, { caseId, ...createFields(this.createUniqueValue()) }, record?.id);
  }

  createEditActions(device, { id, circuit, deletedAt }, choice) {
    return {
      saveNote: () => this.saveChild(device, 'notes', id, choice, (text) => ({ text })),
      savePayment: () =>
        this.saveChild(device, 'payments', id, choice, (method) => ({
          method,
          amount: 1,
          date: '2027-01-05',
        })),
      editCase: () => {
        const value = this.createUniqueValue();
        this.supersededCircuits.set(value, `${id}/${circuit}`);
        return device.saveRecord('cases', { circuit: value }, id);
      },
      toggleCaseDeletion: () => device.saveRecord('cases', { deletedAt: deletedAt === null ? 1 : null }, id),
      enterResult: async () => {
        const hearing = pickItem(device.records.listChildren('hearings', 'caseId', id), choice);
        if (hearing === undefined) return;
        const nextDate = choice % 5 === 0 ? null : hearing.dateTime + (1 + (choice % 30)) * DAY_MS;
        await device.saveEdits(
          planResultEdits(device.records, hearing, { result: this.createUniqueValue(), nextDate }, 1),
        );
      },
    };
  }

  async togglePermission(device, choice) {
    const { member } = device;
    if (member === this.owner || this.revokedDevices.has(device)) return;
    const changes = pickItem(PERMISSION_TOGGLES, choice)(member);
    expect((await this.owner.sendRequest('PATCH', `/members/${member.uid}`, changes)).status).toBe(200);
    Object.assign(member, changes);
  }

  /** Removes an active member. A removed member is invited again, and signs in on an empty device. */
  async toggleMembership(device) {
    const { member } = device;
    if (member === this.owner) return;
    if (!this.revokedDevices.has(device)) {
      expect((await this.owner.sendRequest('DELETE', `/members/${member.uid}`)).status).toBe(204);
      this.revokedDevices.add(device);
      return;
    }
    const { token } = await signInMember(this.server.context, member);
    const caller = Object.assign(this.server.createCaller(), member, { token });
    const { role, canSeeFees, canSeeNotes } = member;
    await joinOffice(this.owner, caller, { role, canSeeFees, canSeeNotes });
    this.devices[this.devices.indexOf(device)] = await TestReplica.open(caller);
  }

  async waitForSync(device, sync) {
    if (!this.revokedDevices.has(device)) return sync;
    await expect(sync).rejects.toMatchObject({ problem: { status: 401, code: 'member_removed' } });
  }

  runStep({ action, deviceIndex, choice }) {
    const device = this.devices[deviceIndex];
    const caseId = pickItem(this.caseIds, choice);
    const courtCase = device.records.getStoredRecord('cases', caseId);
    // Independent of which case `choice` selects.
    const childChoice = Math.floor(choice / this.caseIds.length);
    // Time passes equally for all, so that the order of two steps does not depend on the test machine's speed.
    for (const { clock } of [this.server, ...this.devices.map(({ services }) => services)])
      clock.advanceTime(10_000);

    const actions = {
      // A device that does not hold the case cannot edit it.
      ...(courtCase && this.createEditActions(device, courtCase, childChoice)),
      reassignCase: () => {
        const uids = this.devices.map(({ member }) => member.uid);
        const assignedUids = uids.filter((_uid, index) => childChoice & (1 << index));
        return this.devices[0].saveRecord('cases', { assignedUids }, caseId);
      },
      togglePermission: () => this.togglePermission(device, choice),
      toggleMembership: () => this.toggleMembership(device),
      runSync: () => this.waitForSync(device, device.runSync()),
      losePushResponse: () => this.waitForSync(device, device.runSyncLosingResponse('/sync/push')),
      losePullResponse: () => this.waitForSync(device, device.runSyncLosingResponse('/sync/pull')),
      restartApp: () => device.restartApp(),
      shiftClock: () => device.services.clock.advanceTime((choice - 500) * DAY_MS),
    };
    return actions[action]?.();
  }

  async syncAllDevices() {
    for (const device of [...this.devices, ...this.devices]) await this.waitForSync(device, device.runSync());
  }
}
