import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Divider, Row } from './layout';
import { Text } from './text';
import { space } from './theme';

const styles = StyleSheet.create({
  // The button is taller than the title, and would widen the gap above the section.
  headerWithAction: { marginTop: -space.sm },
  titleRow: { rowGap: 0 },
});

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap="md" role="group" aria-label={title}>
      <Column gap={action ? 'none' : 'sm'} style={Boolean(action) && styles.headerWithAction}>
        <Row wrap justify="space-between" style={styles.titleRow}>
          <Text variant="heading" headingLevel={2}>
            {title}
          </Text>
          {action}
        </Row>
        <Divider />
      </Column>
      {children}
    </Column>
  );
}
