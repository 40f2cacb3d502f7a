import * as schema from './schema';

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 100;

export interface PageInput {
  cursor?: string;
  limit?: number;
}

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

/** The input fields of every list endpoint. */
export const pageFields = {
  cursor: schema.optional(schema.line({ max: 4000 })),
  limit: schema.optional(schema.integer({ min: 1, max: MAX_PAGE_SIZE })),
};

export const searchField = { q: schema.optional(schema.line({ max: 300, allowEmpty: true })) };

export function createPageFields<Item>(item: schema.Schema<Item>): {
  items: schema.Schema<Item[]>;
  next_cursor: schema.Schema<string | null>;
} {
  return { items: schema.array(item), next_cursor: schema.nullable(schema.string()) };
}

export function createPageSchema<Item>(item: schema.Schema<Item>): schema.Schema<Page<Item>> {
  return schema.object(createPageFields(item));
}
