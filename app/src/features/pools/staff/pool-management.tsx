import { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import type { Pool } from '@philanthropy/core/pools/schemas';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { openRecord } from '@/features/queues/record-links';
import { ActionButton } from '@/forms/action-button';
import { formatLocalTimestamp } from '@/platform/locale';
import { useCanManage } from '@/session/current-user';
import { useAmountFormatter } from '@/ui/amount';
import { ButtonRow } from '@/ui/button-row';
import { DialogButton } from '@/ui/dialog-button';
import { Section } from '@/ui/section';
import { InlineList } from '@/views/inline-list';
import { EditPoolForm } from './pool-editor';

const CLOSE_CONFIRMATION = {
  title: 'Close this pool for good?',
  message:
    'What’s left of every pledge goes back to its fund, and the pool takes no new grants. Grants under way carry on.',
  confirmLabel: 'Close pool',
};

function PoolActions({ pool }: { pool: Pool }): ReactNode {
  return (
    <ButtonRow>
      <DialogButton label="Edit" title="Edit pool">
        {(close) => <EditPoolForm pool={pool} onSuccess={close} />}
      </DialogButton>
      {pool.status === 'open' && (
        <ActionButton
          variant="danger"
          label="Close pool"
          endpoint={poolEndpoints.closePool}
          input={{ id: pool.id }}
          confirmation={CLOSE_CONFIRMATION}
          successMessage="Pool closed."
        />
      )}
    </ButtonRow>
  );
}

export function PoolManagement({ pool }: { pool: Pool }): ReactNode {
  const formatAmount = useAmountFormatter();
  const canManage = useCanManage();
  const pledges = useApiList(poolEndpoints.listPoolPledges, { id: pool.id, limit: 20 });
  return (
    <>
      {canManage && <PoolActions pool={pool} />}
      <Section title="Pledges">
        <InlineList
          list={pledges}
          emptyMessage="No fund has pledged yet."
          describeRow={(pledge) => ({
            title: pledge.fund_name,
            value: formatAmount(pledge.amount_minor, pledge.currency),
            subtitle: pledge.ended_at
              ? `Ended ${formatLocalTimestamp(pledge.ended_at)}`
              : `${formatAmount(pledge.unfulfilled_minor, pledge.currency)} left to grant`,
            onPress: () => openRecord('fund', pledge.fund_id),
          })}
        />
      </Section>
    </>
  );
}
