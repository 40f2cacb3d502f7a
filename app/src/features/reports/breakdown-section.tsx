import type { Minor } from '@philanthropy/core/money/minor';
import { formatShare } from '@philanthropy/core/money/share';
import type { Report } from '@philanthropy/core/reports/schemas';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DEVICE_LOCALE } from '@/platform/locale';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Section } from '@/ui/section';
import { space } from '@/ui/theme';
import { LegendRow } from './charts/chart-legend';

const styles = StyleSheet.create({
  columns: { columnGap: space.xxl, paddingTop: space.xs },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});

interface BreakdownSectionProps {
  report: Report;
  title: string;
  rows: { label: string; total_minor: Minor }[];
}

/** Shares of the total as bars, in two columns where there is room. */
export function BreakdownSection({ report, title, rows }: BreakdownSectionProps): ReactNode {
  const splitIndex = Math.ceil(rows.length / 2);
  const columns = [rows.slice(0, splitIndex), rows.slice(splitIndex)];
  return (
    <Section title={title}>
      <Row wrap gap="lg" align="flex-start" style={styles.columns}>
        {columns.map((columnRows, columnIndex) => (
          <Column key={columnIndex} style={styles.column}>
            {columnRows.map(({ label, total_minor }) => (
              <Column key={label} gap="sm">
                <LegendRow
                  label={label}
                  value={total_minor}
                  currency={report.currency}
                  shareText={formatShare(total_minor, report.total_minor, DEVICE_LOCALE)}
                />
                <ProgressBar
                  label={`Share of ${label}`}
                  value={total_minor}
                  max={report.total_minor}
                />
              </Column>
            ))}
          </Column>
        ))}
      </Row>
    </Section>
  );
}
