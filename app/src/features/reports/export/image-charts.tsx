import { formatShare } from '@philanthropy/core/money/share';
import type { Report } from '@philanthropy/core/reports/schemas';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DEVICE_LOCALE } from '@/platform/locale';
import { formatVisibleAmount } from '@/ui/amount';
import { useChartImage } from '../charts/use-chart-image';
import { useChartItems } from '../charts/use-chart-items';
import { CapturableImage } from './capturable-image';
import { BARS_SIZE, DONUT_SIZE, imageStyles as styles } from './image-styles';
import { ImageText } from './image-text';

const MAX_REGIONS = 3;

interface LegendLineProps {
  label: string;
  shareText: string;
  color?: string;
  amountText?: string;
}

function LegendLine({ label, shareText, color, amountText }: LegendLineProps): ReactNode {
  return (
    <View style={styles.line}>
      {color !== undefined && <View style={[styles.swatch, { backgroundColor: color }]} />}
      <ImageText style={styles.fill}>{label}</ImageText>
      <ImageText variant="strong">{amountText}</ImageText>
      <ImageText tone="muted" style={styles.share}>
        {shareText}
      </ImageText>
    </View>
  );
}

interface ImageChartsProps {
  report: Report;
  includesAmounts: boolean;
  /** Called once both charts are on screen, or have failed. */
  onReady: () => void;
}

export function ImageCharts({ report, includesAmounts, onReady }: ImageChartsProps): ReactNode {
  const { currency, total_minor, by_cause, by_region } = report;
  const { causeItems, intervalItems } = useChartItems(report);
  const donut = useChartImage({ kind: 'donut', ...DONUT_SIZE, items: causeItems });
  const bars = useChartImage({ kind: 'bars', ...BARS_SIZE, items: intervalItems });
  const [isDonutLoaded, setIsDonutLoaded] = useState(false);
  const [areBarsLoaded, setAreBarsLoaded] = useState(false);

  const isReady = (isDonutLoaded || donut.isError) && (areBarsLoaded || bars.isError);
  useEffect(() => {
    if (isReady) onReady();
  }, [isReady, onReady]);

  return (
    <>
      <View style={styles.band}>
        <View style={[styles.columns, styles.centered]}>
          <View style={[DONUT_SIZE, styles.centered]}>
            {donut.isSuccess && (
              <CapturableImage uri={donut.data} onLoadEnd={() => setIsDonutLoaded(true)} />
            )}
            <ImageText variant="figure">{by_cause.length}</ImageText>
            <ImageText variant="eyebrow" tone="brass">
              {by_cause.length === 1 ? 'cause' : 'causes'}
            </ImageText>
          </View>
          <View style={[styles.fill, styles.stack]}>
            {causeItems.map((item) => (
              <LegendLine
                key={item.label}
                {...item}
                amountText={includesAmounts ? formatVisibleAmount(item.value, currency) : undefined}
              />
            ))}
          </View>
        </View>
      </View>
      <View style={styles.band}>
        <View style={styles.columns}>
          {bars.isSuccess && (
            <View style={styles.stack}>
              <ImageText variant="eyebrow" tone="brass">
                {report.quarter ? 'By month' : 'By quarter'}
              </ImageText>
              <View>
                <View style={BARS_SIZE}>
                  <CapturableImage uri={bars.data} onLoadEnd={() => setAreBarsLoaded(true)} />
                </View>
                <View style={styles.axis}>
                  {intervalItems.map(({ label }) => (
                    <ImageText key={label} variant="caption" tone="muted">
                      {label}
                    </ImageText>
                  ))}
                </View>
              </View>
            </View>
          )}
          <View style={[styles.fill, styles.stack]}>
            <ImageText variant="eyebrow" tone="brass">
              {by_region.length > MAX_REGIONS ? 'Leading regions' : 'By region'}
            </ImageText>
            {by_region.slice(0, MAX_REGIONS).map((row) => (
              <LegendLine
                key={row.region}
                label={row.region}
                shareText={formatShare(row.total_minor, total_minor, DEVICE_LOCALE)}
              />
            ))}
          </View>
        </View>
      </View>
    </>
  );
}
