import { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import type { Pool } from '@philanthropy/core/pools/schemas';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { GoalProgress } from '@/features/campaigns/goal-progress';
import { useCauses } from '@/features/causes/use-causes';
import { useAmountFormatter } from '@/ui/amount';
import { Fact } from '@/ui/fact';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { StatusChip } from '@/ui/status-chip';
import { Text } from '@/ui/text';
import { QueryView } from '@/views/query-view';
import { getPoolChip } from './describe-pool-row';

interface PoolDetailProps {
  id: string;
  fundId?: string;
  renderSections: (pool: Pool) => ReactNode;
}

export function PoolDetail({ id, fundId, renderSections }: PoolDetailProps): ReactNode {
  const formatAmount = useAmountFormatter();
  const { getCauseLabel } = useCauses();
  const poolQuery = useApiQuery(poolEndpoints.getPool, { id, fund_id: fundId });
  return (
    <QueryView query={poolQuery}>
      {(pool) => (
        <Screen
          isName
          eyebrow="Pool"
          title={pool.name}
          actions={<StatusChip {...getPoolChip(pool)} />}
        >
          <GoalProgress paid={pool.paid_minor} goal={pool.target_minor} currency={pool.currency} />
          <Column gap="md">
            {pool.description !== '' && <Text>{pool.description}</Text>}
            <Fact isNumeric label="Pledged in all">
              {pool.status === 'open' ? formatAmount(pool.pledged_minor, pool.currency) : null}
            </Fact>
            <Fact label="Campaign">{pool.campaign_title}</Fact>
            <Fact label="Causes">{pool.causes.map(getCauseLabel).join(', ')}</Fact>
          </Column>
          {renderSections(pool)}
        </Screen>
      )}
    </QueryView>
  );
}
