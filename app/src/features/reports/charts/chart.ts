export interface Chart {
  kind: 'donut' | 'bars';
  width: number;
  height: number;
  items: { value: number; color: string }[];
}

export type ChartWorkerReply = { uri: string } | { errorMessage: string };
