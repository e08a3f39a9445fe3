import type { Formatter } from './formatter';

/** Formats the EGP `amount` with the currency symbol, as in «٢٬٥٠٠٫٥٠ ج.م». */
export function formatAmount({ t, formatNumber }: Formatter, amount: number): string {
  return `${formatNumber(amount)}\u00a0${t('fees.currency')}`;
}
