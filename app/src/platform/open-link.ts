import { Linking } from 'react-native';

export function isWebLink(url: string): boolean {
  return /^https?:\/\/[^\s/]\S*$/i.test(url);
}

/**
 * Opens an http or https `url` in the browser. Resolves to false for any other scheme, which could
 * start another app or run a script, and when the device cannot open it.
 */
export async function openLink(url: string): Promise<boolean> {
  if (!isWebLink(url)) return false;
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    return false;
  }
}
