import {
  IMPORT_FIELDS,
  type ImportField,
  type ImportKind,
} from '@philanthropy/core/imports/fields';
import type { FieldSource, ImportMapping, ImportProblem } from '@philanthropy/core/imports/schemas';
import { CURRENCY_CODES } from '@philanthropy/core/money/currencies';
import { normalizeForSearch } from '@philanthropy/core/text/normalize-for-search';
import { quoteText } from '../problems';
import { HEADER_ALIASES, REGISTER_SIGNATURES } from './header-aliases';

// As in "Amount (GBP)" and "Amount £".
const CURRENCY_SUFFIX = new RegExp(
  `(?:[\\s(_](${CURRENCY_CODES.join('|')})|(\\p{Sc}))\\)?\\s*$`,
  'iu',
);

export interface ColumnMatch {
  sources: FieldSource[];
  problems: ImportProblem[];
}

/** Removes differences of case, accents, spacing and punctuation. */
export function toHeaderKey(header: string): string {
  return normalizeForSearch(header).replace(/[^\p{L}\p{N}#%]/gu, '');
}

/** The keys of the headers that match a field, best first. */
export function listHeaderKeys(kind: ImportKind, { name, label }: ImportField): string[] {
  const aliases = HEADER_ALIASES[kind][name]?.split(',') ?? [];
  // A column called "Fund" holds names, not IDs.
  if (name === 'fund_id') return [toHeaderKey(name)];
  // A bare "Name" comes last, since a more specific header beside it is the one meant.
  return (name === 'name' ? [...aliases, label, name] : [name, label, ...aliases]).map(toHeaderKey);
}

function findIndexes(keys: string[], key: string | undefined): number[] {
  return keys.flatMap((candidate, index) => (candidate === key ? [index] : []));
}

function findMappedIndexes(headers: string[], column: string | undefined): number[] {
  if (column === undefined) return [];
  const position = Number(column);
  const isPosition = Number.isInteger(position) && position >= 1 && position <= headers.length;
  return isPosition ? [position - 1] : findIndexes(headers.map(toHeaderKey), toHeaderKey(column));
}

/** The value that the headers alone give a field: a register's country, or the amounts' currency. */
function getImpliedValue(
  { name }: ImportField,
  headers: string[],
  sources: FieldSource[],
): string | undefined {
  if (name === 'country') {
    const keys = headers.map(toHeaderKey);
    return REGISTER_SIGNATURES.find((signature) =>
      signature.headers.every((header) => keys.includes(toHeaderKey(header))),
    )?.country;
  }
  const amountIndex = sources.find(({ field }) => field === 'amount')?.column_index;
  if (name !== 'currency' || amountIndex === undefined) return undefined;
  const [, code, symbol] = headers[amountIndex]?.match(CURRENCY_SUFFIX) ?? [];
  return code?.toUpperCase() ?? symbol;
}

/** Gives each field of `kind` its source: the one in `mappings`, or else the best matching header. */
export function matchColumns(
  kind: ImportKind,
  headers: string[],
  mappings: ImportMapping[] = [],
): ColumnMatch {
  const sources: FieldSource[] = [];
  const problems: ImportProblem[] = [];
  const usedIndexes = new Set(mappings.flatMap(({ column }) => findMappedIndexes(headers, column)));
  const keys = headers.map((header) => toHeaderKey(header.replace(CURRENCY_SUFFIX, '')));

  function findAutomaticIndexes(field: ImportField): number[] {
    const unusedKeys = keys.map((key, index) => (usedIndexes.has(index) ? '' : key));
    return findIndexes(
      unusedKeys,
      listHeaderKeys(kind, field).find((key) => unusedKeys.includes(key)),
    );
  }

  function addProblem({ name }: ImportField, message: string): void {
    problems.push({ row: null, column: null, message, option: 'mappings', field: name });
  }

  for (const field of IMPORT_FIELDS[kind]) {
    const mapping = mappings.find((candidate) => candidate.field === field.name);
    const [index, ...otherIndexes] = mapping
      ? findMappedIndexes(headers, mapping.column)
      : findAutomaticIndexes(field);
    const value = mapping ? mapping.value : getImpliedValue(field, headers, sources);

    if (index !== undefined) usedIndexes.add(index);
    if (index !== undefined || value !== undefined)
      sources.push({ field: field.name, column_index: index, value });
    if (mapping?.column !== undefined && index === undefined) {
      addProblem(field, `The file has no column ${quoteText(mapping.column)}.`);
    }
    if (otherIndexes.length > 0) {
      addProblem(field, `Several columns match “${field.label}”. Choose one by its position.`);
    }
  }
  return { sources, problems };
}
