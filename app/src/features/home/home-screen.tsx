import { getTotalReceived } from '@philanthropy/core/funds/position';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { FundGate } from '@/features/funds/fund-gate';
import { canRecommend, useMyFunds } from '@/features/funds/selected-fund';
import { useCurrentUser } from '@/session/current-user';
import { useAmountFormatter } from '@/ui/amount';
import { Button } from '@/ui/button';
import { Figure } from '@/ui/figure';
import { Panel, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { SetupStatus } from './setup-status';

function FundHome({ fund }: { fund: Fund }): ReactNode {
  const formatAmount = useAmountFormatter();
  const isGiving =
    fund.status === 'active' && (getTotalReceived(fund) > 0 || fund.available_minor < 0);
  const recommendButton = isGiving && canRecommend(fund) && (
    <Button variant="filled" label="Recommend a grant" onPress={() => router.push('/discover')} />
  );
  return (
    <Screen isWide isName eyebrow="Home" title={fund.name} actions={recommendButton}>
      {fund.status === 'active' && (
        <Panel>
          <Row wrap gap="xl" align="flex-end" justify="space-between">
            <Figure
              isPrimary
              label="Balance"
              value={formatAmount(fund.balance_minor, fund.currency)}
            />
            <Figure
              label="Available to recommend"
              value={formatAmount(fund.available_minor, fund.currency)}
            />
          </Row>
        </Panel>
      )}
      {!isGiving && <SetupStatus fund={fund} />}
    </Screen>
  );
}

export function HomeScreen(): ReactNode {
  const isStaff = useCurrentUser().role !== 'member';
  const fundCount = useMyFunds().data?.length;
  if (isStaff && fundCount === 0) return <Redirect href="/staff" />;
  return <FundGate title="Welcome">{(fund) => <FundHome fund={fund} />}</FundGate>;
}
