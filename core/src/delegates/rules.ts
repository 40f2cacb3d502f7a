import type { Refusal } from '../api/refusal';
import type { FundStatus } from '../funds/schemas';

/** A closed fund still has records to read and can reopen, so only a declined one takes no new people. */
export function checkFundAdmitsPeople(fund: { status: FundStatus }): Refusal | undefined {
  return fund.status === 'declined' ? { error: 'fund_not_active' } : undefined;
}
