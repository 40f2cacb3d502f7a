import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Chart } from './chart';
import { loadChartRenderer } from './load-chart-renderer';

/** The URI of a chart as an image. The engine loads with the first chart that has a width. */
export function useChartImage({ items, ...layout }: Chart): UseQueryResult<string> {
  // Only what is drawn is in the key, so a label that loads later does not blank the image.
  const chart = { ...layout, items: items.map(({ value, color }) => ({ value, color })) };
  return useQuery({
    queryKey: ['chart', chart],
    queryFn: async () => (await loadChartRenderer())(chart),
    enabled: chart.width > 0,
    staleTime: 'static',
    networkMode: 'always',
  });
}
