import type { Fund } from '@philanthropy/core/funds/schemas';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { useAmountFormatter } from '@/ui/amount';
import { Section } from '@/ui/section';
import { InlineList } from '@/views/inline-list';
import { describeGrantRow } from './labels';

/** The grants that await the owner. It draws nothing for a delegate, or while there are none. */
export function SignOffSection({ fund }: { fund: Fund }): ReactNode {
  const formatAmount = useAmountFormatter();
  const canHaveRequests = fund.my_role === 'owner' && fund.reserved_minor > 0;
  const grants = useApiList(
    grantEndpoints.listGrants,
    { fund_id: fund.id, status: 'awaiting_owner', limit: 5 },
    { enabled: canHaveRequests },
  );
  if (!canHaveRequests || !grants.data?.length) return null;

  return (
    <Section title="Waiting for your sign-off">
      <InlineList
        list={grants}
        emptyMessage="Nothing is waiting."
        describeRow={(grant) => ({
          ...describeGrantRow(grant, formatAmount),
          status: { label: 'Needs your answer', tone: 'caution' },
          onPress: () => router.push(`/fund?id=${grant.id}`),
        })}
      />
    </Section>
  );
}
