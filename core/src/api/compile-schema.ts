import Joi from 'joi';
import type { Schema } from './schema';

const compiledSchemas = new WeakMap<Schema<unknown>, Joi.Schema>();

/** Returns the Joi schema that `schema` describes. It is built at the first call. */
export function compileSchema(schema: Schema<unknown>): Joi.Schema {
  let compiled = compiledSchemas.get(schema);
  if (!compiled) {
    compiled = schema.build(Joi);
    compiledSchemas.set(schema, compiled);
  }
  return compiled;
}
