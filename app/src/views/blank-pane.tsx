import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Emblem } from '@/ui/emblem';
import { Column } from '@/ui/layout';

const styles = StyleSheet.create({ pane: { opacity: 0.2 } });

/** Fills a detail pane that has no record to show. */
export function BlankPane(): ReactNode {
  return (
    <Column fill align="center" justify="center" style={styles.pane}>
      <Emblem size={96} />
    </Column>
  );
}
