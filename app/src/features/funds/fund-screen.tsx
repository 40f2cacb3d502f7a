import { CONTRIBUTION_ID_PREFIX } from '@philanthropy/core/contributions/path';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { useAtom } from 'jotai';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { AdjustmentHistory } from '@/features/adjustments/adjustment-history';
import { ContributionDetail } from '@/features/contributions/contribution-detail';
import { ContributionHistory } from '@/features/contributions/contribution-history';
import { GrantDetail } from '@/features/grants/grant-detail';
import { GrantHistory } from '@/features/grants/grant-history';
import { useAmountFormatter } from '@/ui/amount';
import { Figure } from '@/ui/figure';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { ListScreen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { ListDetail, useSelection } from '@/views/list-detail';
import { FundGate } from './fund-gate';
import { FundOverview } from './fund-overview';
import { HistoryFilters, historyFiltersAtom } from './history-filters';

const TITLE = 'Fund & history';
const OVERVIEW_ID = 'overview';

function BalanceSummary({ fund }: { fund: Fund }): ReactNode {
  const formatAmount = useAmountFormatter();
  const { selectRecord } = useSelection();
  return (
    <Touchable onPress={() => selectRecord(OVERVIEW_ID)}>
      <Row wrap justify="space-between">
        <Figure label="Fund balance" value={formatAmount(fund.balance_minor, fund.currency)} />
        <Row gap="none">
          <Text variant="label" tone="accent">
            Overview
          </Text>
          <Icon glyph={ChevronRight} tone="accent" size={18} />
        </Row>
      </Row>
    </Touchable>
  );
}

function FundHistory({ fund }: { fund: Fund }): ReactNode {
  const [{ tab, ...filters }, setFilters] = useAtom(historyFiltersAtom);
  const overview = <FundOverview fund={fund} />;

  function renderDetail(id: string): ReactNode {
    if (id === OVERVIEW_ID) return overview;
    if (id.startsWith(CONTRIBUTION_ID_PREFIX)) {
      return <ContributionDetail id={id.slice(CONTRIBUTION_ID_PREFIX.length)} />;
    }
    return <GrantDetail id={id} />;
  }

  return (
    <ListDetail placeholder={overview} renderDetail={renderDetail}>
      <ListScreen
        title={TITLE}
        toolbar={
          <>
            <BalanceSummary fund={fund} />
            <HistoryFilters fundId={fund.id} />
          </>
        }
      >
        {tab === 'grants' && (
          <GrantHistory fund={fund} filters={filters} onClearFilters={() => setFilters({ tab })} />
        )}
        {tab === 'contributions' && <ContributionHistory fundId={fund.id} year={filters.year} />}
        {tab === 'adjustments' && <AdjustmentHistory fund={fund} />}
      </ListScreen>
    </ListDetail>
  );
}

export function FundScreen(): ReactNode {
  return <FundGate title={TITLE}>{(fund) => <FundHistory fund={fund} />}</FundGate>;
}
