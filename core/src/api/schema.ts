/**
 * Builders of Joi schemas that carry their TypeScript type. A field is required by default.
 * Only `compileSchema` imports Joi, so that the app can call an endpoint without loading it.
 */
import type Joi from 'joi';
import { isDay, type Day, type Timestamp } from '../calendar/day';
import { MAX_RECORD_MINOR, type Minor } from '../money/minor';
import { countCharacters } from '../text/count-characters';

export interface Schema<Value> {
  readonly build: (joi: Joi.Root) => Joi.Schema;
  /** Never set: it exists for type inference. */
  readonly inferred?: { value: Value };
}

export type Infer<S extends Schema<unknown>> = NonNullable<S['inferred']>['value'];

export type Fields = Record<string, Schema<unknown>>;

type Flatten<T> = { [Key in keyof T]: T[Key] } & {};
type OptionalKey<F extends Fields> = {
  [Key in keyof F]: undefined extends Infer<F[Key]> ? Key : never;
}[keyof F];
type InferFields<F extends Fields> = Flatten<
  { [Key in Exclude<keyof F, OptionalKey<F>>]: Infer<F[Key]> } & {
    [Key in OptionalKey<F>]?: Infer<F[Key]>;
  }
>;

export function defineSchema<Value>(build: Schema<Value>['build']): Schema<Value> {
  return { build: (joi) => build(joi).required() };
}

export function object<F extends Fields>(fields: F): Schema<InferFields<F>> {
  return defineSchema((joi) => {
    const entries = Object.entries(fields).map(
      ([name, field]) => [name, field.build(joi)] as const,
    );
    return joi.object(Object.fromEntries(entries));
  });
}

export function optional<Value>(schema: Schema<Value>): Schema<Value | undefined> {
  return { build: (joi) => schema.build(joi).optional() };
}

/** Makes every field optional, for the input of a PATCH. */
export function partial<F extends Fields>(
  fields: F,
): { [Key in keyof F]: Schema<Infer<F[Key]> | undefined> } {
  const entries = Object.entries(fields).map(([name, field]) => [name, optional(field)] as const);
  return Object.fromEntries(entries) as ReturnType<typeof partial<F>>;
}

export function nullable<Value>(schema: Schema<Value>): Schema<Value | null> {
  return { build: (joi) => schema.build(joi).allow(null) };
}

interface Bounds {
  min?: number;
  max?: number;
}

export function array<Item>(item: Schema<Item>, { min = 0, max }: Bounds = {}): Schema<Item[]> {
  return defineSchema((joi) => {
    // In Joi, a required item schema would mean that the array must contain such an item.
    const arraySchema = joi.array().items(item.build(joi).optional()).min(min);
    return max === undefined ? arraySchema : arraySchema.max(max);
  });
}

/** An array of strings, with repeated items dropped. */
export function uniqueArray<Item extends string>(
  item: Schema<Item>,
  bounds: Bounds,
): Schema<Item[]> {
  return defineSchema((joi) =>
    array(item, bounds)
      .build(joi)
      .custom((items: Item[]) => [...new Set(items)]),
  );
}

export function record<Value>(value: Schema<Value>): Schema<Record<string, Value>> {
  return defineSchema((joi) => joi.object().pattern(joi.string(), value.build(joi)));
}

/** Any string, for outputs. An input uses `line` or `text`, which have a limit. */
export function string(): Schema<string> {
  return defineSchema((joi) => joi.string().allow(''));
}

interface TextOptions {
  max: number;
  allowEmpty?: boolean;
}

// PostgreSQL can store neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Cs}]/u;

function buildText(
  { max, allowEmpty }: TextOptions,
  normalize: (value: string) => string,
): Schema<string> {
  return defineSchema((joi) => {
    const textSchema = joi
      .string()
      .trim()
      .description(`At most ${max} characters`)
      .custom((value: string, helpers) => {
        if (UNSTORABLE_CHARACTER.test(value)) return helpers.error('text.unstorable');
        const normalized = normalize(value);
        return countCharacters(normalized) > max
          ? helpers.error('string.max', { limit: max })
          : normalized;
      });
    return allowEmpty ? textSchema.allow('') : textSchema;
  });
}

/** Trimmed single-line text, such as a name. A line break becomes a space. */
export function line(options: TextOptions): Schema<string> {
  return buildText(options, (value) => value.replace(/[\r\n\t\v\f\u0085\u2028\u2029]+/g, ' '));
}

/** Trimmed text that keeps its line breaks. */
export function text(options: TextOptions): Schema<string> {
  return buildText(options, (value) => value.replace(/\r\n?/g, '\n'));
}

/** A trimmed string that matches `regex`. `message` is shown at the field when it does not. */
export function pattern(regex: RegExp, message: string): Schema<string> {
  return defineSchema((joi) => joi.string().trim().pattern(regex, message));
}

export function email(): Schema<string> {
  return defineSchema((joi) =>
    joi
      .string()
      .trim()
      .lowercase()
      .max(254)
      .email({ tlds: false })
      .pattern(UNSTORABLE_CHARACTER, { invert: true }),
  );
}

export function httpUrl(): Schema<string> {
  return defineSchema((joi) =>
    joi
      .string()
      .trim()
      .max(2000)
      .uri({ scheme: ['http', 'https'] }),
  );
}

export function uuid(): Schema<string> {
  // Joi's guid() also accepts brackets and colons, which PostgreSQL rejects.
  return defineSchema((joi) =>
    joi
      .string()
      .lowercase()
      .pattern(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/),
  );
}

export function oneOf<const Value extends string>(values: readonly Value[]): Schema<Value> {
  return defineSchema((joi) => joi.string().valid(...values));
}

export function boolean(): Schema<boolean> {
  return defineSchema((joi) => joi.boolean());
}

const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;

export function integer({ min = 0, max = MAX_POSTGRES_INTEGER }: Bounds = {}): Schema<number> {
  return defineSchema((joi) => joi.number().integer().min(min).max(max));
}

export function number(): Schema<number> {
  return defineSchema((joi) => joi.number());
}

export function year(): Schema<number> {
  return integer({ min: 1900, max: 2999 });
}

/** A total or balance, which can be zero or negative. */
export function minor(): Schema<Minor> {
  return defineSchema((joi) => joi.number().strict().integer());
}

/** The amount of one record, as input. */
export function amount({ min = 1 }: Pick<Bounds, 'min'> = {}): Schema<Minor> {
  return defineSchema((joi) => joi.number().strict().integer().min(min).max(MAX_RECORD_MINOR));
}

export function day(): Schema<Day> {
  return defineSchema((joi) =>
    joi
      .string()
      .description('YYYY-MM-DD')
      .custom((value: string, helpers) => (isDay(value) ? value : helpers.error('day.invalid'))),
  );
}

// The offset is mandatory: without one, the instant would depend on the server's time zone.
const TIME_WITH_OFFSET =
  /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

export function timestamp(): Schema<Timestamp> {
  return defineSchema((joi) =>
    joi
      .string()
      .description('ISO 8601, with a UTC offset')
      .custom((value: string, helpers) =>
        isDay(value.slice(0, 10)) && TIME_WITH_OFFSET.test(value.slice(10))
          ? new Date(value).toISOString()
          : helpers.error('timestamp.invalid'),
      ),
  );
}
