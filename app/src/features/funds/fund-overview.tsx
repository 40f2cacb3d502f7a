import type { Fund } from '@philanthropy/core/funds/schemas';
import type { ReactNode } from 'react';
import { SignOffSection } from '@/features/grants/sign-off-section';
import { PledgesSection } from '@/features/pools/pledges-section';
import { SchedulesSection } from '@/features/schedules/schedules-section';
import { PayInSection } from '@/features/contributions/pay-in-section';
import { Screen } from '@/ui/screen';
import { StatusChip } from '@/ui/status-chip';
import { BalanceSection } from './balance-section';
import { DocumentsSection } from './documents-section';
import { FUND_STATUS_CHIPS } from './labels';
import { MissionSection } from './mission-section';

export function FundOverview({ fund }: { fund: Fund }): ReactNode {
  return (
    <Screen
      isName
      title={fund.name}
      subtitle={fund.owner_name}
      actions={<StatusChip {...FUND_STATUS_CHIPS[fund.status]} />}
    >
      <SignOffSection fund={fund} />
      <BalanceSection fund={fund} />
      <PledgesSection fund={fund} />
      {fund.status === 'active' && <SchedulesSection fundId={fund.id} />}
      <DocumentsSection fund={fund} />
      <PayInSection fund={fund} />
      <MissionSection fund={fund} />
    </Screen>
  );
}
