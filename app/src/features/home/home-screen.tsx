import { getTotalReceived } from '@philanthropy/core/funds/position';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { homeEndpoints } from '@philanthropy/core/home/endpoints';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { UpcomingEvents } from '@/features/events/upcoming-events';
import { FundGate } from '@/features/funds/fund-gate';
import { canRecommend, useMyFunds } from '@/features/funds/selected-fund';
import { SignOffSection } from '@/features/grants/sign-off-section';
import { useCurrentUser } from '@/session/current-user';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { useLayout } from '@/ui/use-layout';
import { QueryView } from '@/views/query-view';
import { FundFigures } from './fund-figures';
import { GivingSection } from './giving-section';
import { HideAmountsButton } from './hide-amounts-button';
import { ImpactFeed } from './impact-feed';
import { SetupStatus } from './setup-status';

function FundHome({ fund }: { fund: Fund }): ReactNode {
  const dashboardQuery = useApiQuery(homeEndpoints.getDashboard, { fund_id: fund.id });
  const isPhone = useLayout() === 'phone';
  const isGiving =
    fund.status === 'active' && (getTotalReceived(fund) > 0 || fund.available_minor < 0);
  const recommendButton = isGiving && canRecommend(fund) && (
    <Button variant="filled" label="Recommend a grant" onPress={() => router.push('/discover')} />
  );
  const headerActions = (
    <Row gap="sm">
      {fund.status === 'active' && <HideAmountsButton />}
      {!isPhone && recommendButton}
    </Row>
  );

  return (
    <Screen isWide isName eyebrow="Home" title={fund.name} actions={headerActions}>
      {fund.status === 'active' && (
        <Column>
          <FundFigures fund={fund} dashboardQuery={dashboardQuery} />
          {isPhone && recommendButton}
        </Column>
      )}
      {Boolean(dashboardQuery.data?.awaiting_owner_count) && <SignOffSection fund={fund} />}
      {!isGiving && <SetupStatus fund={fund} />}
      {(isGiving || fund.paid_minor > 0) && (
        <QueryView query={dashboardQuery}>
          {(dashboard) => (
            <>
              <GivingSection dashboard={dashboard} />
              <ImpactFeed outcomes={dashboard.outcomes} />
            </>
          )}
        </QueryView>
      )}
      <UpcomingEvents />
    </Screen>
  );
}

export function HomeScreen(): ReactNode {
  const isStaff = useCurrentUser().role !== 'member';
  const fundCount = useMyFunds().data?.length;
  if (isStaff && fundCount === 0) return <Redirect href="/staff" />;
  return (
    <FundGate title="Welcome" emptyFooter={<UpcomingEvents />}>
      {(fund) => <FundHome fund={fund} />}
    </FundGate>
  );
}
