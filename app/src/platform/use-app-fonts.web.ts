import { FONT_ASSETS } from './font-assets';

// The browser downloads a face when text first uses it, and draws a fallback until then.
for (const [family, url] of Object.entries(FONT_ASSETS)) {
  document.fonts.add(new FontFace(family, `url("${url}")`, { display: 'swap' }));
}

export function useAppFonts(): boolean {
  return true;
}
