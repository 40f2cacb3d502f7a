import { createFileSchema, defineEndpoint, fundIdField } from '../api/endpoint';
import * as schema from '../api/schema';

/** Both days are inclusive. */
const statementInputSchema = schema.object({
  ...fundIdField,
  starts_on: schema.day(),
  ends_on: schema.day(),
});
export type StatementInput = schema.Infer<typeof statementInputSchema>;

export const statementEndpoints = {
  getStatementPdf: defineEndpoint({
    method: 'GET',
    path: '/statement.pdf',
    summary: 'Download the statement of a fund as a PDF',
    access: { fundRole: 'view', allowsStaff: true },
    input: statementInputSchema,
    output: createFileSchema('application/pdf'),
  }),
  getStatementCsv: defineEndpoint({
    method: 'GET',
    path: '/statement.csv',
    summary: 'Download the statement of a fund as CSV',
    access: { fundRole: 'view', allowsStaff: true },
    input: statementInputSchema,
    output: createFileSchema('text/csv; charset=utf-8'),
  }),
};
