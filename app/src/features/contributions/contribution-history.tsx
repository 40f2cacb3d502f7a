import { contributionEndpoints } from '@philanthropy/core/contributions/endpoints';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { useAmountFormatter } from '@/ui/amount';
import { ListRow } from '@/ui/list-row';
import { PagedList } from '@/views/paged-list';
import { describeContributionRow } from './describe-contribution-row';

export function ContributionHistory({
  fundId,
  year,
}: {
  fundId: string;
  year?: number;
}): ReactNode {
  const formatAmount = useAmountFormatter();
  const contributions = useApiList(contributionEndpoints.listContributions, {
    fund_id: fundId,
    year,
  });
  return (
    <PagedList
      list={contributions}
      renderItem={(contribution) => (
        <ListRow {...describeContributionRow(contribution, formatAmount)} />
      )}
      empty={{
        title: year ? `No contributions in ${year}` : 'No contributions yet',
        message: 'Money appears here once the advisory team has recorded it.',
      }}
    />
  );
}
