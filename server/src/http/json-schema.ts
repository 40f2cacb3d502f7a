import { compileSchema } from '@philanthropy/core/api/compile-schema';
import type { Schema } from '@philanthropy/core/api/schema';

export interface JsonSchema {
  type?: string | string[];
  enum?: unknown[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
}

// Joi leaves null out of the enum of a nullable field, which would make null invalid.
function addNullToEnums(schema: JsonSchema): void {
  if (schema.type?.includes('null')) schema.enum?.push(null);
  if (schema.items) addNullToEnums(schema.items);
  Object.values(schema.properties ?? {}).forEach(addNullToEnums);
}

export function toJsonSchema(source: Schema<unknown>): JsonSchema {
  const joi = compileSchema(source);
  const schema: JsonSchema = joi['~standard'].jsonSchema.output({ target: 'draft-2020-12' });
  addNullToEnums(schema);
  return schema;
}
