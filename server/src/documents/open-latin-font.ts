import { readFile } from 'node:fs/promises';
import type { Font, Glyph } from 'fontkit';

/** Text in which each character is one glyph, and which both Inter and Newsreader cover. */
export const PLAIN_LATIN_TEXT = /^[ -\u017F–—‘’“”…€]*$/;

const WITHOUT_SUBSTITUTIONS = { calt: false, ccmp: false, clig: false, liga: false };

// Parsing a font's kerning tables takes most of the time of a short PDF, so all documents share them.
// A font retains each character that it shapes, so these get only PLAIN_LATIN_TEXT.
const sharedFontsByPath = new Map<string, Font>();

interface KernedGlyph {
  glyph: Glyph | undefined;
  xAdvance: number;
}

function createPairShaper(font: Font, isTabular: boolean): (pair: string) => KernedGlyph {
  const glyphsByPair = new Map<string, KernedGlyph>();
  return (pair) => {
    const cached = glyphsByPair.get(pair);
    if (cached) return cached;
    const { glyphs, positions } = font.layout(pair, { ...WITHOUT_SUBSTITUTIONS, tnum: isTabular });
    const shaped = { glyph: glyphs[0], xAdvance: positions[0]?.xAdvance ?? 0 };
    glyphsByPair.set(pair, shaped);
    return shaped;
  };
}

/** The part of fontkit's GlyphRun that PDFKit reads. PDFKit scales `positions` in place. */
class KernedRun {
  readonly glyphs;
  readonly positions;

  constructor(kernedGlyphs: KernedGlyph[]) {
    this.glyphs = kernedGlyphs.map(({ glyph }) => glyph);
    this.positions = kernedGlyphs.map(({ xAdvance }) => ({
      xAdvance,
      yAdvance: 0,
      xOffset: 0,
      yOffset: 0,
    }));
  }

  get advanceWidth(): number {
    return this.positions.reduce((width, position) => width + position.xAdvance, 0);
  }
}

/**
 * Opens a font that shapes plain Latin text from cached character pairs. Shaping and caching every
 * word, as PDFKit does, costs over 300 MB for 20,000 grants. Other text is shaped in full.
 */
export async function openLatinFont(path: string): Promise<PDFKit.Mixins.PDFFontSource> {
  const fontkit = await import('fontkit');
  const bytes = await readFile(path);
  const font = fontkit.create(bytes) as Font;
  const sharedFont = sharedFontsByPath.get(path) ?? (fontkit.create(bytes) as Font);
  sharedFontsByPath.set(path, sharedFont);
  const shapeProportionalPair = createPairShaper(sharedFont, false);
  const shapeTabularPair = createPairShaper(sharedFont, true);

  function layOutText(text: string, features?: string[]) {
    if (!PLAIN_LATIN_TEXT.test(text)) return font.layout(text, features);
    const shapePair = features?.includes('tnum') ? shapeTabularPair : shapeProportionalPair;
    return new KernedRun(Array.from(text, (_, index) => shapePair(text.slice(index, index + 2))));
  }

  // PDFKit accepts a fontkit font as a source, although its types do not say so.
  return Object.create(font, { layout: { value: layOutText } }) as PDFKit.Mixins.PDFFontSource;
}
