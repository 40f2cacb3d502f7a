import type { Period } from '@philanthropy/core/calendar/period';
import { sumMinor, type Minor } from '@philanthropy/core/money/minor';
import { listIntervalLabels } from '@philanthropy/core/reports/periods';
import type { GivingSummary } from '@philanthropy/core/reports/schemas';

interface Subtotal {
  /** From 1: the quarter within a year, or the month within a quarter. */
  interval: number;
  cause: string;
  total_minor: Minor;
  grant_count: number;
}

export function summarizeGiving(period: Period, subtotals: readonly Subtotal[]): GivingSummary {
  const sumMatching = (isMatch: (subtotal: Subtotal) => boolean): Minor =>
    sumMinor(subtotals.filter(isMatch).map((subtotal) => subtotal.total_minor));

  const causes = [...new Set(subtotals.map((subtotal) => subtotal.cause))].sort();
  return {
    year: period.year,
    total_minor: sumMinor(subtotals.map((subtotal) => subtotal.total_minor)),
    grant_count: subtotals.reduce((count, subtotal) => count + subtotal.grant_count, 0),
    by_cause: causes
      .map((cause) => ({ cause, total_minor: sumMatching((subtotal) => subtotal.cause === cause) }))
      .sort((left, right) => right.total_minor - left.total_minor),
    by_interval: listIntervalLabels(period).map((_, index) =>
      sumMatching((subtotal) => subtotal.interval === index + 1),
    ),
  };
}
