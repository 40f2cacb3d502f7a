import { useFonts } from 'expo-font';
import { FONT_ASSETS } from './font-assets';

/** True once text can be drawn. Native text keeps the font that it was first drawn with. */
export function useAppFonts(): boolean {
  const [areLoaded, error] = useFonts(FONT_ASSETS);
  return areLoaded || error !== null;
}
