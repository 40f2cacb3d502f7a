import type Joi from 'joi';
import { compileSchema } from './compile-schema';
import type { Schema } from './schema';

/** A sentence for the user, by field name. */
export type FieldMessages = Record<string, string>;

export type ValidationResult<Value> = { value: Value; fields?: never } | { fields: FieldMessages };

const MAX_REPORTED_PROBLEMS = 50;

function describeProblem({ type, context }: Joi.ValidationErrorItem): string {
  const limit = Number(context?.limit).toLocaleString('en-US');
  switch (type) {
    case 'any.required':
    case 'string.empty':
      return 'This is required.';
    case 'any.only':
      return 'Choose one of the options.';
    case 'string.max':
      return `Use at most ${limit} characters.`;
    case 'string.email':
      return 'Enter an e-mail address, such as name@example.com.';
    case 'string.uri':
    case 'string.uriCustomScheme':
      return 'Enter a link that starts with https:// or http://.';
    case 'string.pattern.name':
      return String(context?.name);
    case 'text.unstorable':
      return 'This contains a character that can’t be saved.';
    case 'number.base':
      return 'Enter a number.';
    case 'number.integer':
      return 'Enter a whole number.';
    case 'number.min':
      return limit === '1' ? 'This must be more than zero.' : `This must be at least ${limit}.`;
    case 'number.max':
      return `This must be at most ${limit}.`;
    case 'array.min':
      return `Choose at least ${limit}.`;
    case 'array.max':
      return `Choose at most ${limit}.`;
    case 'day.invalid':
      return 'Enter a real date, as YYYY-MM-DD.';
    case 'timestamp.invalid':
      return 'Enter a real date and time, with its time zone.';
    case 'object.unknown':
      return 'There is no such field.';
    default:
      return 'This isn’t valid.';
  }
}

const VALIDATION_OPTIONS: Joi.ValidationOptions = { abortEarly: false, errors: { render: false } };

/** The one validation of an input, run by the app's forms and again by the server. */
export function validateInput<Value>(
  schema: Schema<Value>,
  input: unknown,
): ValidationResult<Value> {
  const result = compileSchema(schema).validate(input, VALIDATION_OPTIONS);
  if (!result.error) return { value: result.value as Value };

  const messages = new Map<string, string>();
  for (const problem of result.error.details.slice(0, MAX_REPORTED_PROBLEMS)) {
    const fieldName = String(problem.path[0] ?? 'body');
    if (!messages.has(fieldName)) messages.set(fieldName, describeProblem(problem));
  }
  return { fields: Object.fromEntries(messages) };
}
