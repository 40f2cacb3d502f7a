import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { createStyleHook, fonts, mapTokens, type Tone } from './theme';

const variants = StyleSheet.create({
  display: { fontFamily: fonts.serif, fontSize: 46, lineHeight: 54, letterSpacing: -0.8 },
  title: { fontFamily: fonts.serif, fontSize: 32, lineHeight: 40, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.serif, fontSize: 23, lineHeight: 30 },
  /** A title that a user wrote. The serif lacks letters that many names need. */
  name: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  eyebrow: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
});

const styles = StyleSheet.create({
  // Without minWidth, a browser lets one long word push its row off the screen.
  base: { flexShrink: 1, minWidth: 0 },
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});

const useToneStyles = createStyleHook(
  ({ ink, muted, accent, onAccent, brass, positive, caution, danger }) =>
    mapTokens({ ink, muted, accent, onAccent, brass, positive, caution, danger }, (color) => ({
      color,
    })),
);

// Large type grows less with the device's text size, or a long word would break across lines.
const MAX_FONT_SCALES: Partial<Record<keyof typeof variants, number>> = {
  display: 1.15,
  title: 1.3,
  heading: 1.7,
  name: 1.6,
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  isCentered?: boolean;
  /** Digits of equal width, so that columns of figures line up. */
  isNumeric?: boolean;
  headingLevel?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  isCentered,
  isNumeric,
  headingLevel,
  style,
  ...props
}: TextProps): ReactNode {
  const toneStyles = useToneStyles();
  const headingProps = headingLevel && ({ role: 'heading', 'aria-level': headingLevel } as const);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...headingProps}
      {...props}
      style={[
        styles.base,
        variants[variant],
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        toneStyles[tone],
        style,
      ]}
    />
  );
}
