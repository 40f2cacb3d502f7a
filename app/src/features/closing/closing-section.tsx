import {
  checkClosingGrant,
  checkFundCanClose,
  hasOpenAmounts,
} from '@philanthropy/core/closing/rules';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import type { Fund } from '@philanthropy/core/funds/schemas';
import type { ReactNode } from 'react';
import { useCanManageFund } from '@/features/funds/staff/use-can-manage-fund';
import { ReasonButton } from '@/forms/reason-button';
import { ButtonRow } from '@/ui/button-row';
import { DialogButton } from '@/ui/dialog-button';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { ClosingGrantForm } from './closing-grant-form';

function describeNextStep(fund: Fund): string {
  if (!checkFundCanClose(fund)) return 'The balance is zero and nothing is open, so it can close.';
  if (!checkClosingGrant(fund)) {
    return 'What is left is below the smallest grant. Give it away with a closing grant.';
  }
  if (fund.available_minor < 0) return 'An overdrawn fund can’t close.';
  return hasOpenAmounts(fund)
    ? 'It can close once its open grants and pledges have ended and its balance is zero.'
    : 'It can close once the owner has granted the rest of the balance.';
}

export function ClosingSection({ fund }: { fund: Fund }): ReactNode {
  if (!useCanManageFund(fund) || fund.status !== 'active') return null;
  return (
    <Section title="Closing the fund">
      <Text tone="muted">{describeNextStep(fund)}</Text>
      <ButtonRow>
        {!checkClosingGrant(fund) && (
          <DialogButton label="Enter closing grant">
            {(close) => <ClosingGrantForm fund={fund} onSuccess={close} />}
          </DialogButton>
        )}
        {!checkFundCanClose(fund) && (
          <ReasonButton
            isOptional
            label="Close fund"
            title="Close fund"
            message="It takes no more contributions or grants, and only a late return or reversal reopens it. The member keeps its history, and will read your reason."
            endpoint={fundEndpoints.setFundStatus}
            input={{ id: fund.id, status: 'closed' }}
            reasonField="reason"
            successMessage="Fund closed."
          />
        )}
      </ButtonRow>
    </Section>
  );
}
