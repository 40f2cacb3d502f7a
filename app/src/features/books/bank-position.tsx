import type { CurrencyTotals } from '@philanthropy/core/books/endpoints';
import { toMinor, type Minor } from '@philanthropy/core/money/minor';
import { formatCount } from '@philanthropy/core/text/format-count';
import type { ReactNode } from 'react';
import { useAmountFormatter } from '@/ui/amount';
import { Fact } from '@/ui/fact';
import { Figure } from '@/ui/figure';
import { Column, Grid, Panel } from '@/ui/layout';
import { Text } from '@/ui/text';

export function BankPosition({ totals }: { totals: CurrencyTotals }): ReactNode {
  const { bank_minor, in_runs_minor } = totals;
  const formatAmount = useAmountFormatter();
  const formatTotal = (amount: Minor): string => formatAmount(amount, totals.currency);
  const amountsByLabel = {
    'Available to members': totals.available_minor,
    'Pledged to pools': totals.pledged_minor,
    'Held for grants in review': totals.reserved_minor,
    'Approved and unpaid': totals.approved_minor,
  };
  return (
    <Panel>
      <Grid minColumnWidth={300} gap="xxl">
        <Figure
          isPrimary
          label="The bank should hold"
          value={formatTotal(bank_minor)}
          note={`For ${formatCount(totals.fund_count, 'active fund')} in ${totals.currency}`}
        />
        <Column gap="sm">
          {Object.entries(amountsByLabel).map(([label, amount]) => (
            <Fact key={label} isNumeric label={label}>
              {formatTotal(amount)}
            </Fact>
          ))}
        </Column>
      </Grid>
      {in_runs_minor > 0 && (
        <Text variant="small" tone="muted">
          {formatTotal(in_runs_minor)} is in open payment runs. Once that has been sent, the bank
          should hold {formatTotal(toMinor(bank_minor - in_runs_minor))}.
        </Text>
      )}
    </Panel>
  );
}
