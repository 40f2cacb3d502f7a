import { createFileSchema, defineEndpoint, fundIdField } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';
import { reportedGrantSchema, reportSchema } from './schemas';

const periodFields = {
  year: schema.year(),
  quarter: schema.optional(schema.integer({ min: 1, max: 4 })),
};

const access = { fundRole: 'view' } as const;
const input = schema.object({ ...fundIdField, ...periodFields });

export const reportEndpoints = {
  getReport: defineEndpoint({
    method: 'GET',
    path: '/reports',
    summary: 'Summarize the grants that a fund paid in a year or a quarter',
    access,
    input,
    output: reportSchema,
    isStoredOffline: true,
  }),
  listReportedGrants: defineEndpoint({
    method: 'GET',
    path: '/reports/grants',
    summary: 'List the grants of a report, latest first',
    access,
    input: schema.object({ ...fundIdField, ...periodFields, ...pageFields }),
    output: createPageSchema(reportedGrantSchema),
    isStoredOffline: true,
  }),
  getReportCsv: defineEndpoint({
    method: 'GET',
    path: '/reports.csv',
    summary: 'Download the grants of a report',
    access,
    input,
    output: createFileSchema('text/csv; charset=utf-8'),
  }),
  getReportPdf: defineEndpoint({
    method: 'GET',
    path: '/reports.pdf',
    summary: 'Download a report with all its grants and outcomes',
    access,
    input,
    output: createFileSchema('application/pdf'),
  }),
};
