import { statementEndpoints } from '@philanthropy/core/statements/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { getStatementCsv } from './statement-csv';
import { getStatementPdf } from './statement-pdf';

export const statementsFeature: Feature = {
  routes: [
    defineRoute(statementEndpoints.getStatementPdf, getStatementPdf),
    defineRoute(statementEndpoints.getStatementCsv, getStatementCsv),
  ],
};
