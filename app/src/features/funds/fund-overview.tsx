import type { Fund } from '@philanthropy/core/funds/schemas';
import type { ReactNode } from 'react';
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
      <BalanceSection fund={fund} />
      <DocumentsSection fund={fund} />
      <PayInSection fund={fund} />
      <MissionSection fund={fund} />
    </Screen>
  );
}
