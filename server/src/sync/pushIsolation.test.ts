import { MAX_PUSH_CHANGE_COUNT, MAX_TEXT_LENGTH } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { TestReplica } from '../../../tests/support/TestReplica';
import { startTestServer } from '../../../tests/support/testServer';
import { splitIntoBatches } from '../iteration';

const REFUSED_NAME = 'refused';

const server = await startTestServer();
await server.runSql('ALTER TABLE clients ADD CHECK (name <> ?)', [REFUSED_NAME]);
afterAll(server.close);

function createClientChanges(owner, names) {
  return names.map((name) => owner.createChange('clients', randomUUID(), { name }));
}

it('refuses only the changes that the database refuses', async () => {
  const owner = await server.createOwner();
  const results = await owner.pushChanges(
    createClientChanges(owner, ['a', REFUSED_NAME, 'b', 'c', REFUSED_NAME]),
  );
  expect(results.map(({ status }) => status)).toEqual([200, 422, 200, 200, 422]);
  expect((await owner.listRecords('clients')).map(({ name }) => name).sort()).toEqual(['a', 'b', 'c']);
});

it('moves such a change from the queue to the "not saved" list, with its text', async () => {
  const device = await TestReplica.open(await server.createOwner());
  await device.saveRecord('clients', { name: REFUSED_NAME });
  await device.saveRecord('clients', { name: 'a' });
  await device.runSync();
  expect(device.replica.queue.saveCount).toBe(0);
  expect(device.replica.queue.rejections.listItems()).toMatchObject([
    { change: { fields: { name: REFUSED_NAME } }, problem: { code: 'change_not_storable' } },
  ]);
});

it('refuses no change when the database fails for another reason', async () => {
  const owner = await server.createOwner();
  await server.runSql('RENAME TABLE changeLog TO renamedChangeLog');
  onTestFinished(() => server.runSql('RENAME TABLE renamedChangeLog TO changeLog'));
  const response = await owner.sendRequest('POST', '/sync/push', {
    changes: createClientChanges(owner, ['a']),
  });
  expect(response.status).toBe(500);
});

it("accepts a small push whose rows exceed MariaDB's max_allowed_packet", async () => {
  const owner = await server.createOwner();
  const fields = { caseId: (await owner.createCase()).id, text: 'س'.repeat(MAX_TEXT_LENGTH) };
  const ids = Array.from({ length: MAX_PUSH_CHANGE_COUNT }, () => randomUUID());
  for (const batch of splitIntoBatches(ids, 100))
    await owner.pushChanges(batch.map((id) => owner.createChange('notes', id, fields)));
  const results = await owner.pushChanges(ids.map((id) => owner.createChange('notes', id, { deletedAt: 1 })));
  expect(new Set(results.map(({ status }) => status))).toEqual(new Set([200]));
});
