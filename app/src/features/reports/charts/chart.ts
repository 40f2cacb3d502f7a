export interface Chart {
  kind: 'donut' | 'bars';
  /** In points. */
  width: number;
  height: number;
  items: { value: number; color: string }[];
}

/** Resolves to the data URI of a PNG at the device's pixel density. */
export type ChartRenderer = (chart: Chart) => Promise<string>;
