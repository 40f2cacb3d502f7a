import { homeEndpoints } from '@philanthropy/core/home/endpoints';
import { reportEndpoints } from '@philanthropy/core/reports/endpoints';
import { statementEndpoints } from '@philanthropy/core/statements/endpoints';
import Papa from 'papaparse';
import { expect } from 'vitest';
import { sumByKey } from './compare-figures';
import { getAvailable, getBalance, getNetPaid, listBankMovements, sumAmounts } from './formulas';
import { CURRENCY_DECIMALS, type Fund, type Grant } from './records';

interface Period {
  year: number;
  quarter?: number;
}

interface Summary {
  by_cause: { cause: string; total_minor: number }[];
}

function getMonth(day: string): number {
  return Number(day.slice(5, 7));
}

function isInPeriod(day: string | undefined, { year, quarter }: Period): boolean {
  if (!day?.startsWith(String(year))) return false;
  return !quarter || Math.ceil(getMonth(day) / 3) === quarter;
}

function listPaidGrants(fund: Fund, period: Period): Grant[] {
  return fund.grants.filter(({ paidOn }) => isInPeriod(paidOn, period));
}

/** The totals of a year's quarters, or of a quarter's months. */
function listIntervalTotals(fund: Fund, period: Period): number[] {
  if (!period.quarter) {
    return [1, 2, 3, 4].map((quarter) => sumAmounts(listPaidGrants(fund, { ...period, quarter })));
  }
  const grants = listPaidGrants(fund, period);
  const lastMonth = period.quarter * 3;
  return [lastMonth - 2, lastMonth - 1, lastMonth].map((month) =>
    sumAmounts(grants.filter(({ paidOn }) => paidOn && getMonth(paidOn) === month)),
  );
}

function compareSummary(actual: Summary, fund: Fund, period: Period): void {
  const grants = listPaidGrants(fund, period);
  expect(actual).toMatchObject({
    total_minor: sumAmounts(grants),
    grant_count: grants.length,
    by_interval: listIntervalTotals(fund, period),
  });
  expect(new Map(actual.by_cause.map(({ cause, total_minor }) => [cause, total_minor]))).toEqual(
    sumByKey(grants.map(({ cause, amount }) => [cause, amount])),
  );
}

export async function compareReport(fund: Fund, period: Period): Promise<void> {
  const returns = fund.grants.flatMap((grant) => grant.returns);

  const report = await fund.owner.call(reportEndpoints.getReport, { fund_id: fund.id, ...period });

  compareSummary(report, fund, period);
  expect(report).toMatchObject({
    returned_minor: sumAmounts(returns.filter(({ returnedOn }) => isInPeriod(returnedOn, period))),
    nonprofit_count: new Set(listPaidGrants(fund, period).map(({ nonprofit }) => nonprofit)).size,
  });
}

export async function compareDashboard(fund: Fund, year: number): Promise<void> {
  const dashboard = await fund.owner.call(homeEndpoints.getDashboard, { fund_id: fund.id });

  compareSummary(dashboard.this_year, fund, { year });
  compareSummary(dashboard.last_year, fund, { year: year - 1 });
  expect(dashboard).toMatchObject({
    balance_minor: getBalance(fund),
    available_minor: getAvailable(fund),
    awaiting_owner_count: fund.grants.filter(({ status }) => status === 'awaiting_owner').length,
    goal_progress_minor: getNetPaid(listPaidGrants(fund, { year })),
  });
}

export async function compareStatement(fund: Fund, startsOn: string, endsOn: string) {
  const decimals = CURRENCY_DECIMALS[fund.currency];
  const formatAmount = (amount: number) => (amount / 10 ** decimals).toFixed(decimals);
  const movements = listBankMovements(fund).filter(({ day }) => day <= endsOn);
  const expectedLines = movements
    .filter(({ day }) => day >= startsOn)
    .map(({ day, amount }) => `${day} ${formatAmount(amount)}`);

  const csv = await fund.owner.call(statementEndpoints.getStatementCsv, {
    fund_id: fund.id,
    starts_on: startsOn,
    ends_on: endsOn,
  });

  const { data: rows } = Papa.parse<Record<string, string>>(String(csv), {
    header: true,
    skipEmptyLines: true,
  });
  const lines = rows.slice(1, -1).map((row) => `${row.Date} ${row.Amount}`);
  expect(lines.sort()).toEqual(expectedLines.sort());
  expect({ opening: rows.at(0)?.Balance, closing: rows.at(-1)?.Balance }).toEqual({
    opening: formatAmount(sumAmounts(movements.filter(({ day }) => day < startsOn))),
    closing: formatAmount(sumAmounts(movements)),
  });
}
