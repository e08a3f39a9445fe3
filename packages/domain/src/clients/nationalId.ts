import { dateField } from '../records/fields';

// Century, birth date, governorate code (88 is abroad), then a serial number and a check digit.
const NATIONAL_ID_PATTERN = /^([23])(\d\d)(\d\d)(\d\d)(?:0[1-4]|1[1-9]|2[1-9]|3[1-5]|88)\d{5}$/;

/** Checks the birth date and the governorate. The check digit is ignored: its algorithm is unpublished. */
export function hasValidNationalIdStructure(nationalId: string): boolean {
  const match = NATIONAL_ID_PATTERN.exec(nationalId);
  if (match === null) return false;
  const [, century, year, month, day] = match;
  return dateField.safeParse(`${century === '2' ? 19 : 20}${year}-${month}-${day}`).success;
}
