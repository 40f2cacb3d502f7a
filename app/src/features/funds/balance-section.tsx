import { getTotalReceived } from '@philanthropy/core/funds/position';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { sumMinor, ZERO_MINOR, type Minor } from '@philanthropy/core/money/minor';
import { returnEndpoints } from '@philanthropy/core/returns/endpoints';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { useAmountFormatter } from '@/ui/amount';
import { Fact } from '@/ui/fact';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';

/** The arithmetic from contributions to the balance, and from the balance to what is available. */
export function BalanceSection({ fund }: { fund: Fund }): ReactNode {
  const formatAmount = useAmountFormatter();
  const formatTotal = (amount: Minor): string => formatAmount(amount, fund.currency);
  const formatDeduction = (amount: Minor): string | null =>
    amount === 0 ? null : `− ${formatTotal(amount)}`;
  // The fund's paid_minor is net of returns, while reports count the grants in full.
  const { returned_minor = ZERO_MINOR } =
    useApiQuery(returnEndpoints.getReturnedTotal, { fund_id: fund.id }).data ?? {};

  return (
    <Section title="Where the fund stands">
      {fund.available_minor < 0 && (
        <Notice
          tone="caution"
          message="This fund is overdrawn, because a contribution was reversed or corrected. Its grants and pledges wait until money is added or freed."
        />
      )}
      <Fact isNumeric label="Contributed">
        {formatTotal(getTotalReceived(fund))}
      </Fact>
      <Fact isNumeric label="Grants paid">
        {formatDeduction(sumMinor([fund.paid_minor, returned_minor]))}
      </Fact>
      <Fact isNumeric label="Payments returned">
        {returned_minor === 0 ? null : `+ ${formatTotal(returned_minor)}`}
      </Fact>
      <Fact isNumeric label="Approved, to be paid">
        {formatDeduction(fund.approved_minor)}
      </Fact>
      <Fact isNumeric isTotal label="Balance">
        {formatTotal(fund.balance_minor)}
      </Fact>
      <Fact isNumeric label="Held for grants in review">
        {formatDeduction(fund.reserved_minor)}
      </Fact>
      <Fact isNumeric label="Pledged to pools">
        {formatDeduction(fund.pledged_minor)}
      </Fact>
      <Fact isNumeric isTotal label="Available to recommend">
        {formatTotal(fund.available_minor)}
      </Fact>
    </Section>
  );
}
