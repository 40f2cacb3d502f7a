import type { Chart, ChartWorkerReply } from './chart';

let sharedWorker: Worker | undefined;

/** The engine takes seconds to start on a slow device, so it runs in a worker. */
export function requestChartImage(chart: Chart): Promise<string> {
  const worker = (sharedWorker ??= new Worker(new URL('./chart-worker', window.location.href)));
  const { port1: receivingPort, port2: replyPort } = new MessageChannel();

  return new Promise((resolve, reject) => {
    function handleWorkerError(): void {
      if (sharedWorker === worker) sharedWorker = undefined;
      worker.terminate();
      reject(new Error('The chart worker failed to load or crashed'));
    }
    worker.addEventListener('error', handleWorkerError);
    receivingPort.onmessage = ({ data: reply }: MessageEvent<ChartWorkerReply>) => {
      worker.removeEventListener('error', handleWorkerError);
      receivingPort.close();
      if ('uri' in reply) resolve(reply.uri);
      else reject(new Error(reply.errorMessage));
    };
    worker.postMessage(chart, [replyPort]);
  });
}
