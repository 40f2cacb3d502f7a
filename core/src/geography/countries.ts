import english from 'i18n-iso-countries/langs/en.json' with { type: 'json' };

const namesByCode: Record<string, string | string[]> = english.countries;

/** ISO 3166-1 alpha-2 codes. */
export const COUNTRY_CODES: readonly string[] = Object.keys(namesByCode);

/** For the recipient of a past grant whose file names no country. ISO 3166 never assigns it. */
export const UNKNOWN_COUNTRY_CODE = 'ZZ';
export const UNKNOWN_LOCATION_NAME = 'Not recorded';

export function getCountryName(code: string): string {
  if (code === UNKNOWN_COUNTRY_CODE) return UNKNOWN_LOCATION_NAME;
  return [namesByCode[code]].flat()[0] ?? code;
}
