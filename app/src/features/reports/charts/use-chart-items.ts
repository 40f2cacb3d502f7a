import type { Period } from '@philanthropy/core/calendar/period';
import type { Minor } from '@philanthropy/core/money/minor';
import { formatShare } from '@philanthropy/core/money/share';
import { buildCauseSlices } from '@philanthropy/core/reports/breakdown';
import { listIntervalLabels } from '@philanthropy/core/reports/periods';
import type { GivingSummary } from '@philanthropy/core/reports/schemas';
import { useCauses } from '@/features/causes/use-causes';
import { DEVICE_LOCALE } from '@/platform/locale';
import { usePalette } from '@/ui/theme';

export interface ChartItem {
  label: string;
  value: Minor;
  shareText: string;
  color: string;
}

/** The slices of the donut and the bars, in the current palette. */
export function useChartItems(summary: GivingSummary & Period): {
  causeItems: ChartItem[];
  intervalItems: ChartItem[];
} {
  const palette = usePalette();
  const { getCauseLabel } = useCauses();
  const intervalLabels = listIntervalLabels(summary);

  function createItem(label: string, value: Minor, color = palette.accent): ChartItem {
    return {
      label,
      value,
      color,
      shareText: formatShare(value, summary.total_minor, DEVICE_LOCALE),
    };
  }
  return {
    causeItems: buildCauseSlices(summary.by_cause).map(({ cause, total_minor, colorIndex }) =>
      createItem(getCauseLabel(cause), total_minor, palette.charts[colorIndex]),
    ),
    intervalItems: summary.by_interval.map((total, index) =>
      createItem(String(intervalLabels[index]), total),
    ),
  };
}
