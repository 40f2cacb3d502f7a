import * as Device from 'expo-device';
import { formatDeviceName } from './format-device-name';

export async function readDeviceName(): Promise<string | undefined> {
  return formatDeviceName(Device);
}
