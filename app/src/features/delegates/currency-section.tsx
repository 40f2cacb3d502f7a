import { sumMinor, type Minor } from '@philanthropy/core/money/minor';
import { formatCount } from '@philanthropy/core/text/format-count';
import { router } from 'expo-router';
import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { FUND_STATUS_CHIPS } from '@/features/funds/labels';
import { selectedFundIdAtom } from '@/features/funds/selected-fund';
import { useAmountFormatter } from '@/ui/amount';
import { Figure } from '@/ui/figure';
import { Grid, Panel } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import type { Status } from '@/ui/status-chip';
import { describeFundRole } from './labels';
import type { SummarizedFund } from './use-summarized-funds';

function getStatusChip({ status, summary }: SummarizedFund): Status | undefined {
  if (status !== 'active') return FUND_STATUS_CHIPS[status];
  if (!summary?.in_review_count) return undefined;
  return { label: `${formatCount(summary.in_review_count, 'grant')} in review`, tone: 'muted' };
}

/** The totals of the funds in one currency, and a row for each. */
export function CurrencySection({
  currency,
  funds,
}: {
  currency: string;
  funds: SummarizedFund[];
}): ReactNode {
  const formatAmount = useAmountFormatter();
  const selectFund = useSetAtom(selectedFundIdAtom);

  function formatTotal(getAmount: (fund: SummarizedFund) => Minor | undefined): string {
    const amounts = funds.map(getAmount);
    return amounts.every((amount) => amount !== undefined)
      ? formatAmount(sumMinor(amounts), currency)
      : '—';
  }

  function openFund({ id }: SummarizedFund): void {
    selectFund(id);
    router.navigate('/');
  }

  return (
    <Section title={`${formatCount(funds.length, 'fund')} in ${currency}`}>
      <Panel>
        <Grid minColumnWidth={190} gap="lg">
          <Figure label="Total balance" value={formatTotal((fund) => fund.balance_minor)} />
          <Figure label="Available" value={formatTotal((fund) => fund.available_minor)} />
          <Figure
            label="Granted this year"
            value={formatTotal((fund) => fund.summary?.paid_this_year_minor)}
          />
        </Grid>
      </Panel>
      {funds.map((fund) => (
        <ListRow
          key={fund.id}
          isInline
          title={fund.name}
          subtitle={describeFundRole(fund)}
          value={formatAmount(fund.balance_minor, currency)}
          status={getStatusChip(fund)}
          onPress={() => openFund(fund)}
        />
      ))}
    </Section>
  );
}
