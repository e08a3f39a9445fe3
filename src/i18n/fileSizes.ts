import type { Formatter } from './formatter';

export function formatFileSize({ t, formatNumber }: Formatter, byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1024);
  if (kilobytes < 1000) return t('documents.kilobytes', { size: kilobytes });
  return t('documents.megabytes', { size: formatNumber(kilobytes / 1024) });
}
