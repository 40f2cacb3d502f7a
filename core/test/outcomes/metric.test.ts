import { expect, test } from 'vitest';
import { formatMetric } from '../../src/outcomes/format-metric';
import { checkMetricComplete } from '../../src/outcomes/rules';

test.each([
  [{ metric_value: 1200, metric_label: 'pupils' }, '1,200 pupils'],
  [{ metric_value: 0, metric_label: 'evictions' }, '0 evictions'],
  [{ metric_value: 12.75, metric_label: null }, '12.75'],
  [{ metric_value: null, metric_label: null }, ''],
])('the metric %j is formatted as "%s"', (metric, expected) => {
  expect(formatMetric(metric)).toBe(expected);
});

test.each([
  [{}, []],
  [{ metric_value: 0, metric_label: 'evictions' }, []],
  [{ metric_value: 0 }, ['metric_label']],
  [{ metric_label: 'pupils' }, ['metric_value']],
])('the metric %j lacks the fields %j', (metric, expected) => {
  const refusal = checkMetricComplete({ summary: 'It went well.', ...metric });

  expect(Object.keys(refusal?.fields ?? {})).toEqual(expected);
});
