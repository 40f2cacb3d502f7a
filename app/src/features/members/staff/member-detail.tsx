import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { memberEndpoints } from '@philanthropy/core/members/endpoints';
import type { User } from '@philanthropy/core/members/schemas';
import type { ReactNode } from 'react';
import { useApiList, useApiQuery } from '@/api/queries';
import { AuditLogButton } from '@/features/audit/audit-log-button';
import { InvitedBySection } from '@/features/delegates/staff/invited-by-section';
import { describeFundRow } from '@/features/funds/labels';
import { openRecord } from '@/features/queues/record-links';
import { formatLocalTimestamp } from '@/platform/locale';
import { useAmountFormatter } from '@/ui/amount';
import { ButtonRow } from '@/ui/button-row';
import { Fact } from '@/ui/fact';
import { joinDetails, type ListRowProps } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { StatusChip } from '@/ui/status-chip';
import { InlineList } from '@/views/inline-list';
import { QueryView } from '@/views/query-view';
import { getUserName, MEMBER_TYPE_LABELS, USER_ROLE_LABELS, USER_STATUS_CHIPS } from '../labels';
import { MemberDecisions } from './member-decisions';

export function describeUserRow(user: User): ListRowProps {
  return {
    title: getUserName(user),
    subtitle: joinDetails(
      user.role !== 'member' && USER_ROLE_LABELS[user.role],
      user.sector,
      user.region,
    ),
    status: USER_STATUS_CHIPS[user.status],
  };
}

function OwnedFunds({ ownerId }: { ownerId: string }): ReactNode {
  const formatAmount = useAmountFormatter();
  const funds = useApiList(fundEndpoints.searchFunds, { owner_id: ownerId });
  return (
    <Section title="Funds">
      <InlineList
        list={funds}
        emptyMessage="No fund of their own."
        describeRow={(fund) => ({
          ...describeFundRow(fund, formatAmount),
          subtitle: `Set up ${formatLocalTimestamp(fund.created_at)}`,
          onPress: () => openRecord('fund', fund.id),
        })}
      />
    </Section>
  );
}

export function MemberDetail({ id }: { id: string }): ReactNode {
  const userQuery = useApiQuery(memberEndpoints.getUser, { id });
  return (
    <QueryView query={userQuery}>
      {(user) => (
        <Screen
          isName
          eyebrow={user.status === 'pending' ? 'Application' : USER_ROLE_LABELS[user.role]}
          title={getUserName(user)}
          actions={<StatusChip {...USER_STATUS_CHIPS[user.status]} />}
        >
          <ButtonRow>
            <MemberDecisions user={user} />
            <AuditLogButton filters={{ actor: { value: id, label: getUserName(user) } }} />
          </ButtonRow>
          <Section title="Profile">
            <Fact label="E-mail">{user.email}</Fact>
            <Fact label="Member type">
              {user.member_type && MEMBER_TYPE_LABELS[user.member_type]}
            </Fact>
            <Fact label="Sector">{user.sector}</Fact>
            <Fact label="Region">{user.region}</Fact>
            <Fact label="Applied">{user.applied_at && formatLocalTimestamp(user.applied_at)}</Fact>
            <Fact label="Reason given">{user.status_reason}</Fact>
          </Section>
          {user.status !== 'pending' && <OwnedFunds ownerId={id} />}
          <InvitedBySection userId={id} />
        </Screen>
      )}
    </QueryView>
  );
}
