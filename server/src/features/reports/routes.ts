import { reportEndpoints } from '@philanthropy/core/reports/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { getReport } from './get-report';
import { listReportedGrants } from './queries';
import { createReportCsv } from './report-csv';
import { createReportPdf } from './report-pdf';

export const reportsFeature: Feature = {
  routes: [
    defineRoute(reportEndpoints.getReport, getReport),
    defineRoute(reportEndpoints.listReportedGrants, listReportedGrants),
    defineRoute(reportEndpoints.getReportCsv, createReportCsv),
    defineRoute(reportEndpoints.getReportPdf, createReportPdf),
  ],
};
