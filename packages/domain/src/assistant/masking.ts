import { escapeMarkup } from '../templates/markup';
import { toWesternDigits } from '../text';
import { findNameRanges, type TextRange } from './nameMatching';

export interface MaskedText {
  text: string;
  /** The text that the token numbered n replaced is at index n - 1. */
  originals: string[];
}

const SEPARATOR = String.raw`[\s().\-\u061c\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2066-\u2069]{0,3}`;
const NATIONAL_ID = new RegExp(String.raw`(?<!\d)(?:\d{14}|[23](?:${SEPARATOR}\d){13})(?!\d)`, 'g');
const MOBILE = new RegExp(
  String.raw`(?<!\d)(?:(?:\+|00)?2${SEPARATOR}0${SEPARATOR})?(?:0${SEPARATOR})?1[0125](?:${SEPARATOR}\d){8}(?!\d)`,
  'g',
);
/** Tolerates what a model does to a token: other digits, other separators, added braces or backslashes. */
const TOKEN =
  /(?:\{\{)?(?:\\?\[|\{\{)\s*(?:اسم|رقم[\\_ ]*قومي|موبايل)[\\_ ]*([\d٠-٩۰-۹]+)\s*(?:\\?\]|\}\})(?:\}\})?/g;

function findRanges(text: string, pattern: RegExp): TextRange[] {
  return Array.from(text.matchAll(pattern), ({ 0: match, index }) => ({
    start: index,
    end: index + match.length,
  }));
}

/** Replaces the names in `nameKeys`, and every national ID and mobile number, with numbered tokens. */
export function maskText(text: string, nameKeys: ReadonlySet<string>): MaskedText {
  // The conversion keeps every index.
  const westernText = toWesternDigits(text);
  const rangesByLabel = {
    // Text that already looks like a token is masked too, so that it is restored as it was.
    اسم: [...findRanges(text, TOKEN), ...findNameRanges(text, nameKeys)],
    رقم_قومي: findRanges(westernText, NATIONAL_ID),
    موبايل: findRanges(westernText, MOBILE),
  };
  const labeledRanges = Object.entries(rangesByLabel)
    .flatMap(([label, ranges]) => ranges.map((range) => ({ ...range, label })))
    .sort((first, second) => first.start - second.start || second.end - first.end);

  const originals: string[] = [];
  let maskedText = '';
  let position = 0;
  for (const { start, end, label } of labeledRanges) {
    if (end <= position) continue;
    const original = text.slice(Math.max(start, position), end);
    if (!originals.includes(original)) originals.push(original);
    maskedText += `${text.slice(position, start)}[${label}_${originals.indexOf(original) + 1}]`;
    position = end;
  }
  return { text: maskedText + text.slice(position), originals };
}

/** Puts `originals` back into the model's markup. A token that the model invented stays as it is. */
export function restoreMaskedText(markup: string, originals: readonly string[]): string {
  return markup.replace(TOKEN, (token, digits: string) => {
    const original = originals[Number(toWesternDigits(digits)) - 1];
    return original === undefined ? token : escapeMarkup(original.replace(/\s+/g, ' '));
  });
}
