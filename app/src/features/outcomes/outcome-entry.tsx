import { formatMetricValue } from '@philanthropy/core/outcomes/format-metric';
import type { OutcomeContent } from '@philanthropy/core/outcomes/schemas';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DEVICE_LOCALE } from '@/platform/locale';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const styles = StyleSheet.create({ metric: { columnGap: space.sm, rowGap: 0 } });

interface OutcomeEntryProps {
  outcome: OutcomeContent;
  /** The line below the summary, such as the recipient and the day. */
  caption: string;
  onPress?: () => void;
}

/** One outcome: its figure, its summary and a caption. */
export function OutcomeEntry({ outcome, caption, onPress }: OutcomeEntryProps): ReactNode {
  const { summary, metric_label, metric_value } = outcome;
  const hasValue = typeof metric_value === 'number';
  const content = (
    <Column gap="xs">
      {(hasValue || Boolean(metric_label)) && (
        <Row wrap align="baseline" style={styles.metric}>
          {hasValue && (
            <Text variant="title" tone="accent">
              {formatMetricValue(metric_value, DEVICE_LOCALE)}
            </Text>
          )}
          <Text variant="strong">{metric_label}</Text>
        </Row>
      )}
      <Text>{summary}</Text>
      <Text variant="small" tone="muted">
        {caption}
      </Text>
    </Column>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
