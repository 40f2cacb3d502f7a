import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column } from './layout';
import { Text, type TextProps } from './text';

interface FigureProps {
  label: string;
  value: string;
  note?: string;
  /** The main figure of a screen. */
  isPrimary?: boolean;
}

/** Largest first, each with the width of an average character of an amount. */
const PRIMARY_SIZES = [
  { variant: 'display', characterWidth: 23 },
  { variant: 'title', characterWidth: 17 },
  { variant: 'heading', characterWidth: 12 },
] as const;
const MAX_PRIMARY_FONT_SCALE = 1.15;
const MIN_TABLET_PANE_WIDTH = 410;
const HORIZONTAL_PADDING = 80;

/** The largest variant in which `value` stays on one line. */
function usePrimaryVariant(value: string): TextProps['variant'] {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = Math.min(width, MIN_TABLET_PANE_WIDTH) - HORIZONTAL_PADDING;
  const scaledLength = value.length * Math.min(fontScale, MAX_PRIMARY_FONT_SCALE);
  const size = PRIMARY_SIZES.find(
    ({ characterWidth }) => characterWidth * scaledLength <= availableWidth,
  );
  return size?.variant ?? 'label';
}

export function Figure({ label, value, note, isPrimary }: FigureProps): ReactNode {
  const primaryVariant = usePrimaryVariant(value);
  return (
    <Column gap="xs" role="group" aria-label={label} style={{ maxWidth: '100%' }}>
      <Text variant="eyebrow" tone="muted">
        {label}
      </Text>
      <Text
        variant={isPrimary ? primaryVariant : 'heading'}
        maxFontSizeMultiplier={isPrimary ? MAX_PRIMARY_FONT_SCALE : 1.4}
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
