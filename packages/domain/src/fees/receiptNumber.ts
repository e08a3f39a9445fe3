/** 25 base-36 digits hold the 128 bits of a UUID. */
const RECEIPT_NUMBER_LENGTH = 25;

/** Encodes the whole `paymentId`, so two payments never share a number and no device needs a counter. */
export function formatReceiptNumber(paymentId: string): string {
  return BigInt(`0x${paymentId.replace(/-/g, '')}`)
    .toString(36)
    .toUpperCase()
    .padStart(RECEIPT_NUMBER_LENGTH, '0')
    .replace(/.{5}(?!$)/g, '$&-');
}
