import { toSearchKey } from '../text';

export interface TextRange {
  start: number;
  end: number;
}

const WORD = /[A-Za-z\u00c0-\u024f\u0621-\u065f\u0670-\u06d3\ufb50-\ufd3d\ufe70-\ufefc]+/g;
/** What may stand between two words of one name. */
const NAME_GAP = /^[\s.\-\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069()&/،,\d٠-٩]*$/;
const MAX_NAME_WORD_COUNT = 10;
const MIN_NAME_KEY_LENGTH = 2;
/** The conjunctions and prepositions that Arabic attaches to a word, with their vowel marks. */
const PREFIXES = [/^/, /^[وف][\u064b-\u0652]?/, /^([وف][\u064b-\u0652]?)?[بلك][\u064b-\u0652]?ـ?/];
/** «عبد» and «أبو» are half of a name, and «الدين» ends one. */
const NAME_PART = /(?:(?:عبد|[أا]بو)\s+)?\S+(?:\s+الدين)?/g;
const ORGANIZATION =
  /^(ال)?(شركه|موسسه|بنك|هييه|جمعيه|مصلحه|وزير|وزاره|محافظ|رييس|مدير|نيابه|مكتب|مصنع|ورثه)/;

/** The returned function normalizes each distinct part once, because an office's names share most of their parts. */
function createNameSplitter(): (name: string) => string[] {
  const keysByPart = new Map<string, string>();
  function getPartKey(part: string): string {
    let key = keysByPart.get(part);
    if (key === undefined) {
      key = toSearchKey((part.match(WORD) ?? []).join(''));
      keysByPart.set(part, key);
    }
    return key;
  }
  return (name) => (name.match(NAME_PART) ?? []).map(getPartKey).filter(Boolean);
}

/**
 * Returns the search keys under which people are recognized. Every name is known whole and by its first two or
 * more parts. A person in `partyNames` is also known by each single part.
 */
export function buildNameKeys(partyNames: readonly string[], otherNames: readonly string[]): Set<string> {
  const listNameParts = createNameSplitter();
  const keys = new Set<string>();
  for (const parts of [...partyNames, ...otherNames].map(listNameParts)) {
    for (let count = Math.min(2, parts.length); count <= parts.length; count++)
      keys.add(parts.slice(0, count).join(''));
  }
  for (const parts of partyNames.map(listNameParts)) {
    const isOrganization = ORGANIZATION.test(parts[0] ?? '');
    for (const key of isOrganization ? [parts.slice(1).join('')] : parts) keys.add(key);
  }
  return new Set([...keys].filter((key) => key.length >= MIN_NAME_KEY_LENGTH));
}

interface Word extends TextRange {
  text: string;
  key: string;
  followsPreviousWord: boolean;
}

function splitWords(text: string): Word[] {
  let previousEnd = 0;
  return Array.from(text.matchAll(WORD), ({ 0: word, index: start }) => {
    const followsPreviousWord = NAME_GAP.test(text.slice(previousEnd, start));
    previousEnd = start + word.length;
    return { text: word, key: toSearchKey(word), start, end: previousEnd, followsPreviousWord };
  });
}

/** Returns the longest name that starts in `firstWord`. */
function matchName(
  firstWord: Word,
  nextWords: readonly Word[],
  nameKeys: ReadonlySet<string>,
): TextRange | undefined {
  let longest: TextRange | undefined;
  for (const pattern of PREFIXES) {
    const prefix = pattern.exec(firstWord.text)?.[0];
    if (prefix === undefined || prefix === firstWord.text) continue;
    const stem = toSearchKey(firstWord.text.slice(prefix.length));
    // After «ل» the article loses its alef: «للشاذلي».
    const spellings = prefix.includes('ل') && stem.startsWith('ل') ? [stem, `ا${stem}`] : [stem];
    let rest = '';
    for (const word of [firstWord, ...nextWords]) {
      if (word !== firstWord && !word.followsPreviousWord) break;
      if (word !== firstWord) rest += word.key;
      const isName = spellings.some((spelling) => nameKeys.has(spelling + rest));
      if (isName && word.end > (longest?.end ?? 0))
        longest = { start: firstWord.start + prefix.length, end: word.end };
    }
  }
  return longest;
}

/** Finds names across Arabic spellings. Names that only spaces separate form one range. */
export function findNameRanges(text: string, nameKeys: ReadonlySet<string>): TextRange[] {
  const words = splitWords(text);
  const ranges: TextRange[] = [];
  for (const [index, word] of words.entries()) {
    const range = matchName(word, words.slice(index + 1, index + MAX_NAME_WORD_COUNT), nameKeys);
    const previous = ranges.at(-1);
    if (range === undefined) continue;
    if (previous && /^ *$/.test(text.slice(previous.end, range.start)))
      previous.end = Math.max(previous.end, range.end);
    else ranges.push(range);
  }
  return ranges;
}
