import { getTotalReceived } from '@philanthropy/core/funds/position';
import type { Fund } from '@philanthropy/core/funds/schemas';
import type { Minor } from '@philanthropy/core/money/minor';
import type { ReactNode } from 'react';
import { useAmountFormatter } from '@/ui/amount';
import { Fact } from '@/ui/fact';
import { Section } from '@/ui/section';

/** The arithmetic from contributions to the balance, and from the balance to what is available. */
export function BalanceSection({ fund }: { fund: Fund }): ReactNode {
  const formatAmount = useAmountFormatter();
  const formatTotal = (amount: Minor): string => formatAmount(amount, fund.currency);
  const formatDeduction = (amount: Minor): string | null =>
    amount === 0 ? null : `− ${formatTotal(amount)}`;
  return (
    <Section title="Where the fund stands">
      <Fact isNumeric label="Contributed">
        {formatTotal(getTotalReceived(fund))}
      </Fact>
      <Fact isNumeric label="Grants paid">
        {formatDeduction(fund.paid_minor)}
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
