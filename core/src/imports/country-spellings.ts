import codes from 'i18n-iso-countries/codes.json' with { type: 'json' };
import english from 'i18n-iso-countries/langs/en.json' with { type: 'json' };

const ISO_NAMES: Record<string, string | string[]> = english.countries;
const EXTRA_NAMES: Record<string, string[]> = {
  GB: ['England', 'Scotland', 'Wales', 'Northern Ireland', 'England and Wales', 'Britain'],
  NL: ['Holland'],
};

/** The English names and the alpha-3 code of the country with the alpha-2 `code`. */
export function listCountrySpellings(code: string): string[] {
  const alpha3Code = codes.find(([alpha2Code]) => alpha2Code === code)?.[1];
  return [ISO_NAMES[code] ?? [], EXTRA_NAMES[code] ?? [], alpha3Code ?? []].flat();
}
