import fc from 'fast-check';

export const FUZZ_SEED = Number(process.env.FUZZ_SEED ?? 1);

/** Multiplies the number of cases. At 200, every field gets every value. */
export const FUZZ_SCALE = Number(process.env.FUZZ_SCALE ?? 1);

export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const WRONG_TYPES = [undefined, null, true, false, {}, [], [null], [[]], [{}], { length: 1 }];

const NUMBERS = [
  ...[0, -1, 1, 0.5, 5, 100, 101, 1899, 1900, 2999, 3000, 32_768, 5e-324, 1e308],
  ...[2 ** 31 - 1, 2 ** 31, 10 ** 13, 10 ** 13 + 1, 2 ** 53 - 1, 1 - 2 ** 53, 2 ** 63],
  ...['1e3', '0x10', 'NaN', 'Infinity', '١٢٣', '000000', '00000000'],
];

const TEXTS = [
  ...['', ' ', '\r\n', 'a\0b', '\ud800', 'a\udc00b', '\u200b', '\u0301', '\u202eabc', '\uffff'],
  ...['%', '_', '\\', "'", '"', '{a,b}', '$1', '(', '../..', '=1+1', '<b>', 'a & !b:*'],
  ...['__proto__', 'constructor', 'null', 'javascript:void(0)', 'https://', 'Etc/Unknown'],
  ...['a@b', 'İ@example.test', 'a\0@example.test', 'https://example.test/%00'],
];

/** Characters with a meaning in CSV, HTML, iCalendar, JSON or text layout. */
export const MARKUP_TEXT = '=<b>"\'\\,;{%$&\n\u0001\u0301\u200b\u202e\uffff';

const DAYS = ['0000-01-01', '1900-01-01', '2023-02-29', '2024-13-01', '2999-12-31', '9999-12-31'];

const TIMESTAMPS = [
  '1900-01-01T00:00:00+14:00',
  '2999-12-31T23:59:59.999999999-14:59',
  '2030-06-01T12:00:00',
  '2030-06-01T24:00:60Z',
  '+275760-09-13T00:00:00Z',
];

const IDS = [UNKNOWN_ID, `{${UNKNOWN_ID}}`, [UNKNOWN_ID], [UNKNOWN_ID, UNKNOWN_ID]];

const CURSOR_KEYS = [
  0,
  -1,
  2 ** 31 - 1,
  1e30,
  null,
  {},
  'a\0',
  '\ud800',
  '2999-12-31',
  TIMESTAMPS[0],
];
const CURSORS = CURSOR_KEYS.flatMap((key) => [
  [key, 2 ** 31 - 1, UNKNOWN_ID],
  [key, UNKNOWN_ID],
]).map((keys) => Buffer.from(JSON.stringify(keys)).toString('base64url'));

/** Random four-byte characters do not compress, so they reach the size limit of an index entry. */
function generateWideText(length: number): string {
  const codePoint = fc.noBias(fc.integer({ min: 0x20000, max: 0x2a6d6 }));
  const codePoints = fc.sample(codePoint, { seed: FUZZ_SEED, numRuns: length });
  return codePoints.map((value) => String.fromCodePoint(value)).join('');
}

/** Texts at and just over a field's limit. U+FDFA is 18 characters long once it is normalized. */
export function listBoundaryTexts(maxLength: number): string[] {
  return [generateWideText(maxLength), '\ufdfa'.repeat(maxLength), 'a'.repeat(maxLength + 1)];
}

export const BAD_VALUES: unknown[] = [
  ...WRONG_TYPES,
  ...NUMBERS,
  ...TEXTS,
  ...DAYS,
  ...TIMESTAMPS,
  ...IDS,
  ...CURSORS,
  ...[['a', 'a'], ['a\0'], ['\ud800'], ['{"'], [''], [{ field: 'name', column: '0' }]],
  'a'.repeat(10_000),
];

/** JSON that fits the limit on a body's size, and is costly to validate item by item. */
export const OVERSIZED_JSON = {
  'deep array': '['.repeat(100_000) + ']'.repeat(100_000),
  'deep object': '{"a":'.repeat(100_000) + '0' + '}'.repeat(100_000),
  'huge array': JSON.stringify(Array(400_000).fill(0)),
  'huge object': `{${Array.from({ length: 80_000 }, (_, index) => `"k${index}":0`).join()}}`,
};
