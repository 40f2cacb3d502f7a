import type { ReactNode } from 'react';
import { FundGate } from '@/features/funds/fund-gate';
import { ButtonRow } from '@/ui/button-row';
import { DialogButton } from '@/ui/dialog-button';
import { Screen } from '@/ui/screen';
import { InviteForm } from './delegate-forms';
import { DelegateList } from './delegate-list';

export function DelegatesPane(): ReactNode {
  return (
    <FundGate title="Delegates">
      {(fund) => (
        <Screen
          title="Delegates"
          subtitle={`Advisors, managers and family who help with ${fund.name}. Only you can change its mission, its settings or its people.`}
        >
          <DelegateList isEditable fundId={fund.id} />
          <ButtonRow>
            <DialogButton variant="filled" label="Invite a delegate">
              {(close) => <InviteForm fundId={fund.id} onSuccess={close} />}
            </DialogButton>
          </ButtonRow>
        </Screen>
      )}
    </FundGate>
  );
}
