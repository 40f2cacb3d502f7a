import {
  createFileSchema,
  defineEndpoint,
  emptySchema,
  idSchema,
  uploadField,
} from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';
import { IMPORT_KINDS } from './fields';
import {
  importOptionFields,
  importSchema,
  importSummarySchema,
  MAX_UPLOAD_MEGABYTES,
  MEGABYTE,
} from './schemas';

const kindField = { kind: schema.oneOf(IMPORT_KINDS) };

export const importEndpoints = {
  uploadImport: defineEndpoint({
    method: 'POST',
    path: '/imports',
    summary: 'Upload delimited text or an xlsx workbook, and start its dry run',
    access: 'staff',
    status: 201,
    maxUploadBytes: MAX_UPLOAD_MEGABYTES * MEGABYTE,
    input: schema.object({ ...kindField, ...uploadField }),
    output: importSchema,
  }),
  listImports: defineEndpoint({
    method: 'GET',
    path: '/imports',
    summary: 'List uploads, latest first',
    access: 'staff_read',
    input: schema.object(pageFields),
    output: createPageSchema(importSummarySchema),
  }),
  getImport: defineEndpoint({
    method: 'GET',
    path: '/imports/{id}',
    summary: 'Read the progress and the result of an upload',
    access: 'staff_read',
    input: idSchema,
    output: importSchema,
  }),
  setImportOptions: defineEndpoint({
    method: 'PUT',
    path: '/imports/{id}/options',
    summary: 'Replace the options of an upload, and repeat its dry run',
    access: 'staff',
    input: schema.object({ id: schema.uuid(), ...importOptionFields }),
    output: importSchema,
  }),
  commitImport: defineEndpoint({
    method: 'POST',
    path: '/imports/{id}/commit',
    summary: 'Start importing an upload whose dry run, of this revision, found no problem',
    access: 'staff',
    input: schema.object({ id: schema.uuid(), revision: schema.integer() }),
    output: importSchema,
  }),
  discardImport: defineEndpoint({
    method: 'DELETE',
    path: '/imports/{id}',
    summary: 'Delete an upload that was not imported',
    access: 'staff',
    input: idSchema,
    output: emptySchema,
  }),
  getImportTemplate: defineEndpoint({
    method: 'GET',
    path: '/import-templates/{kind}',
    summary: 'Download an empty CSV file with the headers of one kind of import',
    access: 'staff_read',
    input: schema.object(kindField),
    output: createFileSchema('text/csv; charset=utf-8'),
  }),
};
