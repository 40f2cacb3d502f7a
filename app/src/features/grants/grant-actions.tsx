import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { getCancelTransitionName, GRANT_TRANSITIONS } from '@philanthropy/core/grants/lifecycle';
import { checkGrantTransition } from '@philanthropy/core/grants/rules';
import type { Grant, GrantDetail } from '@philanthropy/core/grants/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { canRecommend, useSelectedFund } from '@/features/funds/selected-fund';
import { GrantLetterButton } from '@/features/grant-letters/grant-letter-button';
import { ActionButton } from '@/forms/action-button';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { useGrantActor } from './use-grant-actor';

const CANCEL_CONFIRMATION = {
  title: 'Cancel this grant?',
  message: 'The amount is no longer held for it. The nonprofit hasn’t been told about it.',
  confirmLabel: 'Cancel grant',
};

function GiveAgainButton({ grant }: { grant: Grant }): ReactNode {
  const fund = useSelectedFund();
  const canGive = canRecommend(fund) && fund.id === grant.fund_id && fund.status === 'active';
  if (!canGive || grant.status === 'awaiting_owner') return null;
  return (
    <Button
      variant={grant.status === 'paid' ? 'filled' : 'outlined'}
      label="Give again"
      onPress={() =>
        router.push(`/recommend?nonprofit_id=${grant.nonprofit_id}&grant_id=${grant.id}`)
      }
    />
  );
}

function CancelButton({ grant }: { grant: Grant }): ReactNode {
  const actor = useGrantActor(grant.fund_id);
  const transition = GRANT_TRANSITIONS[getCancelTransitionName(grant.status)];
  // The sign-off panel offers the owner the same action, as "Turn down".
  const hasSignOffPanel = !checkGrantTransition(GRANT_TRANSITIONS.signOff, grant, actor);
  if (hasSignOffPanel || checkGrantTransition(transition, grant, actor)) return null;
  return (
    <ActionButton
      variant="danger"
      label="Cancel grant"
      endpoint={grantEndpoints.cancelGrant}
      input={{ id: grant.id }}
      confirmation={CANCEL_CONFIRMATION}
      successMessage="Grant cancelled."
    />
  );
}

export function GrantActions({ grant }: { grant: GrantDetail }): ReactNode {
  const scheduleId = grant.origin?.schedule_id;
  return (
    <ButtonRow>
      <GiveAgainButton grant={grant} />
      {grant.status === 'paid' && <GrantLetterButton grantId={grant.id} />}
      <Button
        label="View nonprofit"
        onPress={() => router.push(`/discover?id=${grant.nonprofit_id}`)}
      />
      {scheduleId ? (
        <Button label="View schedule" onPress={() => router.push(`/schedules?id=${scheduleId}`)} />
      ) : null}
      <CancelButton grant={grant} />
    </ButtonRow>
  );
}
