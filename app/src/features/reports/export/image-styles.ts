import { COVER_PALETTE, LIGHT_PALETTE } from '@philanthropy/core/theme/palette';
import { PixelRatio, StyleSheet, type TextStyle } from 'react-native';
import { fonts } from '@/ui/theme';

const IMAGE_WIDTH_PIXELS = 1620;
const DESIGN_WIDTH = 540;
const MIN_DESIGN_HEIGHT = 675;

/** Converts a design length to points, so that the image has the same pixels on every device. */
function scaleLength(length: number): number {
  return (length * IMAGE_WIDTH_PIXELS) / DESIGN_WIDTH / PixelRatio.get();
}

function createTextStyle(fontFamily: string, size: number, lineHeight: number): TextStyle {
  return {
    fontFamily,
    fontSize: scaleLength(size),
    lineHeight: scaleLength(lineHeight),
    textAlign: 'left',
  };
}

export const DONUT_SIZE = { width: scaleLength(164), height: scaleLength(164) };
export const BARS_SIZE = { width: scaleLength(164), height: scaleLength(56) };

export const textStyles = StyleSheet.create({
  headline: createTextStyle(fonts.serif, 62, 74),
  longHeadline: createTextStyle(fonts.serif, 36, 56),
  figure: createTextStyle(fonts.serif, 34, 40),
  lead: createTextStyle(fonts.serif, 20, 27),
  name: createTextStyle(fonts.semibold, 15, 21),
  body: createTextStyle(fonts.regular, 12, 18),
  strong: createTextStyle(fonts.semibold, 12, 18),
  caption: createTextStyle(fonts.regular, 10, 15),
  eyebrow: {
    ...createTextStyle(fonts.semibold, 9.5, 14),
    letterSpacing: scaleLength(1.3),
    textTransform: 'uppercase',
  },
});

export const imageStyles = StyleSheet.create({
  page: {
    width: scaleLength(DESIGN_WIDTH),
    minHeight: scaleLength(MIN_DESIGN_HEIGHT),
    backgroundColor: LIGHT_PALETTE.canvas,
  },
  cover: {
    gap: scaleLength(26),
    paddingHorizontal: scaleLength(40),
    paddingVertical: scaleLength(34),
    backgroundColor: COVER_PALETTE.canvas,
  },
  masthead: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: scaleLength(24),
    paddingBottom: scaleLength(14),
    borderBottomWidth: scaleLength(0.5),
    borderColor: COVER_PALETTE.brass,
  },
  body: { flexGrow: 1, paddingHorizontal: scaleLength(40) },
  band: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: scaleLength(10),
    paddingVertical: scaleLength(24),
    borderBottomWidth: scaleLength(0.7),
    borderColor: LIGHT_PALETTE.hairline,
  },
  columns: { flexDirection: 'row', gap: scaleLength(40) },
  stack: { gap: scaleLength(8) },
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: scaleLength(4),
  },
  name: { width: scaleLength(210) },
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: scaleLength(8) },
  swatch: { width: scaleLength(8), height: scaleLength(8), borderRadius: scaleLength(4) },
  share: { minWidth: scaleLength(44), flexShrink: 0, textAlign: 'right' },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    paddingTop: scaleLength(3),
    borderTopWidth: scaleLength(0.7),
    borderColor: LIGHT_PALETTE.controlBorder,
  },
  footer: { paddingTop: scaleLength(14), paddingBottom: scaleLength(22) },
});
