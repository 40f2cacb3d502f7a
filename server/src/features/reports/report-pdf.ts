import { formatDay } from '@philanthropy/core/calendar/format-day';
import { getPeriodRange, type Period } from '@philanthropy/core/calendar/period';
import { formatAmount } from '@philanthropy/core/money/format-amount';
import { formatChange } from '@philanthropy/core/reports/breakdown';
import {
  buildReportFileName,
  formatPeriod,
  getPreviousPeriod,
  isPeriodOver,
} from '@philanthropy/core/reports/periods';
import type { Report } from '@philanthropy/core/reports/schemas';
import {
  createFacts,
  createFigures,
  createHeading,
  type PdfBlock,
} from '../../documents/pdf-blocks';
import { renderPdf } from '../../documents/render-pdf';
import type { FileResponse } from '../../http/route';
import type { FundContext } from '../../services';
import { listCauses } from '../causes/queries';
import { getOrganisation } from '../organisation/queries';
import { getReport } from './get-report';
import { selectReportedGrants, selectReportedOutcomes } from './queries';
import { createBreakdowns, createGrantTable, createOutcomeTable } from './report-tables';

/** Reads one snapshot, so the rows add up to the totals even if a grant is paid meanwhile. */
function readFullReport(context: FundContext, period: Period) {
  return context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (db) => ({
      report: await getReport({ ...context, db }, period),
      grants: await selectReportedGrants(db, context.fundId, period)
        .orderBy('grants.history_on')
        .orderBy('grants.sequence')
        .execute(),
      outcomes: await selectReportedOutcomes(db, context.fundId, period).execute(),
      causes: await listCauses(db),
      organisation: await getOrganisation(db),
    }));
}

function createSummary(report: Report): PdfBlock[] {
  const { currency, previous, returned_minor } = report;
  const previousLabel = formatPeriod(getPreviousPeriod(report));
  const changeText = `${formatChange(report)}${isPeriodOver(report) ? '' : ' so far'}`;
  return [
    createFigures([
      { label: 'Granted', value: formatAmount(report.total_minor, currency) },
      { label: 'Grants paid', value: report.grant_count.toLocaleString('en-US') },
      { label: 'Nonprofits', value: report.nonprofit_count.toLocaleString('en-US') },
    ]),
    createFacts([
      { label: `Granted in ${previousLabel}`, value: formatAmount(previous.total_minor, currency) },
      { label: `Change on ${previousLabel}`, value: previous.total_minor > 0 ? changeText : null },
      {
        label: 'Returned in this period',
        value: returned_minor > 0 ? formatAmount(returned_minor, currency) : null,
      },
    ]),
  ];
}

export async function createReportPdf(context: FundContext, period: Period): Promise<FileResponse> {
  const { report, grants, outcomes, causes, organisation } = await readFullReport(context, period);
  const { firstDay, lastDay } = getPeriodRange(period);
  const reportName = `Giving report, ${formatPeriod(period)}`;
  const asOfText = `as of ${formatDay(report.as_of)}`;

  const body = await renderPdf({
    issuer: organisation.legal_name,
    eyebrow: reportName,
    title: report.fund_name,
    subtitle: `Grants paid from ${formatDay(firstDay)} to ${formatDay(lastDay)}, ${asOfText}`,
    footer: `${reportName}, ${asOfText}. Private: it names the recipients of anonymous grants too.`,
    metadata: { title: reportName },
    blocks: [
      ...createSummary(report),
      ...(report.grant_count > 0 ? createBreakdowns(report, causes) : []),
      createHeading('Outcomes'),
      createOutcomeTable(outcomes),
      createHeading('Grants'),
      createGrantTable(report, grants),
    ],
  });
  return { fileName: buildReportFileName(report, 'pdf'), body };
}
