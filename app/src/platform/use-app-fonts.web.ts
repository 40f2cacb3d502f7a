import { FONT_ASSETS } from './font-assets';

// The browser downloads a face when text first uses it, and draws a fallback until then.
// The image export lays text out in a copy of the document, which gets CSS rules but no FontFace.
const styleElement = document.createElement('style');
styleElement.textContent = Object.entries(FONT_ASSETS)
  .map(([family, url]) => `@font-face{font-family:${family};src:url("${url}");font-display:swap}`)
  .join('');
document.head.append(styleElement);

export function useAppFonts(): boolean {
  return true;
}
