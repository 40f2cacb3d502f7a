import { contributionEndpoints } from '@philanthropy/core/contributions/endpoints';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { ClosingSection } from '@/features/closing/closing-section';
import { ContributionsSection } from '@/features/contributions/staff/contributions-section';
import { GrantsSection } from '@/features/grants/grants-section';
import { FundPeopleSections } from '@/features/succession/staff/fund-people-sections';
import { joinDetails } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { StatusChip } from '@/ui/status-chip';
import { QueryView } from '@/views/query-view';
import { BalanceSection } from '../balance-section';
import { DocumentsSection } from '../documents-section';
import { FUND_STATUS_CHIPS } from '../labels';
import { MissionSection } from '../mission-section';
import { FundActions } from './fund-actions';

export function StaffFundDetail({ id }: { id: string }): ReactNode {
  const fundQuery = useApiQuery(fundEndpoints.getFund, { fund_id: id });
  const payInDetails = useApiQuery(contributionEndpoints.getPayInDetails, { fund_id: id }).data;
  return (
    <QueryView query={fundQuery}>
      {(fund) => (
        <Screen
          isName
          eyebrow={joinDetails('Fund', payInDetails?.reference)}
          title={fund.name}
          subtitle={joinDetails(fund.owner_name, fund.currency)}
          actions={<StatusChip {...FUND_STATUS_CHIPS[fund.status]} />}
        >
          {fund.status_reason !== null && <Notice message={fund.status_reason} />}
          <FundActions fund={fund} />
          {(fund.status === 'active' || fund.status === 'closed') && (
            <>
              <BalanceSection fund={fund} />
              <ContributionsSection fund={fund} />
              <GrantsSection
                title="Grants"
                fundId={id}
                onOpen={(grant) => router.push(`/staff/grants?id=${grant.id}`)}
              />
            </>
          )}
          <DocumentsSection fund={fund} />
          <MissionSection fund={fund} />
          <FundPeopleSections fund={fund} />
          <ClosingSection fund={fund} />
        </Screen>
      )}
    </QueryView>
  );
}
