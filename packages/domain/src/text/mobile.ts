import { normalizeDigitString } from './digits';

const TYPED_MOBILE_PATTERN = /^(?:\+20|0020|20)?0?(1[0125]\d{8})$/;

/** Returns an Egyptian mobile number as `+201…`, or null when `text` is not one. */
export function parseMobile(text: string): string | null {
  const subscriberNumber = TYPED_MOBILE_PATTERN.exec(normalizeDigitString(text).replaceAll('.', ''))?.[1];
  return subscriberNumber === undefined ? null : `+20${subscriberNumber}`;
}

/** Converts `+201…` to the `01…` form that people dial inside Egypt. */
export function toLocalMobile(mobile: string): string {
  return mobile.replace(/^\+2/, '');
}
