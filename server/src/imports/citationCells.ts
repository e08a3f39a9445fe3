import type { CaseCitation } from '@dosseh/domain';
import type { Cell } from '../spreadsheets/sheet';
import { CellError, unformatInteger } from './cellValues';

export type ParsedYear = { caseYear: number; yearKind?: 'judicial' };

const JUDICIAL_MARK = String.raw`(ق(?:ضائي[ةه])?\.?)`;
const YEAR_SUFFIX = String.raw`(?: ?(?:${JUDICIAL_MARK}|م)(?= |$))?`;
const YEAR = new RegExp(String.raw`^(?:ل?سن[ةه] ?)?(\d{1,4})${YEAR_SUFFIX}$`);
const CITATION = new RegExp(
  String.raw`^(?:رقم ?|no\.? ?)?(\d+) ?(?:([/\\\-–])|ل?سن[ةه]|لعام|of) ?(\d+)${YEAR_SUFFIX}(?: (\p{L}.*))?$`,
  'iu',
);
/** How a case number such as 12/2026 looks in a CSV file after a spreadsheet program took it for a date. */
const DATE_TEXT =
  /^(?:\d+[-/]\d+[-/]\d{4}|\d{4}-\d\d-\d\d|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)-\d+)$/i;

function isCalendarYear(year: number): boolean {
  return year >= 1950 && year <= 2050;
}

function createYear(caseYear: number, judicialMark: string | undefined): ParsedYear {
  const isJudicialYear = caseYear >= 1 && caseYear < 200;
  if (!isJudicialYear && !isCalendarYear(caseYear)) throw new CellError('invalid_year');
  return { caseYear, yearKind: judicialMark === undefined ? undefined : 'judicial' };
}

export function parseYearCell(cell: Cell): ParsedYear {
  const [, year, judicialMark] = YEAR.exec(unformatInteger(cell)) ?? [];
  return createYear(Number(year), judicialMark);
}

interface CitationContext {
  /** The value of the row's year column. */
  statedYear: number | undefined;
  /** Whether the row's court may number its cases by judicial year. */
  allowsJudicialYear: () => boolean;
}

/** Right-to-left typing often stores «number/year» as «year/number». */
function isYearFirst(
  first: number,
  second: number,
  { statedYear, allowsJudicialYear }: CitationContext,
): boolean {
  if (statedYear !== undefined) return first === statedYear && second !== statedYear;
  if (!isCalendarYear(first) || isCalendarYear(second)) return false;
  // 2026/143 is case 2026 of judicial year 143, or case 143 of 2026.
  if (second < 200 && allowsJudicialYear()) throw new CellError('ambiguous_case_number');
  return true;
}

/** Splits «1234 لسنة 2026 مدني كلي» or «1234/2026» into its parts. Any other text with a digit is the number. */
export function parseCitationCell(cell: Cell, context: CitationContext): Partial<CaseCitation> {
  const text = unformatInteger(cell);
  if (DATE_TEXT.test(text)) throw new CellError('converted_to_date');
  const [, first, slash, second, judicialMark, classification] = CITATION.exec(text) ?? [];
  if (first === undefined || second === undefined) {
    if (!/\d/.test(text) || /سن[ةه]/.test(text)) throw new CellError('invalid_case_number');
    return { caseNumber: text.replace(/^رقم ?/, '') };
  }

  const isReversed =
    slash !== undefined && judicialMark === undefined && isYearFirst(Number(first), Number(second), context);
  const year = createYear(Number(isReversed ? first : second), judicialMark);
  if (context.statedYear !== undefined && context.statedYear !== year.caseYear)
    throw new CellError('conflicting_year');
  return { caseNumber: isReversed ? second : first, ...year, classification };
}
