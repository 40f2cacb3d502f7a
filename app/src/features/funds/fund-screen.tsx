import type { Fund } from '@philanthropy/core/funds/schemas';
import { useAtomValue } from 'jotai';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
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
  const { tab, ...filters } = useAtomValue(historyFiltersAtom);
  const overview = <FundOverview fund={fund} />;
  return (
    <ListDetail
      placeholder={overview}
      renderDetail={(id) => (id === OVERVIEW_ID ? overview : <GrantDetail id={id} />)}
    >
      <ListScreen
        title={TITLE}
        toolbar={
          <>
            <BalanceSummary fund={fund} />
            <HistoryFilters fundId={fund.id} />
          </>
        }
      >
        {tab === 'grants' && <GrantHistory fund={fund} filters={filters} />}
        {tab === 'contributions' && <ContributionHistory fundId={fund.id} year={filters.year} />}
      </ListScreen>
    </ListDetail>
  );
}

export function FundScreen(): ReactNode {
  return <FundGate title={TITLE}>{(fund) => <FundHistory fund={fund} />}</FundGate>;
}
