import { LIGHT_PALETTE, type Palette } from '@philanthropy/core/theme/palette';
import { createContext, use } from 'react';
import { Platform, StyleSheet } from 'react-native';

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export type Space = keyof typeof space;

export const radius = { control: 6, panel: 10, pill: 999 } as const;

export const TOUCH_TARGET = 48;
export const READING_WIDTH = 680;
export const LIST_GUTTER = 20;

// The web app paints before its fonts arrive.
function addWebFallback(fontFamily: string, fallback: string): string {
  return Platform.OS === 'web' ? `${fontFamily}, ${fallback}` : fontFamily;
}

export const fonts = {
  regular: addWebFallback('Inter_400Regular', 'system-ui, sans-serif'),
  semibold: addWebFallback('Inter_600SemiBold', 'system-ui, sans-serif'),
  serif: addWebFallback('Newsreader_400Regular', 'Georgia, serif'),
};

export type Tone =
  'ink' | 'muted' | 'accent' | 'onAccent' | 'brass' | 'positive' | 'caution' | 'danger';

/** The root provides the device's theme. An exported image provides the light one. */
export const PaletteContext = createContext(LIGHT_PALETTE);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Builds a style for each of `tokens`, under the token's name. */
export function mapTokens<Name extends string, Value, Style>(
  tokens: Record<Name, Value>,
  buildStyle: (value: Value) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Value>(tokens).map(([name, value]) => [name, buildStyle(value)]);
  return Object.fromEntries(entries) as Record<Name, Style>;
}

/** Returns a hook for styles that depend on the palette. Each palette's sheet is built once. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new WeakMap<Palette, Styles>();
  return function useStyles() {
    const palette = usePalette();
    const styles = stylesByPalette.get(palette) ?? StyleSheet.create(buildStyles(palette));
    stylesByPalette.set(palette, styles);
    return styles;
  };
}
