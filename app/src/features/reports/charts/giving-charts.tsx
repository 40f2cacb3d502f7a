import type { Period } from '@philanthropy/core/calendar/period';
import type { GivingSummary } from '@philanthropy/core/reports/schemas';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { CauseChart } from './cause-chart';
import { IntervalChart } from './interval-chart';
import { useChartItems } from './use-chart-items';

const styles = StyleSheet.create({
  charts: { columnGap: 40, rowGap: space.xxl, paddingTop: space.sm },
  causes: { flexGrow: 3, flexShrink: 1, flexBasis: 470 },
  intervals: { flexGrow: 2, flexShrink: 1, flexBasis: 290 },
});

interface ChartFrameProps {
  title: string;
  style: ViewStyle;
  onPress?: () => void;
  children: ReactNode;
}

// A screen reader reads the labelled figures, which say all that the image shows.
function ChartFrame({ title, style, onPress, children }: ChartFrameProps): ReactNode {
  const content = (
    <Column>
      <Text variant="eyebrow" tone="muted">
        {title}
      </Text>
      {children}
    </Column>
  );
  return (
    <View role="group" aria-label={title} style={style}>
      {onPress ? (
        <Touchable accessibilityHint="Opens the report" onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </View>
  );
}

interface GivingChartsProps {
  /** Must have at least one grant. */
  summary: GivingSummary & Period;
  currency: string;
  onPress?: () => void;
}

export function GivingCharts({ summary, currency, onPress }: GivingChartsProps): ReactNode {
  const { causeItems, intervalItems } = useChartItems(summary);
  const intervalTitle = summary.quarter ? 'By month' : 'By quarter';
  return (
    <Row wrap align="flex-start" style={styles.charts}>
      <ChartFrame title="By cause" style={styles.causes} onPress={onPress}>
        <CauseChart items={causeItems} currency={currency} grantCount={summary.grant_count} />
      </ChartFrame>
      <ChartFrame title={intervalTitle} style={styles.intervals} onPress={onPress}>
        <IntervalChart items={intervalItems} currency={currency} />
      </ChartFrame>
    </Row>
  );
}
