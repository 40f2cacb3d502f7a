import type { ReactNode } from 'react';
import { Column, Row } from './layout';
import { Text } from './text';
import { createStyleHook, space } from './theme';

const useStyles = createStyleHook((palette) => ({
  row: { columnGap: space.xl, rowGap: 0 },
  label: { flexGrow: 1, flexShrink: 1 },
  // A note wraps under its label instead of pushing the value to the next line.
  labelWithNote: { flexBasis: 130 },
  total: { paddingTop: space.md, borderTopWidth: 1, borderColor: palette.hairline },
}));

interface FactProps {
  label: string;
  note?: string;
  /** Text, or an element such as a StatusChip. An empty value draws no row. */
  children: ReactNode;
  isTotal?: boolean;
  isNumeric?: boolean;
}

/** One line of a statement: a label on the left and its value on the right. */
export function Fact({ label, note, children, isTotal, isNumeric }: FactProps): ReactNode {
  const styles = useStyles();
  if (children === null || children === undefined || children === '') return null;

  const variant = isTotal ? 'strong' : 'body';
  const isText = typeof children === 'string' || typeof children === 'number';
  return (
    <Row
      wrap
      align="baseline"
      justify={isNumeric ? 'flex-end' : undefined}
      role="group"
      aria-label={label}
      style={[styles.row, isTotal && styles.total]}
    >
      <Column gap="none" style={[styles.label, note !== undefined && styles.labelWithNote]}>
        <Text variant={variant} tone={isTotal ? 'ink' : 'muted'}>
          {label}
        </Text>
        {note !== undefined && (
          <Text variant="small" tone="muted">
            {note}
          </Text>
        )}
      </Column>
      {isText ? (
        <Text variant={variant} isNumeric={isNumeric} selectable>
          {children}
        </Text>
      ) : (
        children
      )}
    </Row>
  );
}
