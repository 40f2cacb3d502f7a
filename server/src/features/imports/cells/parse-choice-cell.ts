import type { Cause } from '@philanthropy/core/causes/endpoints';
import { CURRENCY_CODES } from '@philanthropy/core/money/currencies';
import { normalizeForSearch } from '@philanthropy/core/text/normalize-for-search';
import { CellError, quoteText } from '../problems';
import { splitList } from './parse-text-cell';

/** A value, and the other ways in which a file can spell it. */
export type Choice<Value> = readonly [value: Value, ...spellings: string[]];

function toChoiceKey(text: string): string {
  return normalizeForSearch(text)
    .replace(/\b(the|and)\b/g, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Ignores case, accents and punctuation. `advice` completes the sentence “Text” isn’t … */
export function createChoiceParser<Value extends string | boolean>(
  choices: readonly Choice<Value>[],
  advice: string,
): (text: string) => Value {
  const valuesByKey = new Map<string, Value | undefined>();
  for (const [value, ...spellings] of choices) {
    for (const key of new Set([String(value), ...spellings].map(toChoiceKey))) {
      // A spelling that two values share, such as "Congo", matches neither.
      valuesByKey.set(key, valuesByKey.has(key) || key === '' ? undefined : value);
    }
  }

  return (text) => {
    const value = valuesByKey.get(toChoiceKey(text));
    if (value === undefined) throw new CellError(`${quoteText(text)} isn’t ${advice}`);
    return value;
  };
}

export const parseBoolean = createChoiceParser(
  [
    [true, 'yes', 'y', '1', 'eligible'],
    [false, 'no', 'n', '0', 'not eligible', 'ineligible'],
  ],
  'yes or no.',
);

export const parseCurrency = createChoiceParser(
  CURRENCY_CODES.map((code) => [code]),
  'a currency code, such as USD or GBP.',
);

export function createCauseListParser(causes: readonly Cause[]): (text: string) => string[] {
  const parseCause = createChoiceParser(
    causes.map(({ slug, label }) => [slug, label]),
    'one of the causes. Add it under Causes, or change it in the file.',
  );
  // A label can itself contain a comma.
  const labels = new Set(causes.map(({ label }) => label.toLowerCase()));
  return (text) => (labels.has(text.toLowerCase()) ? [text] : splitList(text)).map(parseCause);
}
