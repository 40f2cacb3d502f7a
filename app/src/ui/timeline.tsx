import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { createStyleHook, space } from './theme';

const useStyles = createStyleHook((palette) => ({
  connector: { flex: 1, width: 1, marginBottom: space.xs, backgroundColor: palette.hairline },
  text: { paddingBottom: space.lg },
}));

export interface TimelineStep {
  title: string;
  subtitle?: string;
  note?: string | null;
  isDone: boolean;
}

export function Timeline({ steps }: { steps: readonly TimelineStep[] }): ReactNode {
  const styles = useStyles();
  return (
    <View role="list">
      {steps.map(({ title, subtitle, note, isDone }, index) => {
        const hasNextStep = index < steps.length - 1;
        return (
          <Row key={index} role="listitem" align="stretch">
            <Column
              gap="xs"
              align="center"
              accessible
              role="img"
              aria-label={isDone ? 'Done' : 'To come'}
            >
              <Icon glyph={isDone ? CircleCheck : Circle} tone={isDone ? 'accent' : 'muted'} />
              {hasNextStep && <View style={styles.connector} />}
            </Column>
            <Column fill gap="none" style={hasNextStep && styles.text}>
              <Text variant="strong" tone={isDone ? 'ink' : 'muted'}>
                {title}
              </Text>
              {Boolean(subtitle) && (
                <Text variant="small" tone="muted">
                  {subtitle}
                </Text>
              )}
              {Boolean(note) && <Text>{note}</Text>}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}
