import type { ChartRenderer } from './chart';
import { renderChart } from './render-chart';

export async function loadChartRenderer(): Promise<ChartRenderer> {
  return renderChart;
}
