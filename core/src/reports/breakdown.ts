import { sumMinor, toMinor, type Minor } from '../money/minor';
import { formatShare } from '../money/share';
import type { GivingSummary, Report } from './schemas';

export const NAMED_SLICE_COUNT = 5;
const OTHER_CAUSE = 'other';

export interface CauseSlice {
  cause: string;
  total_minor: Minor;
  /** Into the palette's chart colours. */
  colorIndex: number;
}

/** Gives each of the top five causes a colour. All others share the colour of "Other". */
export function colorCauses(causes: GivingSummary['by_cause']): CauseSlice[] {
  const named = causes.filter(({ cause }) => cause !== OTHER_CAUSE).slice(0, NAMED_SLICE_COUNT);
  return causes.map((total) => ({
    ...total,
    colorIndex: named.includes(total) ? named.indexOf(total) : NAMED_SLICE_COUNT,
  }));
}

/** The top five causes and "Other". Together they make the total. */
export function buildCauseSlices(causes: GivingSummary['by_cause']): CauseSlice[] {
  const slices = colorCauses(causes);
  const named = slices.filter((slice) => slice.colorIndex < NAMED_SLICE_COUNT);
  const others = slices.filter((slice) => slice.colorIndex === NAMED_SLICE_COUNT);
  if (others.length === 0) return named;
  const total_minor = sumMinor(others.map((slice) => slice.total_minor));
  return [...named, { cause: OTHER_CAUSE, total_minor, colorIndex: NAMED_SLICE_COUNT }];
}

/** `+12.5%` on the period before, or a dash when that period had no grants. */
export function formatChange(
  { total_minor, previous }: Pick<Report, 'total_minor' | 'previous'>,
  locale?: string,
): string {
  const difference = total_minor - previous.total_minor;
  const percentText = formatShare(toMinor(Math.abs(difference)), previous.total_minor, locale);
  if (difference === 0 || previous.total_minor === 0) return percentText;
  return `${difference > 0 ? '+' : '−'}${percentText}`;
}
