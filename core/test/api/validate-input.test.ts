import { expect, test } from 'vitest';
import * as schema from '../../src/api/schema';
import { validateInput } from '../../src/api/validate-input';

const nameSchema = schema.object({ name: schema.line({ max: 5 }) });

test('a line is trimmed and its line break becomes a space', () => {
  expect(validateInput(nameSchema, { name: ' a\r\nb ' })).toEqual({ value: { name: 'a b' } });
});

test('a length limit counts an emoji once', () => {
  expect(validateInput(nameSchema, { name: '🎾'.repeat(5) }).fields).toBeUndefined();
  expect(validateInput(nameSchema, { name: '🎾'.repeat(6) }).fields).toEqual({
    name: 'Use at most 5 characters.',
  });
});

test.each(['a\0', 'a\ud800'])('%j cannot be stored and is refused', (name) => {
  expect(validateInput(nameSchema, { name }).fields).toHaveProperty('name');
});

test('whitespace alone counts as missing', () => {
  expect(validateInput(nameSchema, { name: '  ' }).fields).toEqual({ name: 'This is required.' });
});

test.each(['500', 10.5, 0, -1, 10 ** 13 + 1])('%j is not an amount', (amount) => {
  expect(
    validateInput(schema.object({ amount: schema.amount() }), { amount }).fields,
  ).toHaveProperty('amount');
});

test('a timestamp needs an offset', () => {
  const instantSchema = schema.object({ at: schema.timestamp() });
  expect(validateInput(instantSchema, { at: '2026-05-01T19:00' }).fields).toHaveProperty('at');
  expect(validateInput(instantSchema, { at: '2026-05-01T19:00+02:00' })).toEqual({
    value: { at: '2026-05-01T17:00:00.000Z' },
  });
});
