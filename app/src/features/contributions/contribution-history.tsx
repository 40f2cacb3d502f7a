import { contributionEndpoints } from '@philanthropy/core/contributions/endpoints';
import { CONTRIBUTION_ID_PREFIX } from '@philanthropy/core/contributions/path';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { useAmountFormatter, useAmountMask } from '@/ui/amount';
import { ListRow } from '@/ui/list-row';
import { useSelection } from '@/views/list-detail';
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
  const maskAmounts = useAmountMask();
  const { selectedId, selectRecord } = useSelection();
  const contributions = useApiList(contributionEndpoints.listContributions, {
    fund_id: fundId,
    year,
  });
  return (
    <PagedList
      list={contributions}
      renderItem={(contribution) => (
        <ListRow
          {...describeContributionRow(contribution, formatAmount, maskAmounts)}
          isSelected={CONTRIBUTION_ID_PREFIX + contribution.id === selectedId}
          onPress={() => selectRecord(CONTRIBUTION_ID_PREFIX + contribution.id)}
        />
      )}
      empty={{
        title: year ? `No contributions in ${year}` : 'No contributions yet',
        message: 'The fund’s overview says how to add money. It appears here once it has arrived.',
      }}
    />
  );
}
