import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { GRANT_TRANSITIONS } from '@philanthropy/core/grants/lifecycle';
import { checkGrantTransition } from '@philanthropy/core/grants/rules';
import type { GrantDetail } from '@philanthropy/core/grants/schemas';
import type { ReactNode } from 'react';
import { ActionButton } from '@/forms/action-button';
import { ReasonButton } from '@/forms/reason-button';
import { ButtonRow } from '@/ui/button-row';
import { Panel } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useGrantActor } from './use-grant-actor';

/** Draws nothing unless the grant awaits this user's sign-off. */
export function SignOffPanel({ grant }: { grant: GrantDetail }): ReactNode {
  const actor = useGrantActor(grant.fund_id);
  if (checkGrantTransition(GRANT_TRANSITIONS.signOff, grant, actor)) return null;

  const recommenderName = grant.origin?.recommender_name ?? 'A delegate';
  return (
    <Panel>
      <Text>{`${recommenderName} recommended this. The amount is held, and the advisory team won’t see the grant until you agree.`}</Text>
      <ButtonRow>
        <ActionButton
          variant="filled"
          label="Sign off"
          endpoint={grantEndpoints.signOffGrant}
          input={{ id: grant.id }}
          successMessage="Signed off and sent to the advisory team."
        />
        <ReasonButton
          isOptional
          label="Turn down"
          title="Turn down grant"
          message="The amount becomes available again. Your delegates can read the reason, and the advisory team can’t."
          endpoint={grantEndpoints.cancelGrant}
          input={{ id: grant.id }}
          reasonField="reason"
          successMessage="Grant turned down."
        />
      </ButtonRow>
    </Panel>
  );
}
