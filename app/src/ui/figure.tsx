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

// A longer figure in that size would break across lines on a phone.
const MAX_DISPLAY_LENGTH = 13;
const MAX_TITLE_LENGTH = 18;

function selectPrimaryVariant(value: string): 'display' | 'title' | 'heading' {
  if (value.length <= MAX_DISPLAY_LENGTH) return 'display';
  return value.length <= MAX_TITLE_LENGTH ? 'title' : 'heading';
}

export function Figure({ label, value, note, isPrimary }: FigureProps): ReactNode {
  return (
    <Column gap="xs" role="group" aria-label={label} style={{ maxWidth: '100%' }}>
      <Text variant="eyebrow" tone="muted">
        {label}
      </Text>
      <Text
        variant={isPrimary ? selectPrimaryVariant(value) : 'heading'}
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
