import { doNamesMatch, splitNameParts, toSearchKey } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { RandomSource } from '../../../dev/generator/RandomSource';
import { DATABASE_KINDS } from '../../../tests/support/testDatabase';
import { startTestServer } from '../../../tests/support/testServer';
import { createEqualKeyPattern, createSharedPartsPattern } from './searchKeyPatterns';

const SPELLINGS = [
  ['أحمد', 'احمد', 'إحمد', 'أَحْمد', 'أحـمد', '\ufe83\ufea3\ufee4\ufeaa'],
  ['عبد الله', 'عبدالله', 'عبد  اللة', 'عبد \ufdf2'],
  ['زكي', 'زكى', 'ز\u06a9\u06cc', 'زكي\u200f'],
  ['جاد الحق', 'جادالحق', 'جاد-الحق'],
  ['Kas', 'kAS', '\u212aa\u017f', 'ｋａｓ'],
  ['07', '٠٧', '۰۷', '0 7'],
  ['[a-z]+', '$^|?*', '📁', 'ـ'],
];
const random = new RandomSource(1);
const createName = () =>
  Array.from({ length: random.pickInteger(1, 6) }, () => random.pickItem(random.pickItem(SPELLINGS))).join(
    ' ',
  );
const LONGEST_NAMES = ['ا'.repeat(200), `${'ا '.repeat(99)}ب`, `${'0'.repeat(199)}1`, '\ufdfa'.repeat(200)];
const NAMES = [...SPELLINGS.flat(), ...Array.from({ length: 150 }, createName), ...LONGEST_NAMES];

describe.each(DATABASE_KINDS)('on the %s database', async (kind) => {
  const server = await startTestServer(kind);
  afterAll(server.close);

  /** Stores `names` in a new office, and returns a function that lists those that match a pattern. */
  async function createNameSelector(names) {
    const owner = await server.createOwner();
    await owner.pushChanges(names.map((name) => owner.createChange('clients', randomUUID(), { name })));
    return async (pattern) => {
      const query = { whereMatches: { name: pattern } };
      const rows = await server.context.database.records.listPartialRecords(
        owner.officeId,
        'clients',
        ['name'],
        query,
      );
      return rows.map(({ name }) => name);
    };
  }

  it('createEqualKeyPattern matches every name with an equal key', async () => {
    const selectNames = await createNameSelector(NAMES);
    for (const name of NAMES) {
      const keys = [name, random.pickItem([name, random.pickItem(NAMES)])].map(toSearchKey);
      const expected = NAMES.filter((other) => keys.includes(toSearchKey(other)));
      expect(await selectNames(createEqualKeyPattern(keys))).toEqual(expect.arrayContaining(expected));
    }
  });

  it('createSharedPartsPattern matches every name that doNamesMatch accepts', async () => {
    const selectNames = await createNameSelector(NAMES);
    for (const parts of NAMES.map(splitNameParts)) {
      const expected = NAMES.filter((other) => doNamesMatch(parts, splitNameParts(other)));
      expect(await selectNames(createSharedPartsPattern(parts))).toEqual(expect.arrayContaining(expected));
    }
  });

  it('createEqualKeyPattern discards other texts', async () => {
    const selectNames = await createNameSelector(['٠٣١٨', '1318', 'أحمد']);
    expect(await selectNames(createEqualKeyPattern(['318']))).toEqual(['٠٣١٨']);
  });

  it('createSharedPartsPattern discards a name that shares one part', async () => {
    const selectNames = await createNameSelector(['ورثة أحمد زكى', 'أحمد منصور']);
    expect(await selectNames(createSharedPartsPattern(['احمد', 'زكي']))).toEqual(['ورثة أحمد زكى']);
  });
});
