import type { Pool, PoolStatus } from '@philanthropy/core/pools/schemas';
import { CompactGoalProgress } from '@/features/campaigns/goal-progress';
import type { ListRowProps } from '@/ui/list-row';
import type { Status } from '@/ui/status-chip';

const STATUS_CHIPS: Record<PoolStatus, Status> = {
  open: { label: 'Open', tone: 'positive' },
  closed: { label: 'Closed', tone: 'muted' },
};
const JOINED_CHIP: Status = { label: 'Joined', tone: 'brass' };

export function getPoolChip(pool: Pool): Status {
  return pool.my_pledged_minor > 0 ? JOINED_CHIP : STATUS_CHIPS[pool.status];
}

export function describePoolRow(pool: Pool): ListRowProps {
  return {
    title: pool.name,
    subtitle: pool.campaign_title
      ? `Part of ${pool.campaign_title}`
      : `For funds in ${pool.currency}`,
    status: getPoolChip(pool),
    children: (
      <CompactGoalProgress
        paid={pool.paid_minor}
        goal={pool.target_minor}
        currency={pool.currency}
      />
    ),
  };
}
