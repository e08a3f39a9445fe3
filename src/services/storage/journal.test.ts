import { beforeEach, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { FakeFileStore } from '../../../dev/standIns/app/FakeFileStore';
import { webCryptoCipher } from '../../../dev/standIns/app/webCryptoCipher';
import { EncryptedDirectory, formatSequence } from './encryptedDirectory';
import { Journal } from './journal';

const key = await webCryptoCipher.importKey(await webCryptoCipher.generateKey());
let fileStore;
let directory;
let journal;

const loadJournal = () => Journal.load(directory, z.string());
const listStoredItems = async () => (await loadJournal()).listItems();
const getFirstFileBytes = () => [...fileStore.files.values()][0];

function removeItems(removableItems) {
  const removedItems = [];
  journal.removeItemsWhile(
    (item) => removableItems.includes(item),
    (item) => removedItems.push(item),
  );
  return removedItems;
}

beforeEach(async () => {
  fileStore = new FakeFileStore();
  directory = new EncryptedDirectory(fileStore, key, 'queue');
  journal = await loadJournal();
  for (const item of ['a', 'b', 'c']) await journal.appendItem(item);
});

describe('Journal', () => {
  it('keeps the order of items that were appended across restarts', async () => {
    await (await loadJournal()).appendItem('d');
    expect(await listStoredItems()).toEqual(['a', 'b', 'c', 'd']);
  });

  it('stops removing at the first item that must stay', () => {
    expect([removeItems(['a', 'c']), journal.listItems()]).toEqual([['a'], ['b', 'c']]);
  });

  it('does not bring back a removed item that shares its file with a kept one', async () => {
    removeItems(['a', 'b']);
    await journal.appendItem('d');
    expect(await listStoredItems()).toEqual(['c', 'd']);
  });

  it('deletes a file once all of its items are removed', () => {
    removeItems(['a', 'b', 'c']);
    expect(fileStore.files.size).toBe(0);
  });

  it('keeps an item whose append overlaps the removal of all others', async () => {
    const append = journal.appendItem('d');
    removeItems(['a', 'b', 'c']);
    await append;
    expect(await listStoredItems()).toEqual(['d']);
  });

  it('keeps an item that is appended after a write to a full disk', async () => {
    fileStore.isDiskFull = true;
    await expect(journal.appendItem('failed'.repeat(100))).rejects.toThrow('ENOSPC');
    fileStore.isDiskFull = false;
    await journal.appendItem('d');
    expect(await listStoredItems()).toEqual(['a', 'b', 'c', 'd']);
  });

  it('loses and reports exactly one entry, whichever byte is damaged', async () => {
    const bytes = getFirstFileBytes();
    for (let offset = 0; offset < bytes.length; offset += 1) {
      bytes[offset] ^= 0x40;
      const damagedJournal = await loadJournal();
      bytes[offset] ^= 0x40;
      const expectedItems = ['a', 'b', 'c'].toSpliced(Math.floor((3 * offset) / bytes.length), 1);
      expect([damagedJournal.listItems(), damagedJournal.damagedEntryCount]).toEqual([expectedItems, 1]);
    }
  });

  it('keeps the remaining item when damage spans the removed entries', async () => {
    removeItems(['a', 'b']);
    getFirstFileBytes().fill(0, 0, getFirstFileBytes().length / 2);
    expect(await listStoredItems()).toEqual(['c']);
  });

  it('still reports a damaged entry after the others in its file are removed', async () => {
    getFirstFileBytes()[20] ^= 1;
    journal = await loadJournal();
    removeItems(['b', 'c']);
    expect(await loadJournal()).toMatchObject({ size: 0, damagedEntryCount: 1 });
  });

  it('reads a file that holds one entry without a frame', async () => {
    await directory.createJson(formatSequence(2), 'd');
    expect(await listStoredItems()).toEqual(['a', 'b', 'c', 'd']);
  });
});
