import * as schema from '../api/schema';
import { IMPORT_FIELD_NAMES, IMPORT_KINDS } from './fields';

export const MEGABYTE = 1024 * 1024;
export const MAX_UPLOAD_MEGABYTES = 50;
export const MAX_UNPACKED_WORKBOOK_MEGABYTES = 100;
export const MAX_IMPORT_ROWS = 2_000_000;
export const MAX_HEADER_ROW = 50;
export const UPLOAD_LIFETIME_HOURS = 24;

export const IMPORT_STATUSES = ['checking', 'checked', 'importing', 'imported', 'failed'] as const;
export type ImportStatus = (typeof IMPORT_STATUSES)[number];

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const fieldNameSchema = schema.oneOf(IMPORT_FIELD_NAMES);

/** Replaces a field's automatic match. With neither `column` nor `value`, the field is left out. */
const mappingSchema = schema.object({
  field: fieldNameSchema,
  /** A header, or a position from 1. */
  column: schema.optional(schema.line({ max: 300 })),
  /** The value of every row or, together with `column`, of its empty cells. */
  value: schema.optional(schema.text({ max: 5000 })),
});
export type ImportMapping = schema.Infer<typeof mappingSchema>;

/** What the importer works out from the file unless it is told. */
const formatFields = schema.partial({
  sheet: schema.line({ max: 100 }),
  /** 0 for a file without a header. */
  header_row: schema.integer({ max: MAX_HEADER_ROW }),
  date_order: schema.oneOf(DATE_ORDERS),
  decimal_separator: schema.oneOf(['.', ',']),
});

export const importOptionFields = {
  ...formatFields,
  mappings: schema.optional(schema.array(mappingSchema, { max: IMPORT_FIELD_NAMES.length })),
};
export const importOptionsSchema = schema.object(importOptionFields);
export type ImportOptions = schema.Infer<typeof importOptionsSchema>;

const problemSchema = schema.object({
  /** As a spreadsheet numbers it. Null for a problem of the whole file. */
  row: schema.nullable(schema.integer()),
  column: schema.nullable(schema.string()),
  message: schema.string(),
  /** The option that settles the problem. */
  option: schema.optional(
    schema.oneOf(['sheet', 'header_row', 'date_order', 'decimal_separator', 'mappings']),
  ),
  field: schema.optional(fieldNameSchema),
});
export type ImportProblem = schema.Infer<typeof problemSchema>;

const fieldSourceSchema = schema.object({
  field: fieldNameSchema,
  column_index: schema.optional(schema.integer()),
  value: schema.optional(schema.string()),
});
export type FieldSource = schema.Infer<typeof fieldSourceSchema>;

/** How the file was read. */
const layoutSchema = schema.object({
  ...formatFields,
  sheets: schema.array(schema.string()),
  columns: schema.array(schema.object({ name: schema.string(), example: schema.string() })),
  sources: schema.array(fieldSourceSchema),
});
export type ImportLayout = schema.Infer<typeof layoutSchema>;

const reportSchema = schema.object({
  rows: schema.integer(),
  created: schema.integer(),
  updated: schema.integer(),
  unchanged: schema.integer(),
  /** The nonprofits that grants add, or the members that funds add. */
  related_created: schema.integer(),
  /** By currency, over every readable row. */
  totals: schema.record(schema.minor()),
  /** By currency, over the rows that are new. */
  created_totals: schema.record(schema.minor()),
  /** Can exceed the length of `problems`, which is capped. */
  problem_count: schema.integer(),
  problems: schema.array(problemSchema),
  /** Absent when the file is unreadable, and once it is imported. */
  layout: schema.optional(layoutSchema),
});
export type ImportReport = schema.Infer<typeof reportSchema>;

const importSummaryFields = {
  id: schema.uuid(),
  kind: schema.oneOf(IMPORT_KINDS),
  status: schema.oneOf(IMPORT_STATUSES),
  requested_by_name: schema.string(),
  created_at: schema.timestamp(),
};
export const importSummarySchema = schema.object(importSummaryFields);
export type ImportSummary = schema.Infer<typeof importSummarySchema>;

export const importSchema = schema.object({
  ...importSummaryFields,
  revision: schema.integer(),
  progress_percent: schema.integer(),
  options: importOptionsSchema,
  /** The result of the latest finished run. */
  report: schema.nullable(reportSchema),
});
export type Import = schema.Infer<typeof importSchema>;
