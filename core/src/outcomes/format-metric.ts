import type { OutcomeContent } from './schemas';

export function formatMetricValue(value: number, locale = 'en-US'): string {
  return value.toLocaleString(locale, { maximumFractionDigits: 6 });
}

/** `1,200 pupils reached their reading age`. Empty for an outcome with no metric. */
export function formatMetric(
  { metric_label, metric_value }: Omit<OutcomeContent, 'summary'>,
  locale?: string,
): string {
  const valueText = typeof metric_value === 'number' && formatMetricValue(metric_value, locale);
  return [valueText, metric_label].filter(Boolean).join(' ');
}
