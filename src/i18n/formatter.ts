import {
  countDaysBetween,
  getWeekday,
  toArabicDigits,
  toCairoDate,
  toCairoTime,
  toLocalMobile,
  toWesternDigits,
  type CalendarDate,
  type ClockTime,
} from '@dosseh/domain';
import { I18n, useMakePlural as createPluralizer } from 'i18n-js';
import { ar } from 'make-plural/cardinals';
import type { Settings } from '../services/storage/storedSettings';
import { MONTH_NAMES, WEEKDAY_NAMES } from './ar/dates';
import { CATALOG, type MessageKey } from './catalog';

/** A number follows the digit setting. A string is inserted as it is. */
export type MessageParameters = Record<string, string | number>;

export interface DateFormat {
  hasWeekday?: boolean;
  hasYear?: boolean;
}

/** Applies the digit setting and Cairo time to everything that the app shows. */
export interface Formatter {
  t: (key: MessageKey, parameters?: MessageParameters) => string;
  formatDigits: (value: string | number) => string;
  /** Groups thousands, and shows two decimals only for a fraction. */
  formatNumber: (value: number) => string;
  formatMobile: (mobile: string) => string;
  formatDate: (date: CalendarDate, format?: DateFormat) => string;
  /** Returns today, tomorrow or yesterday, or else the date, with its year only when that is not `today`'s. */
  formatRelativeDate: (date: CalendarDate, today: CalendarDate) => string;
  formatTime: (time: ClockTime) => string;
  formatTimeParts: (time: ClockTime) => { clock: string; period: string };
  formatCountdown: (seconds: number) => string;
  formatDateTime: (timestamp: number, format?: DateFormat) => string;
}

/** Keeps a number or a code in left-to-right order inside Arabic text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Joins the non-empty values with the Arabic comma. */
export function joinValues(...values: (string | null | undefined | false)[]): string {
  return values.filter(Boolean).join('، ');
}

export function createFormatter(digits: Settings['digits']): Formatter {
  const isArabic = digits === 'arabic';
  const formatDigits: Formatter['formatDigits'] = (value) =>
    (isArabic ? toArabicDigits : toWesternDigits)(String(value));

  const i18n = new I18n({ ar: CATALOG }, { locale: 'ar', defaultLocale: 'ar' });
  i18n.pluralization.register('ar', (...context) => [
    ...createPluralizer({ pluralizer: ar })(...context),
    'other',
  ]);
  // One pass, so that a user's text that holds `{{name}}` or `$&` stays as typed.
  i18n.interpolate = (_i18n, message, parameters: MessageParameters) =>
    formatDigits(message).replace(/\{\{(\w+)\}\}/g, (_placeholder, name: string) => {
      const value = parameters[name];
      if (value === undefined) throw new Error(`Message parameter ${name} is missing`);
      return typeof value === 'number' ? formatDigits(value) : value;
    });
  const t: Formatter['t'] = (key, parameters) => i18n.t(key, parameters);

  const formatDate: Formatter['formatDate'] = (date, { hasWeekday = false, hasYear = true } = {}) => {
    const [year, month, day] = date.split('-').map(Number);
    const parts = [
      hasWeekday && WEEKDAY_NAMES[getWeekday(date)],
      day,
      MONTH_NAMES[Number(month) - 1],
      hasYear && year,
    ];
    return formatDigits(parts.filter(Boolean).join(' '));
  };

  const formatTimeParts: Formatter['formatTimeParts'] = (time) => ({
    clock: formatDigits(`${Number(time.slice(0, 2)) % 12 || 12}${time.slice(2)}`),
    period: t(time < '12:00' ? 'common.morning' : 'common.evening'),
  });

  const formatTime: Formatter['formatTime'] = (time) => {
    const { clock, period } = formatTimeParts(time);
    return `${clock}\u00a0${period.charAt(0)}`;
  };

  return {
    t,
    formatDigits,
    formatDate,
    formatTime,
    formatTimeParts,
    formatNumber: (value) => {
      const text = value
        .toFixed(Number.isInteger(value) ? 0 : 2)
        .replace(/\B(?=(\d{3})+(?!\d))/g, isArabic ? '٬' : ',');
      return formatDigits(isArabic ? text.replace('.', '٫') : text);
    },
    formatCountdown: (seconds) =>
      formatDigits(`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`),
    formatMobile: (mobile) => isolateLeftToRight(formatDigits(toLocalMobile(mobile))),
    formatRelativeDate: (date, today) => {
      const key = (['common.yesterday', 'common.today', 'common.tomorrow'] as const)[
        countDaysBetween(today, date) + 1
      ];
      return key === undefined
        ? formatDate(date, { hasYear: date.slice(0, 4) !== today.slice(0, 4) })
        : t(key);
    },
    formatDateTime: (timestamp, format) =>
      joinValues(formatDate(toCairoDate(timestamp), format), formatTime(toCairoTime(timestamp))),
  };
}

export const FORMATTERS = { arabic: createFormatter('arabic'), western: createFormatter('western') };
