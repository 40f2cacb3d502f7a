import type { Fund } from '@philanthropy/core/funds/schemas';
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { InvitationPanels } from '@/features/delegates/invitation-panels';
import { OwnFundButton } from '@/features/delegates/own-fund-button';
import { useInvitations } from '@/features/delegates/use-invitations';
import { useCurrentUser } from '@/session/current-user';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { Skeleton } from '@/ui/skeleton';
import { QueryView } from '@/views/query-view';
import { useMyFunds, useSelectedFund } from './selected-fund';

/** An invitee or an advisor came to help with someone else's fund, so is not told to set one up. */
function FirstStep(): ReactNode {
  const { member_type, email } = useCurrentUser();
  const { data: invitations = [], isLoading } = useInvitations();

  if (isLoading) return <Skeleton />;
  if (invitations.length > 0) {
    return (
      <>
        <InvitationPanels invitations={invitations} />
        <OwnFundButton />
      </>
    );
  }
  if (member_type === 'advisor') {
    return (
      <EmptyState
        title="No funds to advise yet"
        message={`Ask a fundholder to invite ${email} from their Settings. The invitation appears here.`}
      >
        <OwnFundButton />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      title="Your giving starts here"
      message="Name your fund, say what it’s for and choose your causes. It takes about two minutes."
    >
      <Button
        variant="filled"
        label="Set up your fund"
        onPress={() => router.push('/fund-setup')}
      />
    </EmptyState>
  );
}

function MissingFund(): ReactNode {
  return <QueryView query={useMyFunds()}>{() => <FirstStep />}</QueryView>;
}

/** Gives the selected fund to a screen that needs one, or shows how to come by one. */
export function FundGate({
  title,
  emptyFooter,
  children,
}: {
  title: string;
  /** Content that needs no fund, below the prompt for a user who has none. */
  emptyFooter?: ReactNode;
  children: (fund: Fund) => ReactNode;
}): ReactNode {
  const fund = useSelectedFund();
  // The key keeps one fund's rows from showing under another's name while they load.
  if (fund) return <Fragment key={fund.id}>{children(fund)}</Fragment>;
  return (
    <Screen isWide title={title}>
      <MissingFund />
      {emptyFooter}
    </Screen>
  );
}
