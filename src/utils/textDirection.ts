const RIGHT_TO_LEFT_MARK = '\u200f';
const LATIN_BEFORE_ARABIC = /^[^A-Za-z\u0621-\u064a]*[A-Za-z][^\u0621-\u064a]*[\u0621-\u064a]/;

/** Android ignores `writingDirection` and follows the first letter, which would reorder a line like "PDF · …". */
export function forceRightToLeft(text: string): string {
  return LATIN_BEFORE_ARABIC.test(text) ? RIGHT_TO_LEFT_MARK + text : text;
}
