import { getYear } from '@philanthropy/core/calendar/day';
import { sql } from 'kysely';
import { getToday, type FundContext } from '../../services';

export async function getFundYears(context: FundContext): Promise<{ years: number[] }> {
  const today = getToday(context);
  const { first_day } = await context.db
    .selectNoFrom(
      sql<string>`least(
        ${today}::date,
        (SELECT min(history_on) FROM grants WHERE fund_id = ${context.fundId}),
        (SELECT min(received_on) FROM contributions WHERE fund_id = ${context.fundId})
      )`.as('first_day'),
    )
    .executeTakeFirstOrThrow();

  const yearCount = getYear(today) - getYear(first_day) + 1;
  return { years: Array.from({ length: yearCount }, (_, index) => getYear(today) - index) };
}
