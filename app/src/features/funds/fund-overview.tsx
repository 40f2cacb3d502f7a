import type { Fund } from '@philanthropy/core/funds/schemas';
import type { ReactNode } from 'react';
import { PAY_IN_TITLE, PayInDetails } from '@/features/contributions/pay-in-details';
import { PledgesSection } from '@/features/pools/pledges-section';
import { SchedulesSection } from '@/features/schedules/schedules-section';
import { DialogButton } from '@/ui/dialog-button';
import { Screen } from '@/ui/screen';
import { StatusChip } from '@/ui/status-chip';
import { BalanceSection } from './balance-section';
import { DocumentButtons } from './documents-section';
import { FUND_STATUS_CHIPS } from './labels';
import { MissionSection } from './mission-section';

export function FundOverview({ fund }: { fund: Fund }): ReactNode {
  const isActive = fund.status === 'active';
  return (
    <Screen
      isName
      title={fund.name}
      subtitle={fund.owner_name}
      actions={<StatusChip {...FUND_STATUS_CHIPS[fund.status]} />}
    >
      <DocumentButtons fund={fund}>
        {isActive && (
          <DialogButton label="Add money" title={PAY_IN_TITLE}>
            {() => <PayInDetails fund={fund} />}
          </DialogButton>
        )}
      </DocumentButtons>
      <BalanceSection fund={fund} />
      <MissionSection fund={fund} />
      <PledgesSection fund={fund} />
      {isActive && <SchedulesSection fundId={fund.id} />}
    </Screen>
  );
}
