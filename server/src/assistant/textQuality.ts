/** Control, private-use and replacement characters, which come from a font without a Unicode map. */
const UNMAPPED_GLYPH = /[\p{Co}\ufffd]|[^\P{Cc}\s]/u;

/** Each pattern matches a word that Arabic spelling rules out. */
const IMPOSSIBLE_WORDS = [
  // A final letter in another position: the word is reversed or joined to the next.
  /^ى.|ة./,
  // A lam-alef ligature that was decoded in visual order.
  /^[وفبك]?ا[اأإآ]ل/,
  // Two scripts in one word.
  /\p{Script=Arabic}\P{Script=Arabic}|\P{Script=Arabic}\p{Script=Arabic}/u,
];

const COMMON_WORDS = new Set(
  'في فى من على إلى الى أن ان عن مع أو او هذا هذه التي الذي رقم بعد the of and to in for is by de la le et'.split(
    ' ',
  ),
);

const MAX_IMPOSSIBLE_WORD_SHARE = 0.002;
const MAX_SINGLE_LETTER_SHARE = 0.1;
const MIN_COMMON_WORD_SHARE = 0.03;

/** Whether text extracted from a PDF reads as Arabic, English or French prose. Doubtful text is not legible. */
export function isLegibleText(text: string): boolean {
  const words = text
    .replace(/[\p{M}\u0640]/gu, '')
    .toLowerCase()
    .match(/\p{L}+/gu);
  if (words === null || UNMAPPED_GLYPH.test(text)) return false;
  const getShare = (isMatch: (word: string) => boolean): number =>
    words.filter(isMatch).length / words.length;
  return (
    getShare((word) => IMPOSSIBLE_WORDS.some((pattern) => pattern.test(word))) <= MAX_IMPOSSIBLE_WORD_SHARE &&
    getShare((word) => word.length === 1) <= MAX_SINGLE_LETTER_SHARE &&
    getShare((word) => COMMON_WORDS.has(word)) >= MIN_COMMON_WORD_SHARE
  );
}
