import { delegateEndpoints, type Invitation } from '@philanthropy/core/delegates/endpoints';
import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { selectedFundIdAtom } from '@/features/funds/selected-fund';
import { ActionButton } from '@/forms/action-button';
import { Column, Panel, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { ROLE_DESCRIPTIONS } from './labels';

const DECLINE_CONFIRMATION = {
  title: 'Decline this invitation?',
  message: 'The fundholder isn’t told, and doesn’t learn that you’re a member.',
  confirmLabel: 'Decline invitation',
};

function InvitationPanel({ invitation }: { invitation: Invitation }): ReactNode {
  const { id, fund_id, fund_name, owner_name, role } = invitation;
  const selectFund = useSetAtom(selectedFundIdAtom);
  return (
    <Panel role="group" aria-label={`Invitation to ${fund_name}`}>
      <Row wrap gap="lg">
        <Column gap="xs" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 320 }}>
          <Text variant="eyebrow" tone="brass">
            Invitation
          </Text>
          <Text variant="strong">{`${owner_name} invites you to ${fund_name}`}</Text>
          <Text variant="small" tone="muted">
            {ROLE_DESCRIPTIONS[role]}
          </Text>
        </Column>
        <Row wrap>
          <ActionButton
            variant="filled"
            label="Accept"
            endpoint={delegateEndpoints.acceptInvitation}
            input={{ id }}
            successMessage="Invitation accepted."
            onSuccess={() => selectFund(fund_id)}
          />
          <ActionButton
            label="Decline"
            endpoint={delegateEndpoints.declineInvitation}
            input={{ id }}
            confirmation={DECLINE_CONFIRMATION}
            successMessage="Invitation declined."
          />
        </Row>
      </Row>
    </Panel>
  );
}

export function InvitationPanels({ invitations = [] }: { invitations?: Invitation[] }): ReactNode {
  if (invitations.length === 0) return null;
  return (
    <Column>
      {invitations.map((invitation) => (
        <InvitationPanel key={invitation.id} invitation={invitation} />
      ))}
    </Column>
  );
}
