// SQL cannot compute `toSearchKey`. These patterns let it discard most rows, and the caller compares the keys of the
// rest. Their syntax is common to MariaDB's PCRE, MySQL's ICU and JavaScript.
import { groupItems, toSearchKey } from '@dosseh/domain';

/** In a text of spaces and these characters alone, `toSearchKey` maps each of them to one character. */
const SIMPLE_CHARACTERS = '0-9A-Za-z\u0621-\u063a\u0641-\u064a\u0660-\u0669';
const LAST_SIMPLE_CODE_POINT = 0x669;
const COMPLEX_CHARACTER = new RegExp(`[^ ${SIMPLE_CHARACTERS}]`);

// These bound a pattern's size and its backtracking, which both databases limit.
const MAX_PREFIX_LENGTH = 16;
const MAX_PART_COUNT = 4;

const VARIANTS_BY_KEY = groupItems(
  Array.from({ length: LAST_SIMPLE_CODE_POINT + 1 }, (_, codePoint) =>
    String.fromCodePoint(codePoint),
  ).filter((character) => !COMPLEX_CHARACTER.test(character)),
  toSearchKey,
);

/** Returns the simple characters whose search key is one of `keyCharacters`. */
function joinVariants(keyCharacters: Iterable<string>): string {
  return [...new Set(keyCharacters)].flatMap((character) => VARIANTS_BY_KEY.get(character) ?? []).join('');
}

/** Returns one character class for each leading index at which all of `keys` have a simple character. */
function createPrefixPattern(keys: readonly string[]): string {
  const prefixes = keys.map((key) => key.split(COMPLEX_CHARACTER, 1).join(''));
  const length = prefixes.reduce(
    (minLength, prefix) => Math.min(minLength, prefix.length),
    MAX_PREFIX_LENGTH,
  );
  return Array.from(
    { length },
    (_, index) => `[${joinVariants(prefixes.map((prefix) => prefix.charAt(index)))}] *`,
  ).join('');
}

/** Matches each text that starts with one of `alternatives` or has a complex character. One anchor is fastest. */
function createCandidatePattern(...alternatives: string[]): string {
  return `^(?:${alternatives.join('|')}|(?![ ${SIMPLE_CHARACTERS}]*$))`;
}

/** Matches at least each text whose search key is one of the non-empty list `keys`, after any leading zeros. */
export function createEqualKeyPattern(keys: readonly string[]): string {
  return createCandidatePattern(`[0\u0660 ]*${createPrefixPattern(keys)}`);
}

/** Matches at least each text whose search key contains all of `parts`, or consists of some of them. */
export function createSharedPartsPattern(parts: readonly string[]): string {
  const lookaheads = parts.slice(0, MAX_PART_COUNT).map((part) => `(?=.*?${createPrefixPattern([part])})`);
  return createCandidatePattern(lookaheads.join(''), `[ ${joinVariants(parts.join(''))}]*$`);
}
