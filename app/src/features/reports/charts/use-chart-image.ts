import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { PixelRatio } from 'react-native';
import type { Chart } from './chart';
import { requestChartImage } from './request-chart-image';

/** The URI of a chart as an image. The engine loads with the first chart that has a width. */
export function useChartImage({ items, ...layout }: Chart): UseQueryResult<string> {
  // Only what is drawn is in the key, so a label that loads later does not blank the image.
  const chart = { ...layout, items: items.map(({ value, color }) => ({ value, color })) };
  return useQuery({
    queryKey: ['chart', chart],
    queryFn: () =>
      requestChartImage({
        ...chart,
        width: PixelRatio.getPixelSizeForLayoutSize(chart.width),
        height: PixelRatio.getPixelSizeForLayoutSize(chart.height),
      }),
    enabled: chart.width > 0,
    staleTime: 'static',
    networkMode: 'always',
  });
}
