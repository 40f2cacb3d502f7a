import type { Minor } from './minor';

/** `part` as a percentage of `whole` to one decimal, rounded half up in integers. */
export function getSharePercent(part: Minor, whole: Minor): number | null {
  if (whole === 0) return null;
  const tenthsOfPercent = (BigInt(part) * 2000n + BigInt(whole)) / (BigInt(whole) * 2n);
  return Number(tenthsOfPercent) / 10;
}

export function formatShare(part: Minor, whole: Minor, locale = 'en-US'): string {
  const percent = getSharePercent(part, whole);
  return percent === null
    ? '—'
    : `${percent.toLocaleString(locale, { minimumFractionDigits: 1 })}%`;
}
