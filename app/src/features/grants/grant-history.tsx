import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { useAmountFormatter } from '@/ui/amount';
import { Button } from '@/ui/button';
import { useSelection } from '@/views/list-detail';
import { PagedList } from '@/views/paged-list';
import { RecordRow } from '@/views/record-row';
import { describeGrantRow } from './labels';

const NO_GRANTS = {
  title: 'No grants yet',
  message: 'Every grant appears here, from recommendation to payment.',
  children: <Button label="Discover nonprofits" onPress={() => router.push('/discover')} />,
};

interface GrantHistoryProps {
  fund: Fund;
  filters: Pick<InputOf<typeof grantEndpoints.listGrants>, 'year' | 'status' | 'cause'>;
  onClearFilters: () => void;
}

export function GrantHistory({ fund, filters, onClearFilters }: GrantHistoryProps): ReactNode {
  const formatAmount = useAmountFormatter();
  const { selectedId, selectRecord } = useSelection();
  const grants = useApiList(grantEndpoints.listGrants, { fund_id: fund.id, ...filters });
  const noMatch = {
    title: 'No grants match',
    message: 'Try another year, status or cause.',
    children: <Button label="Clear filters" onPress={onClearFilters} />,
  };
  return (
    <PagedList
      list={grants}
      shouldRecycleRows
      renderItem={(grant) => (
        <RecordRow
          item={grant}
          describeRow={(item) => describeGrantRow(item, formatAmount)}
          isSelected={grant.id === selectedId}
          onSelect={selectRecord}
        />
      )}
      empty={Object.values(filters).some(Boolean) ? noMatch : NO_GRANTS}
    />
  );
}
