import { delegateEndpoints } from '@philanthropy/core/delegates/endpoints';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { openRecord } from '@/features/queues/record-links';
import { joinDetails } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { InlineList } from '@/views/inline-list';
import { ROLE_LABELS } from '../labels';

/** The fundholders who have invited a user as their delegate. */
export function InvitedBySection({ userId }: { userId: string }): ReactNode {
  const invitations = useApiList(delegateEndpoints.listUserInvitations, { id: userId });
  return (
    <Section title="Invited by">
      <InlineList
        list={invitations}
        emptyMessage="No fundholder has invited them."
        describeRow={({ owner_name, fund_id, fund_name, role, accepted }) => ({
          title: owner_name,
          subtitle: joinDetails(fund_name, ROLE_LABELS[role]),
          status: accepted
            ? { label: 'Accepted', tone: 'positive' }
            : { label: 'Invited', tone: 'caution' },
          onPress: () => openRecord('fund', fund_id),
        })}
      />
    </Section>
  );
}
