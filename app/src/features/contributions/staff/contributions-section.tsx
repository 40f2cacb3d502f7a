import { contributionEndpoints } from '@philanthropy/core/contributions/endpoints';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { useAmountFormatter } from '@/ui/amount';
import { Section } from '@/ui/section';
import { InlineList } from '@/views/paged-list';
import { describeContributionRow } from '../describe-contribution-row';

export function ContributionsSection({ fundId }: { fundId: string }): ReactNode {
  const formatAmount = useAmountFormatter();
  const contributions = useApiList(contributionEndpoints.listContributions, {
    fund_id: fundId,
    limit: 5,
  });
  return (
    <Section title="Contributions">
      <InlineList
        list={contributions}
        describeRow={(contribution) => describeContributionRow(contribution, formatAmount)}
        emptyMessage="None yet."
      />
    </Section>
  );
}
