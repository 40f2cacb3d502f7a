import { createRequire } from 'node:module';
import { PLAIN_LATIN_TEXT } from './open-latin-font';

const { resolve } = createRequire(import.meta.url);

/** Returns the path of a font file, which PDFKit also uses as the font's name. */
function resolveFont(family: string, weight = '400Regular'): string {
  const packageName = family.toLowerCase().replaceAll(' ', '-');
  const fileName = `${family.replaceAll(' ', '')}_${weight}.ttf`;
  return resolve(`@expo-google-fonts/${packageName}/${weight}/${fileName}`);
}

export const FONTS = {
  regular: resolveFont('Inter'),
  semibold: resolveFont('Inter', '600SemiBold'),
  serif: resolveFont('Newsreader'),
};

// Inter covers Latin, Greek and Cyrillic. Each of these has a Noto Sans family of the same name.
const NOTO_SCRIPTS = [
  'Armenian',
  'Bengali',
  'Devanagari',
  'Ethiopic',
  'Georgian',
  'Gujarati',
  'Gurmukhi',
  'Hebrew',
  'Khmer',
  'Tamil',
  'Telugu',
  'Thai',
];

const FALLBACK_FONTS = [
  // Noto Sans Arabic draws dots as separate glyphs, which garbles copied and searched text.
  { font: resolveFont('IBM Plex Sans Arabic'), pattern: /\p{scx=Arabic}/u },
  { font: resolveFont('Noto Sans KR'), pattern: /\p{sc=Hangul}/u },
  {
    font: resolveFont('Noto Sans SC'),
    pattern: /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\u3000\uFF01-\uFFEE]/u,
  },
  {
    font: resolveFont('Noto Emoji'),
    pattern: /[\p{Extended_Pictographic}\p{Regional_Indicator}]/u,
  },
  ...NOTO_SCRIPTS.map((script) => ({
    font: resolveFont(`Noto Sans ${script}`),
    pattern: new RegExp(`\\p{scx=${script}}`, 'u'),
  })),
];

const SANS_GRAPHEME = /^[ -\u052F\p{sc=Latin}\p{sc=Greek}\u2000-\u2135]/u;

const graphemeSegmenter = new Intl.Segmenter();

export function splitGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

/** The serif lacks letters that many names need, so such a name is set in the sans. */
export function selectBaseFont(text: string, preferredFont: string): string {
  return preferredFont === FONTS.serif && !PLAIN_LATIN_TEXT.test(text)
    ? FONTS.regular
    : preferredFont;
}

export interface FontRun {
  text: string;
  font: string;
}

/** Splits `text` wherever `preferredFont` lacks the script, so that nothing prints as a box. */
export function splitFontRuns(text: string, preferredFont: string): FontRun[] {
  if (PLAIN_LATIN_TEXT.test(text)) return [{ text, font: preferredFont }];

  const sansFont = selectBaseFont(text, preferredFont);
  const runs: FontRun[] = [];
  for (const grapheme of splitGraphemes(text)) {
    const fallback = SANS_GRAPHEME.test(grapheme)
      ? undefined
      : FALLBACK_FONTS.find(({ pattern }) => pattern.test(grapheme));
    const font = fallback?.font ?? sansFont;
    const lastRun = runs.at(-1);
    if (lastRun?.font === font) lastRun.text += grapheme;
    else runs.push({ text: grapheme, font });
  }
  return runs;
}
