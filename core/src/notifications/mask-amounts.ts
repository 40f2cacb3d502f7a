// A number after a currency sign or code, or one written like money, as in a reason that staff typed.
const AMOUNT = /(?:[A-Z]{0,3}\p{Sc}|\b[A-Z]{3,4}\s)\d+(?:[.,]\d+)*|\d+(?:[.,]\d{2,3})+|\d{5,}/gu;

/** Replaces every amount in `text` with `mask`. Days, years and small counts stay. */
export function maskAmounts(text: string, mask: string): string {
  return text.replace(AMOUNT, mask);
}
