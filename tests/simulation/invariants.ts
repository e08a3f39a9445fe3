import { expect } from 'vitest';

const REQUIRED_FLAGS = { cases: null, hearings: null, notes: 'canSeeNotes', payments: 'canSeeFees' };

function sortById(records) {
  return [...records].sort((first, second) => first.id.localeCompare(second.id));
}

function listUniqueValues(source) {
  return JSON.stringify(source).match(/value-\d+/g) ?? [];
}

/** Restates the access table, so that the expectation does not depend on the code under test. */
async function listPermittedRecords({ records }, member, resource) {
  const flag = REQUIRED_FLAGS[resource];
  if (flag !== null && !member[flag]) return [];
  const caseIds = (await records.listRecords(member.officeId, 'cases'))
    .filter(({ assignedUids }) => member.role !== 'lawyer' || assignedUids.includes(member.uid))
    .map(({ id }) => id);
  return (await records.listRecords(member.officeId, resource))
    .filter((record) => caseIds.includes(record.caseId ?? record.id))
    .map(({ version, fieldTimestamps, ...record }) => record);
}

/** Compares deleted and hidden records too, both in memory and as read back from the device's files. */
export async function expectConvergence({ server, activeDevices }) {
  for (const device of activeDevices) {
    const cacheBeforeRestart = device.records;
    await device.restartApp();
    expect(device.replica.queue.saveCount).toBe(0);
    for (const resource of Object.keys(REQUIRED_FLAGS)) {
      const expectedRecords = sortById(
        await listPermittedRecords(server.context.database, device.member, resource),
      );
      for (const cache of [cacheBeforeRestart, device.records]) {
        expect(sortById(cache.getStoredRecords(resource).values())).toEqual(expectedRecords);
      }
    }
  }
}

/** A saved value is logged once, or is in its device's "not saved" list, unless its author was removed. */
export async function expectNoLostChange(office) {
  const { server, owner, activeDevices, revokedDevices, savedValues, supersededCircuits } = office;
  const listRejectedValues = ({ replica }) => listUniqueValues(replica.queue.rejections.listItems());
  const loggedValues = listUniqueValues(
    await server.runSql('SELECT fields FROM changeLog WHERE officeId = ?', [owner.officeId]),
  );
  const erasedValues = [...revokedDevices]
    .flatMap((device) => [
      ...listUniqueValues(device.replica.queue.listUnsentChanges()),
      ...listRejectedValues(device),
    ])
    .filter((value) => !loggedValues.includes(value));
  expect([...loggedValues, ...activeDevices.flatMap(listRejectedValues), ...erasedValues].sort()).toEqual(
    [...savedValues].sort(),
  );

  const replacedCircuits = loggedValues.map((value) => supersededCircuits.get(value));
  for (const { id, circuit } of await server.context.database.records.listRecords(owner.officeId, 'cases')) {
    expect(replacedCircuits).not.toContain(`${id}/${circuit}`);
  }
}
