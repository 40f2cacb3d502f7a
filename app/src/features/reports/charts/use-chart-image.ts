import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Chart } from './chart';
import { loadChartRenderer } from './load-chart-renderer';

/** The URI of `chart` as an image. The engine loads with the first chart that has a width. */
export function useChartImage(chart: Chart): UseQueryResult<string> {
  return useQuery({
    queryKey: ['chart', chart],
    queryFn: async () => (await loadChartRenderer())(chart),
    enabled: chart.width > 0,
    staleTime: 'static',
    networkMode: 'always',
  });
}
