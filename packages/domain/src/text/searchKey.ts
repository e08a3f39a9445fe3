import { removeDirectionMarks, toWesternDigits } from './digits';

const IGNORED_CHARACTERS = /[\u064b-\u065f]|\u0670|\u0640|\s/g;
/** Anything but printable ASCII and plain Arabic letters and digits, which NFKC leaves unchanged. */
const NORMALIZABLE_CHARACTER = /[^\u0020-\u007e\u0621-\u064a\u0660-\u0669]/;
const LETTER_VARIANTS = /[أإآٱىیئؤةک]/g;
const BASE_LETTERS: Record<string, string> = {
  أ: 'ا',
  إ: 'ا',
  آ: 'ا',
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ئ: 'ي',
  ؤ: 'و',
  ة: 'ه',
  ک: 'ك',
};

/** Folds `text` so that the usual spellings of one Arabic name are equal. Never display the result. */
export function toSearchKey(text: string): string {
  // On Android, each `normalize` call crosses into Java.
  const normalizedText = NORMALIZABLE_CHARACTER.test(text) ? text.normalize('NFKC') : text;
  return toWesternDigits(removeDirectionMarks(normalizedText))
    .replace(IGNORED_CHARACTERS, '')
    .replace(LETTER_VARIANTS, (letter) => BASE_LETTERS[letter] ?? letter)
    .toLowerCase();
}

/** Splits `query` into search keys, none of them empty. */
export function listSearchTokens(query: string): string[] {
  return query
    .split(/[\s/\-،,]+/)
    .map(toSearchKey)
    .filter((token) => token !== '');
}

/** Returns a predicate that accepts a search key containing every token of `query`. */
export function createSearchMatcher(query: string): (searchKey: string) => boolean {
  const tokens = listSearchTokens(query);
  return (searchKey) => tokens.every((token) => searchKey.includes(token));
}
