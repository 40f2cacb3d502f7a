import type { OutputOf } from '@philanthropy/core/api/endpoint';
import type { occasionEndpoints } from '@philanthropy/core/occasions/endpoints';

type TimeZoneList = OutputOf<typeof occasionEndpoints.getTimeZones>;

let cachedTimeZones: TimeZoneList['time_zones'] | undefined;

/** `Eastern Time` for `America/New_York`. */
function getGenericName(timeZone: string): string {
  const formatter = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longGeneric' });
  return formatter.formatToParts().find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
}

/** The app cannot list them itself: Hermes has no Intl.supportedValuesOf. */
export async function getTimeZones(): Promise<TimeZoneList> {
  cachedTimeZones ??= [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])].map((name) => ({
    name,
    generic_name: getGenericName(name),
  }));
  return { time_zones: cachedTimeZones };
}
