/** The entry point of the web worker that draws charts. Each message brings a port for its reply. */
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import type { Chart, ChartWorkerReply } from './chart';
import { renderChart } from './render-chart';

async function buildReply(chart: Chart): Promise<ChartWorkerReply> {
  try {
    await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
    // Skia reads CanvasKit when it is evaluated, which `inlineRequires` defers until this call.
    return { uri: await renderChart(chart) };
  } catch (error) {
    return { errorMessage: String(error) };
  }
}

self.onmessage = async ({ data: chart, ports: [replyPort] }: MessageEvent<Chart>) => {
  replyPort?.postMessage(await buildReply(chart));
};
