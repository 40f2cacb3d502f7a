import { useCalendars } from 'expo-localization';

/** Follows the device when its owner travels. */
export function useDeviceTimeZone(): string {
  const [calendar] = useCalendars();
  return calendar.timeZone ?? 'UTC';
}
