import { PIASTRES_PER_POUND, toPiastres } from './amounts';

/** The forms of a masculine counted noun. */
interface CountedNoun {
  one: string;
  dual: string;
  plural: string;
  accusative: string;
  singular: string;
}

function createNoun(singular: string, plural: string, one = singular): CountedNoun {
  return { one, dual: `${singular}ان`, plural, accusative: `${singular}ًا`, singular };
}

const POUND = createNoun('جنيه', 'جنيهات', 'جنيه واحد');
const PIASTRE = createNoun('قرش', 'قروش', 'قرش واحد');
const SCALES = [
  { size: 1e9, noun: createNoun('مليار', 'مليارات') },
  { size: 1e6, noun: createNoun('مليون', 'ملايين') },
  { size: 1e3, noun: createNoun('ألف', 'آلاف') },
];
const AMOUNT_LIMIT = 1e12;

const UNITS = ['', 'واحد', 'اثنان', 'ثلاثة', 'أربعة', 'خمسة', 'ستة', 'سبعة', 'ثمانية', 'تسعة'];
const BELOW_TWENTY = [
  ...UNITS,
  'عشرة',
  'أحد عشر',
  'اثنا عشر',
  ...UNITS.slice(3).map((unit) => `${unit} عشر`),
];
const TENS = ['', '', 'عشرون', 'ثلاثون', 'أربعون', 'خمسون', 'ستون', 'سبعون', 'ثمانون', 'تسعون'];
const HUNDREDS = [
  '',
  'مائة',
  'مائتان',
  'ثلاثمائة',
  'أربعمائة',
  'خمسمائة',
  'ستمائة',
  'سبعمائة',
  'ثمانمائة',
  'تسعمائة',
];

function joinWithConjunction(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' و');
}

/** Directly before the counted noun, a dual loses its ن and an accusative its tanwin. */
function toConstructState(words: string): string {
  return words.replace(/ان$/, 'ا').replace(/ًا$/, '');
}

function formatCardinal(count: number): string {
  const lastTwoDigits = count % 100;
  return joinWithConjunction(
    ...SCALES.map(({ size, noun }) => formatCount(Math.floor(count / size) % 1000, noun)),
    HUNDREDS[Math.floor(count / 100) % 10],
    BELOW_TWENTY[lastTwoDigits] ??
      joinWithConjunction(UNITS[count % 10], TENS[Math.floor(lastTwoDigits / 10)]),
  );
}

/** The last two digits of `count` select the form of `noun`. Returns the empty string for zero. */
function formatCount(count: number, noun: CountedNoun): string {
  if (count === 0) return '';
  const lastTwoDigits = count % 100;
  if (lastTwoDigits === 0) return `${toConstructState(formatCardinal(count))} ${noun.singular}`;
  if (lastTwoDigits <= 2) {
    return joinWithConjunction(
      formatCount(count - lastTwoDigits, noun),
      lastTwoDigits === 1 ? noun.one : noun.dual,
    );
  }
  return `${formatCardinal(count)} ${lastTwoDigits <= 10 ? noun.plural : noun.accusative}`;
}

/** Returns the EGP `amount` in Arabic words (تفقيط). The caller adds «فقط … لا غير». */
export function formatAmountInWords(amount: number): string {
  const piastres = toPiastres(amount);
  const pounds = Math.floor(piastres / PIASTRES_PER_POUND);
  if (!(pounds >= 0 && pounds < AMOUNT_LIMIT)) {
    throw new RangeError(`amount must be at least 0 and less than ${AMOUNT_LIMIT}, received ${amount}`);
  }
  if (piastres === 0) return `صفر ${POUND.singular}`;
  return joinWithConjunction(formatCount(pounds, POUND), formatCount(piastres % PIASTRES_PER_POUND, PIASTRE));
}
