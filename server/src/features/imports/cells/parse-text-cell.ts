import * as schema from '@philanthropy/core/api/schema';
import { validateInput } from '@philanthropy/core/api/validate-input';
import { CellError } from '../problems';

const PRINTABLE_ASCII = /^[ -~]*$/;
const UNREADABLE_CHARACTER = /[^\P{Cc}\t\n\v\f\r]|\ufffd/u;

// No text field has a limit below this length.
const ALWAYS_VALID_LENGTH = 60;

/** Removes the differences that copying and exporting add, and that nobody sees. */
export function cleanCell(cell: string): string {
  // An empty quoted cell after a space keeps its quotation marks.
  const text = cell.trim() === '""' ? '' : cell;
  if (PRINTABLE_ASCII.test(text)) return text.trim();
  if (UNREADABLE_CHARACTER.test(text)) {
    throw new CellError('This contains a control character or a garbled letter. Type it again.');
  }
  return text
    .normalize('NFC')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\p{Zs}/gu, ' ')
    .trim();
}

/** Applies the same schema as the API's input. */
export function validateCell<Value>(valueSchema: schema.Schema<Value>, input: unknown): Value {
  const result = validateInput(valueSchema, input);
  if (result.fields) throw new CellError(Object.values(result.fields).join(' '));
  return result.value;
}

/** For a `schema.line` or `schema.text`. Short plain text skips Joi, which is slow on millions of cells. */
export function createTextParser(
  textSchema: schema.Schema<string | undefined>,
): (text: string) => string | undefined {
  return (text) =>
    text.length <= ALWAYS_VALID_LENGTH && PRINTABLE_ASCII.test(text)
      ? text
      : validateCell(textSchema, text);
}

const emailSchema = schema.email();

export function parseEmail(text: string): string {
  return validateCell(emailSchema, text);
}

export function splitList(text: string): string[] {
  return text
    .split(/[,;|\n]/)
    .map((item) => item.trim())
    .filter(Boolean);
}
