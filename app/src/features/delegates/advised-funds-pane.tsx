import { delegateEndpoints } from '@philanthropy/core/delegates/endpoints';
import type { Fund } from '@philanthropy/core/funds/schemas';
import type { ReactNode } from 'react';
import { useMyFunds } from '@/features/funds/selected-fund';
import { ActionButton } from '@/forms/action-button';
import { useCurrentUser } from '@/session/current-user';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { QueryView } from '@/views/query-view';
import { InvitationPanels } from './invitation-panels';
import { describeFundRole } from './labels';
import { OwnFundButton } from './own-fund-button';
import { useInvitations } from './use-invitations';

function LeaveButton({ fund }: { fund: Fund }): ReactNode {
  return (
    <ActionButton
      variant="plain"
      label="Leave"
      accessibleLabel={`Leave ${fund.name}`}
      endpoint={delegateEndpoints.leaveFund}
      input={{ id: fund.id }}
      confirmation={{
        title: 'Leave this fund?',
        message: `You lose access to ${fund.name}, and the grants that you scheduled from it end. Its owner is told.`,
        confirmLabel: 'Leave fund',
      }}
      successMessage="You’ve left the fund."
    />
  );
}

function AdvisedFundList({ funds }: { funds: Fund[] }): ReactNode {
  if (funds.length === 0) return <Text tone="muted">You aren’t a delegate of any fund.</Text>;
  return (
    <Column>
      {funds.map((fund) => (
        <ListRow
          key={fund.id}
          isInline
          title={fund.name}
          subtitle={describeFundRole(fund)}
          accessory={<LeaveButton fund={fund} />}
        />
      ))}
    </Column>
  );
}

export function AdvisedFundsPane(): ReactNode {
  const { email } = useCurrentUser();
  const fundsQuery = useMyFunds();
  const invitations = useInvitations().data;
  return (
    <Screen
      title="Funds you advise"
      subtitle={`A fundholder invites you by your address, ${email}.`}
    >
      <InvitationPanels invitations={invitations} />
      <QueryView query={fundsQuery}>
        {(funds) => <AdvisedFundList funds={funds.filter((fund) => fund.my_role !== 'owner')} />}
      </QueryView>
      <OwnFundButton />
    </Screen>
  );
}
