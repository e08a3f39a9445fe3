import { createSecretKey, randomBytes } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { MemoryBlobStore } from '../../../dev/standIns/server/MemoryBlobStore';
import { fileStorageEnvironmentSchema } from '../environment';
import { DirectoryBlobStore } from './directoryBlobStore';
import { SEGMENT_BYTES } from './fileEncryption';
import { FileStorage } from './fileStorage';
import { openFileStorage } from './fileStorageSettings';

const HEADER_BYTES = 33;
const SEALED_SEGMENT_BYTES = SEGMENT_BYTES + 16;

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'dosseh-files-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

const createDirectory = () => mkdtempSync(path.join(temporaryDirectory, 'store-'));
const createStream = (content) => Readable.from([Buffer.from(content)]);

async function* generateFailingContent() {
  yield Buffer.from('first half');
  throw new Error('connection lost');
}

describe.each([
  ['directory', () => new DirectoryBlobStore(createDirectory())],
  ['memory', () => new MemoryBlobStore()],
])('a %s blob store', (_kind, createBlobStore) => {
  let store;
  beforeEach(async () => {
    store = createBlobStore();
    await store.writeBlob('offices/1/documents/a', createStream('stored'));
  });

  it('rejects a read of a missing key', async () => {
    await expect(store.readBlob('offices/1/documents/b')).rejects.toThrow();
  });

  it('keeps the earlier blob when a write fails', async () => {
    const write = store.writeBlob('offices/1/documents/a', Readable.from(generateFailingContent()));
    await expect(write).rejects.toThrow('connection lost');
    expect(await text(await store.readBlob('offices/1/documents/a'))).toBe('stored');
  });

  it('lists only the keys under a prefix', async () => {
    await store.writeBlob('offices/12/documents/b', createStream('other'));
    expect(await store.listKeys('offices/1/')).toEqual(['offices/1/documents/a']);
    expect(await store.listKeys('profiles/')).toEqual([]);
    expect(await store.listKeys('')).toHaveLength(2);
  });

  it('deletes a blob, also a second time', async () => {
    await store.deleteBlob('offices/1/documents/a');
    await store.deleteBlob('offices/1/documents/a');
    expect(await store.listKeys('')).toEqual([]);
  });
});

describe('a directory blob store', () => {
  it('leaves no partial file after a failed write', async () => {
    const directory = createDirectory();
    const write = new DirectoryBlobStore(directory).writeBlob('a', Readable.from(generateFailingContent()));
    await expect(write).rejects.toThrow();
    expect(readdirSync(directory)).toEqual([]);
  });

  it('deletes only the partial files from before the given time', async () => {
    const directory = createDirectory();
    for (const [name, time] of Object.entries({ blob: 1000, 'old.partial': 1000, 'new.partial': 3000 })) {
      writeFileSync(path.join(directory, name), '');
      utimesSync(path.join(directory, name), new Date(time), new Date(time));
    }
    await new DirectoryBlobStore(directory).deletePartialBlobs(2000);
    expect(readdirSync(directory)).toEqual(['blob', 'new.partial']);
  });

  it('refuses a key outside its directory', async () => {
    const write = new DirectoryBlobStore(createDirectory()).writeBlob('../a', createStream('x'));
    await expect(write).rejects.toThrow('leaves rootDirectory');
  });
});

describe('file storage', () => {
  const blobStore = new MemoryBlobStore();
  const storage = new FileStorage(blobStore, createSecretKey(randomBytes(32)));
  const readBytes = async (key, source = storage) => buffer(await source.readFile(key));

  it.each([0, 1, SEGMENT_BYTES - 1, SEGMENT_BYTES, SEGMENT_BYTES + 1, 3 * SEGMENT_BYTES])(
    'returns the %i bytes that it was given',
    async (byteCount) => {
      const bytes = randomBytes(byteCount);
      expect(await storage.writeFile('a', [bytes.subarray(0, 1000), bytes.subarray(1000)])).toBe(byteCount);
      expect((await readBytes('a')).equals(bytes)).toBe(true);
    },
  );

  it.each([
    ['an altered byte', (blob) => blob.map((byte, index) => (index === 100 ? byte ^ 1 : byte))],
    ['a missing last segment', (blob) => blob.subarray(0, -SEALED_SEGMENT_BYTES)],
    ['no segment', (blob) => blob.subarray(0, HEADER_BYTES)],
    [
      'a missing first segment',
      (blob) =>
        Buffer.concat([blob.subarray(0, HEADER_BYTES), blob.subarray(HEADER_BYTES + SEALED_SEGMENT_BYTES)]),
    ],
  ])('refuses a blob with %s', async (_damage, damageBlob) => {
    await storage.writeFile('a', [randomBytes(3 * SEGMENT_BYTES)]);
    await blobStore.writeBlob('a', createStream(damageBlob(await buffer(await blobStore.readBlob('a')))));
    await expect(readBytes('a')).rejects.toThrow();
  });

  it('refuses a blob that was copied to another key', async () => {
    await storage.writeFile('a', [Buffer.from('secret')]);
    await blobStore.writeBlob('b', await blobStore.readBlob('a'));
    await expect(readBytes('b')).rejects.toThrow();
  });

  it('opens the same files again only with the same FILE_ENCRYPTION_KEY', async () => {
    const createKey = () => randomBytes(32).toString('base64');
    const environment = fileStorageEnvironmentSchema.parse({
      FILE_ENCRYPTION_KEY: createKey(),
      FILE_STORAGE_URL: `file://${createDirectory()}`,
    });
    await openFileStorage(environment).writeFile('a', [Buffer.from('secret')]);
    expect(String(await readBytes('a', openFileStorage(environment)))).toBe('secret');
    await expect(
      readBytes('a', openFileStorage({ ...environment, FILE_ENCRYPTION_KEY: createKey() })),
    ).rejects.toThrow();
  });

  it('refuses a FILE_ENCRYPTION_KEY of 16 bytes', () => {
    const { FILE_ENCRYPTION_KEY } = fileStorageEnvironmentSchema.shape;
    expect(FILE_ENCRYPTION_KEY.safeParse(randomBytes(16).toString('base64')).success).toBe(false);
  });
});
