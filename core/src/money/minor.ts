declare const minorBrand: unique symbol;

/** An integer count of a currency's minor units. The brand keeps major amounts out. */
export type Minor = number & { readonly [minorBrand]: true };

/** The only way to make a `Minor`. Throws unless `value` is a safe integer. */
export function toMinor(value: number): Minor {
  if (!Number.isSafeInteger(value)) {
    throw new RangeError('value must be a safe integer count of minor units');
  }
  // Adding zero turns -0 into 0, which would otherwise be formatted with a minus sign.
  return (value + 0) as Minor;
}

export function sumMinor(amounts: readonly Minor[]): Minor {
  return toMinor(amounts.reduce<number>((total, amount) => total + amount, 0));
}

export const ZERO_MINOR = toMinor(0);

/** The largest amount of one record. */
export const MAX_RECORD_MINOR = toMinor(10 ** 13);

/** The most that one fund can ever receive. A double holds 15 decimal digits exactly. */
export const MAX_FUND_MINOR = toMinor(10 ** 15 - 1);
