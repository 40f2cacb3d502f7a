import english from 'i18n-iso-countries/langs/en.json' with { type: 'json' };

const namesByCode: Record<string, string | string[]> = english.countries;

/** ISO 3166-1 alpha-2 codes. */
export const COUNTRY_CODES: readonly string[] = Object.keys(namesByCode);

export function getCountryName(code: string): string {
  return [namesByCode[code]].flat()[0] ?? code;
}
