import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './text';
import { LIST_GUTTER, space } from './theme';

const styles = StyleSheet.create({
  heading: { paddingHorizontal: LIST_GUTTER, paddingTop: space.xl, paddingBottom: space.sm },
});

/** The title of a group of rows in a list pane. */
export function ListHeading({ title }: { title: string }): ReactNode {
  return (
    <Text variant="eyebrow" tone="brass" headingLevel={2} style={styles.heading}>
      {title}
    </Text>
  );
}
