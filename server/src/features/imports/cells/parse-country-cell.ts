import { COUNTRY_CODES } from '@philanthropy/core/geography/countries';
import { listCountrySpellings } from '@philanthropy/core/imports/country-spellings';
import { CellError, quoteText } from '../problems';
import { createChoiceParser } from './parse-choice-cell';

const everydayNames = new Intl.DisplayNames('en', { type: 'region' });

const parseCountryName = createChoiceParser(
  COUNTRY_CODES.map((code) => [
    code,
    everydayNames.of(code) ?? code,
    ...listCountrySpellings(code),
  ]),
  'the name of one country. Use its two-letter code, such as GB.',
);

export function parseCountry(text: string): string {
  // Without its punctuation, N/A would be Namibia's code.
  if (/^#?n[/.]a\.?$/i.test(text)) throw new CellError(`${quoteText(text)} isn’t a country.`);
  return parseCountryName(text);
}
