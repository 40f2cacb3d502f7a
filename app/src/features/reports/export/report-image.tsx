import { formatMetricValue } from '@philanthropy/core/outcomes/format-metric';
import { selectImageContent, type ImageOptions } from '@philanthropy/core/reports/image-content';
import type { Report, ReportedOutcome } from '@philanthropy/core/reports/schemas';
import { LIGHT_PALETTE } from '@philanthropy/core/theme/palette';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { DEVICE_LOCALE, formatLocalDay } from '@/platform/locale';
import { PaletteContext } from '@/ui/theme';
import { ImageCharts } from './image-charts';
import { ImageCover } from './image-cover';
import { imageStyles as styles } from './image-styles';
import { ImageText } from './image-text';

function ImageOutcome({ outcome }: { outcome: ReportedOutcome }): ReactNode {
  const { metric_value, metric_label, summary, nonprofit_name } = outcome;
  return (
    <View style={[styles.fill, styles.stack]}>
      <View>
        {metric_value !== null && (
          <ImageText variant="figure" tone="accent">
            {formatMetricValue(metric_value, DEVICE_LOCALE)}
          </ImageText>
        )}
        {metric_label !== null && <ImageText variant="strong">{metric_label}</ImageText>}
        <ImageText>{summary}</ImageText>
      </View>
      <ImageText variant="caption" tone="muted">
        {nonprofit_name}
      </ImageText>
    </View>
  );
}

function ImageSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.band}>
      <ImageText variant="eyebrow" tone="brass">
        {title}
      </ImageText>
      {children}
    </View>
  );
}

interface ReportImageProps {
  ref: Ref<View>;
  report: Report;
  options: ImageOptions;
  onReady: () => void;
}

/** The view that is captured for sharing. It looks the same in both themes. */
export function ReportImage({ ref, report, options, onReady }: ReportImageProps): ReactNode {
  const { fundName, recipients, outcomes } = selectImageContent(report, options);
  const { includesAmounts } = options;
  return (
    <PaletteContext value={LIGHT_PALETTE}>
      <View ref={ref} testID="report-image" collapsable={false} style={styles.page}>
        <ImageCover report={report} fundName={fundName} includesAmounts={includesAmounts} />
        <View style={styles.body}>
          <ImageCharts report={report} includesAmounts={includesAmounts} onReady={onReady} />
          {outcomes.length > 0 && (
            <ImageSection title="What it changed">
              <View style={styles.columns}>
                {outcomes.map((outcome) => (
                  <ImageOutcome key={outcome.id} outcome={outcome} />
                ))}
              </View>
            </ImageSection>
          )}
          {recipients.length > 0 && (
            <ImageSection title="Recipients include">
              <View style={styles.names}>
                {recipients.map((name, index) => (
                  <ImageText key={index} style={styles.name}>
                    {name}
                  </ImageText>
                ))}
              </View>
            </ImageSection>
          )}
          <ImageText variant="caption" tone="muted" style={styles.footer}>
            Paid grants{report.returned_minor > 0 ? ', before returns' : ''}, as of{' '}
            {formatLocalDay(report.as_of)}
          </ImageText>
        </View>
      </View>
    </PaletteContext>
  );
}
