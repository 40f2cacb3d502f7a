import type { ReactNode } from 'react';
import { View, type TextStyle } from 'react-native';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createStyleHook, space } from '@/ui/theme';

const useStyles = createStyleHook((palette) => ({
  marker: { minWidth: 20, flexShrink: 0 },
  tableRow: { paddingVertical: space.sm, borderBottomWidth: 1, borderColor: palette.hairline },
  headerRow: { borderColor: palette.brass },
}));

interface MarkdownListProps {
  items: ReactNode[];
  /** Undefined for a bulleted list. */
  firstNumber: number | undefined;
  markerStyle: TextStyle | undefined;
}

export function MarkdownList({ items, firstNumber, markerStyle }: MarkdownListProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xs" role="list">
      {items.map((item, index) => (
        <Row key={index} gap="sm" align="flex-start" role="listitem">
          <Text isNumeric style={[markerStyle, styles.marker]}>
            {firstNumber === undefined ? '•' : `${firstNumber + index}.`}
          </Text>
          <Column fill>{item}</Column>
        </Row>
      ))}
    </Column>
  );
}

function TableRow({ cells, isHeader }: { cells: ReactNode[]; isHeader?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Row role="row" align="flex-start" style={[styles.tableRow, isHeader && styles.headerRow]}>
      {cells.map((cell, index) => (
        <Column key={index} fill role={isHeader ? 'columnheader' : 'cell'}>
          <Text>{cell}</Text>
        </Column>
      ))}
    </Row>
  );
}

export function MarkdownTable({
  header,
  rows,
}: {
  header: ReactNode[];
  rows: ReactNode[][];
}): ReactNode {
  return (
    <View role="table">
      <TableRow cells={header} isHeader />
      {rows.map((cells, index) => (
        <TableRow key={index} cells={cells} />
      ))}
    </View>
  );
}
