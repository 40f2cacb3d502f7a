import { contributionEndpoints } from '@philanthropy/core/contributions/endpoints';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { memberEndpoints } from '@philanthropy/core/members/endpoints';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { ClosingSection } from '@/features/closing/closing-section';
import { ContributionsSection } from '@/features/contributions/staff/contributions-section';
import { GrantsSection } from '@/features/grants/grants-section';
import { USER_STATUS_CHIPS } from '@/features/members/labels';
import { openRecord, OpenRecordButton } from '@/features/queues/record-links';
import { FundPeopleSections } from '@/features/succession/staff/fund-people-sections';
import { Column } from '@/ui/layout';
import { joinDetails, ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { buildOptions } from '@/ui/option';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { StatusChip } from '@/ui/status-chip';
import { Tabs } from '@/ui/tabs';
import { QueryView } from '@/views/query-view';
import { BalanceSection } from '../balance-section';
import { DocumentsSection } from '../documents-section';
import { FUND_STATUS_CHIPS } from '../labels';
import { MissionSection } from '../mission-section';
import { FundActions } from './fund-actions';

const TAB_LABELS = { money: 'Money', people: 'People & mission' };

function MoneySections({ fund }: { fund: Fund }): ReactNode {
  return (
    <>
      <BalanceSection fund={fund} />
      <ContributionsSection fund={fund} />
      <GrantsSection title="Grants" fundId={fund.id} onOpen={({ id }) => openRecord('grant', id)} />
      <DocumentsSection fund={fund} />
      <ClosingSection fund={fund} />
    </>
  );
}

function PeopleSections({ fund }: { fund: Fund }): ReactNode {
  const owner = useApiQuery(memberEndpoints.getUser, { id: fund.owner_id }).data;
  return (
    <>
      <Section title="Owner" action={<OpenRecordButton kind="member" id={fund.owner_id} />}>
        <ListRow
          isInline
          title={fund.owner_name}
          subtitle={owner?.email}
          status={owner && USER_STATUS_CHIPS[owner.status]}
        />
      </Section>
      <MissionSection fund={fund} />
      {fund.status !== 'pending' && <FundPeopleSections fund={fund} />}
    </>
  );
}

function FundPane({ fund }: { fund: Fund }): ReactNode {
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>('money');
  const payInDetails = useApiQuery(contributionEndpoints.getPayInDetails, {
    fund_id: fund.id,
  }).data;
  const hasLedger = fund.status === 'active' || fund.status === 'closed';

  return (
    <Screen
      isName
      eyebrow={joinDetails('Fund', payInDetails?.reference)}
      title={fund.name}
      subtitle={joinDetails(fund.owner_name, fund.currency)}
      actions={<StatusChip {...FUND_STATUS_CHIPS[fund.status]} />}
    >
      {fund.status_reason !== null && <Notice message={fund.status_reason} />}
      <Column>
        <FundActions fund={fund} />
        {hasLedger && <Tabs options={buildOptions(TAB_LABELS)} value={tab} onChange={setTab} />}
      </Column>
      {hasLedger && tab === 'money' ? (
        <MoneySections fund={fund} />
      ) : (
        <PeopleSections fund={fund} />
      )}
    </Screen>
  );
}

export function StaffFundDetail({ id }: { id: string }): ReactNode {
  const fundQuery = useApiQuery(fundEndpoints.getFund, { fund_id: id });
  return <QueryView query={fundQuery}>{(fund) => <FundPane fund={fund} />}</QueryView>;
}
