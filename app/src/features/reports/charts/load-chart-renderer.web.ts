import canvasKitAsset from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';
import type { ChartRenderer } from './chart';

/** Skia reads CanvasKit when it is imported, so the engine loads first. Each loads only once. */
export async function loadChartRenderer(): Promise<ChartRenderer> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitAsset).uri });
  return (await import('./render-chart')).renderChart;
}
