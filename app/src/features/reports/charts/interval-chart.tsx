import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions } from 'react-native';
import { useAmountFormatter } from '@/ui/amount';
import { Column, Divider, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { ChartLegend, type ChartProps } from './chart-legend';
import { useChartImage } from './use-chart-image';

const CHART_HEIGHT = 134;
const CAPTION_CHARACTER_WIDTH = 7.2;

/** Bars by quarter or by month. Amounts too long for their columns are listed below instead. */
export function IntervalChart({ items, currency }: ChartProps): ReactNode {
  const formatAmount = useAmountFormatter();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const { data: uri, isError } = useChartImage({
    kind: 'bars',
    width,
    height: CHART_HEIGHT,
    items,
  });

  const amountTexts = items.map((item) => formatAmount(item.value, currency));
  const maxLength = Math.max(...amountTexts.map((text) => text.length));
  const requiredWidth = maxLength * CAPTION_CHARACTER_WIDTH * fontScale * items.length;
  const hasRoomForAmounts = width === 0 || requiredWidth <= width;

  return (
    <Column gap="sm" onLayout={({ nativeEvent }) => setWidth(Math.round(nativeEvent.layout.width))}>
      {!isError && (
        <Column justify="flex-end" style={{ height: CHART_HEIGHT }}>
          {uri !== undefined && (
            <Image
              testID="bar-chart"
              aria-hidden
              source={{ uri }}
              style={StyleSheet.absoluteFill}
            />
          )}
          <Divider />
        </Column>
      )}
      <Row gap="none" align="flex-start">
        {items.map(({ label }, index) => (
          <Column key={label} fill gap="none" align="center">
            <Text variant="small" tone="muted">
              {label}
            </Text>
            {hasRoomForAmounts && <Text variant="caption">{amountTexts[index]}</Text>}
          </Column>
        ))}
      </Row>
      {!hasRoomForAmounts && <ChartLegend items={items} currency={currency} />}
    </Column>
  );
}
