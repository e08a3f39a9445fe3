const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;
const DIRECTION_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

/** Converts Arabic-Indic and Persian digits to ASCII digits. */
export function toWesternDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => {
    const codePoint = digit.charCodeAt(0);
    return String(codePoint - (codePoint >= PERSIAN_ZERO ? PERSIAN_ZERO : ARABIC_INDIC_ZERO));
  });
}

export function toArabicDigits(text: string): string {
  return text.replace(/\d/g, (digit) => String.fromCharCode(ARABIC_INDIC_ZERO + Number(digit)));
}

export function removeDirectionMarks(text: string): string {
  return text.replace(DIRECTION_MARKS, '');
}

/** Normalizes a typed or pasted code, ID or phone number: ASCII digits and no separators. */
export function normalizeDigitString(text: string): string {
  return toWesternDigits(removeDirectionMarks(text)).replace(/[\s\-\u2010-\u2015()]/g, '');
}
