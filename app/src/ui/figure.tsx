import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './text';

interface FigureProps {
  label: string;
  value: string;
  note?: string;
  /** The main figure of a screen. */
  isPrimary?: boolean;
}

// A longer figure in the display size would break across lines on a phone.
const MAX_DISPLAY_LENGTH = 14;

export function Figure({ label, value, note, isPrimary }: FigureProps): ReactNode {
  const primaryVariant = value.length > MAX_DISPLAY_LENGTH ? 'title' : 'display';
  return (
    <Column gap="xs" role="group" aria-label={label} style={{ maxWidth: '100%' }}>
      <Text variant="eyebrow" tone="muted">
        {label}
      </Text>
      <Text
        variant={isPrimary ? primaryVariant : 'heading'}
        maxFontSizeMultiplier={isPrimary ? 1.15 : 2}
      >
        {value}
      </Text>
      {note !== undefined && (
        <Text variant="small" tone="muted">
          {note}
        </Text>
      )}
    </Column>
  );
}
