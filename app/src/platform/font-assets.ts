import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Newsreader_400Regular } from '@expo-google-fonts/newsreader/400Regular';

/** By font family. An asset is a module ID on a phone and a URL on the web. */
export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Newsreader_400Regular };
