import { getPeriodRange, type Period } from '../calendar/period';
import type { Report } from './schemas';

const QUARTER_LABELS = ['Q1', 'Q2', 'Q3', 'Q4'];
const MONTH_LABELS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** `2026` or `Q3 2026`. */
export function formatPeriod({ year, quarter }: Period): string {
  return quarter ? `Q${quarter} ${year}` : String(year);
}

export function getPreviousPeriod({ year, quarter }: Period): Period {
  if (!quarter) return { year: year - 1 };
  return quarter === 1 ? { year: year - 1, quarter: 4 } : { year, quarter: quarter - 1 };
}

/** The quarters of a year, or the months of a quarter. */
export function listIntervalLabels({ quarter }: Period): string[] {
  return quarter ? MONTH_LABELS.slice((quarter - 1) * 3, quarter * 3) : QUARTER_LABELS;
}

type DatedPeriod = Period & Pick<Report, 'as_of'>;

export function isPeriodOver(report: DatedPeriod): boolean {
  return report.as_of > getPeriodRange(report).lastDay;
}

export function buildReportFileName(report: DatedPeriod, extension: string): string {
  const periodText = report.quarter ? `${report.year}-q${report.quarter}` : report.year;
  return `giving-report-${periodText}-as-of-${report.as_of}.${extension}`;
}
