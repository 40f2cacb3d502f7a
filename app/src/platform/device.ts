import { getRandomBytes } from 'expo-crypto';
import * as Device from 'expo-device';

export function getDeviceName(): string | undefined {
  return [Device.modelName, Device.osName].filter(Boolean).join(', ').slice(0, 100) || undefined;
}

/** Not randomUUID, which a browser lacks on plain http. */
export function createRandomKey(): string {
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
