import type { Fund } from '@philanthropy/core/funds/schemas';
import { formatCount } from '@philanthropy/core/text/format-count';
import { router, usePathname } from 'expo-router';
import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { FUND_STATUS_CHIPS } from '@/features/funds/labels';
import { selectedFundIdAtom } from '@/features/funds/selected-fund';
import { joinDetails } from '@/ui/list-row';
import type { Option } from '@/ui/option';
import { OptionDialog } from '@/ui/select';
import { describeFundRole } from './labels';

export const ALL_FUNDS_PATH = '/funds';

interface FundSwitcherDialogProps {
  funds: Fund[];
  selectedFundId: string;
  invitationCount: number;
  /** The current screen follows the selected fund. From any other, a switch leads to Home. */
  isOnFundScreen: boolean;
  onClose: () => void;
}

function buildFundOption(fund: Fund): Option {
  const status = fund.status !== 'active' && FUND_STATUS_CHIPS[fund.status].label;
  return {
    value: fund.id,
    label: fund.name,
    description: joinDetails(describeFundRole(fund), status),
  };
}

export function FundSwitcherDialog({
  funds,
  selectedFundId,
  invitationCount,
  isOnFundScreen,
  onClose,
}: FundSwitcherDialogProps): ReactNode {
  const pathname = usePathname();
  const selectFund = useSetAtom(selectedFundIdAtom);

  function switchFund(fundId: string): void {
    selectFund(fundId);
    if (!isOnFundScreen) router.navigate('/');
    // The record that is open in History belongs to the previous fund.
    else if (pathname === '/fund' && fundId !== selectedFundId) router.setParams({ id: undefined });
  }

  const overviewOption: Option = {
    value: ALL_FUNDS_PATH,
    label: 'All funds',
    description: joinDetails(
      'Totals and what needs attention',
      invitationCount > 0 && formatCount(invitationCount, 'invitation'),
    ),
  };
  return (
    <OptionDialog
      title="Switch fund"
      options={[overviewOption, ...funds.map(buildFundOption)]}
      selectedValues={[pathname === ALL_FUNDS_PATH ? ALL_FUNDS_PATH : selectedFundId]}
      onSelect={(value) =>
        value === ALL_FUNDS_PATH ? router.navigate(ALL_FUNDS_PATH) : switchFund(value)
      }
      onClose={onClose}
    />
  );
}
