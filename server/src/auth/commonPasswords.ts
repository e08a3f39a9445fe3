import { parseMobile } from '@dosseh/domain';
import { dictionary } from '@zxcvbn-ts/language-common';

const LEAKED_PASSWORDS = new Set(dictionary['passwords-common']);
const PRODUCT_NAME_PATTERN = /^(dosseh|دوسيه)\P{L}*$/u;
// The list leaves out the repetitions and sequences that zxcvbn detects by rule.
const REPETITION_PATTERN = /^(.{1,4})\1+$/su;
const SEQUENCES = ['01234567890', '09876543210', 'abcdefghijklmnopqrstuvwxyz'];

/** `normalizedPassword` has ASCII digits. */
export function isCommonPassword(normalizedPassword: string): boolean {
  const password = normalizedPassword.toLowerCase();
  return (
    LEAKED_PASSWORDS.has(password) ||
    PRODUCT_NAME_PATTERN.test(password) ||
    REPETITION_PATTERN.test(password) ||
    SEQUENCES.some((sequence) => sequence.includes(password)) ||
    parseMobile(password) !== null
  );
}
