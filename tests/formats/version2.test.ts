// Never regenerate the file under version2/: it stands for data that users hold.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { FakeFileStore } from '../../dev/standIns/app/FakeFileStore';
import { webCryptoCipher } from '../../dev/standIns/app/webCryptoCipher';
import { EncryptedDirectory } from '../../src/services/storage/encryptedDirectory';
import { ChangeClock } from '../../src/services/sync/changeClock';
import { ChangeQueue } from '../../src/services/sync/changeQueue';

const QUEUE_DIRECTORY = join(import.meta.dirname, 'version2/queue');
const HEX_KEY = '02'.repeat(32);

it('a queue file opens with its unsent saves, without its removed save and its interrupted one', async () => {
  const fileStore = new FakeFileStore();
  for (const name of readdirSync(QUEUE_DIRECTORY))
    fileStore.writeFile(`copy/queue/${name}`, readFileSync(join(QUEUE_DIRECTORY, name)));
  const directory = new EncryptedDirectory(fileStore, await webCryptoCipher.importKey(HEX_KEY), 'copy');

  const queue = await ChangeQueue.load(directory, new ChangeClock({ getTime: Date.now }), crypto.randomUUID);

  expect(queue.listUnsentChanges().map(({ fields }) => fields.name)).toEqual(['منى', 'طارق']);
  expect(queue.damagedSaveCount).toBe(0);
});
