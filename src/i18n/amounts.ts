import { formatAmountInWords } from '@dosseh/domain';
import type { Formatter } from './formatter';

/** Formats the EGP `amount` with the currency symbol, as in «٢٬٥٠٠٫٥٠ ج.م». */
export function formatAmount({ t, formatNumber }: Formatter, amount: number): string {
  return `${formatNumber(amount)}\u00a0${t('fees.currency')}`;
}

/** Returns the initial text of an amount field. It has no group separators, which an edit would misplace. */
export function formatAmountInput({ formatNumber }: Formatter, amount: number | undefined): string {
  return amount === undefined ? '' : formatNumber(amount).replace(/[,٬]/g, '');
}

/** Returns the words of `amount` between «فقط» and «لا غير», as a receipt or a contract states them. */
export function describeAmountInWords({ t }: Formatter, amount: number): string {
  return t('fees.amountInWords', { words: formatAmountInWords(amount) });
}
