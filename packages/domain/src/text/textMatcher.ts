import { listSearchTokens, toSearchKey } from './searchKey';

/**
 * Code point ranges in which each character folds to at most one character, whatever its neighbours are. They cover
 * all that an Arabic or English keyboard types.
 */
const SIMPLE_RANGES = [
  [0x0009, 0x007e],
  [0x00a0, 0x00a0],
  [0x00ab, 0x00ab],
  [0x00bb, 0x00bb],
  [0x060c, 0x060c],
  [0x061b, 0x0671],
  [0x06a9, 0x06a9],
  [0x06cc, 0x06cc],
  [0x06f0, 0x06f9],
  [0x200b, 0x2014],
  [0x2018, 0x201d],
] as const;

/** A longer token, such as pasted text, could exceed the engine's limit on a pattern's size. */
const MAX_PATTERN_TOKEN_LENGTH = 100;

function escapeCodeUnit(codeUnit: number): string {
  return `\\u${codeUnit.toString(16).padStart(4, '0')}`;
}

const COMPLEX_CHARACTER = new RegExp(
  `[^${SIMPLE_RANGES.map((range) => range.map(escapeCodeUnit).join('-')).join('')}]`,
);

const variantsByKey = new Map<string, string>();

/** Returns a class of the simple characters whose search key is `key`. */
function formatVariantClass(key: string): string {
  if (variantsByKey.size === 0) {
    for (const [first, last] of SIMPLE_RANGES) {
      for (let codeUnit: number = first; codeUnit <= last; codeUnit++) {
        const characterKey = toSearchKey(String.fromCharCode(codeUnit));
        variantsByKey.set(characterKey, (variantsByKey.get(characterKey) ?? '') + escapeCodeUnit(codeUnit));
      }
    }
  }
  return `[${variantsByKey.get(key) ?? ''}]`;
}

function compileToken(token: string): RegExp {
  const classes = token.slice(0, MAX_PATTERN_TOKEN_LENGTH).split('').map(formatVariantClass);
  return new RegExp(classes.join(`${formatVariantClass('')}*`));
}

export interface TextMatcher {
  tokens: readonly string[];
  /** Whether the search key of `text` contains every token. */
  isMatch: (text: string) => boolean;
  /** Returns the index in `text` of the first token, or 0 when it cannot be located. */
  findMatchIndex: (text: string) => number;
}

/** Compiles `query` into patterns over unfolded text, so that a search neither computes nor stores search keys. */
export function createTextMatcher(query: string): TextMatcher {
  const tokens = [...new Set(listSearchTokens(query))];
  const patterns = tokens.map(compileToken);
  const hasLongToken = tokens.some((token) => token.length > MAX_PATTERN_TOKEN_LENGTH);
  return {
    tokens,
    isMatch: (text) => {
      if (!hasLongToken && !COMPLEX_CHARACTER.test(text))
        return patterns.every((pattern) => pattern.test(text));
      const searchKey = toSearchKey(text);
      return tokens.every((token) => searchKey.includes(token));
    },
    findMatchIndex: (text) => patterns[0]?.exec(text)?.index ?? 0,
  };
}
