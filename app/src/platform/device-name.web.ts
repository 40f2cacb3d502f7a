import { formatDeviceName } from './format-device-name';

/** expo-device brings a user-agent parser, so it loads on demand. Sign-in works without a name. */
export function readDeviceName(): Promise<string | undefined> {
  return import('expo-device').then(formatDeviceName, () => undefined);
}
