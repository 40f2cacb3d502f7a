import { getYear } from '@philanthropy/core/calendar/day';
import { groupByCurrency } from '@philanthropy/core/delegates/overview';
import { overviewEndpoints } from '@philanthropy/core/delegates/overview-endpoints';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { FundGate } from '@/features/funds/fund-gate';
import { DownloadButton } from '@/forms/download-button';
import { useToday } from '@/session/current-user';
import { DialogButton } from '@/ui/dialog-button';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { AttentionSection } from './attention-section';
import { CurrencySection } from './currency-section';
import { OwnFundButton } from './own-fund-button';
import { useSummarizedFunds } from './use-summarized-funds';

const TITLE = 'All funds';

function CombinedCsvButton(): ReactNode {
  const currentYear = getYear(useToday());
  return (
    <DialogButton icon={Download} label="Combined CSV">
      {() => (
        <>
          <Text>One spreadsheet with a row for every paid grant of all your funds.</Text>
          {[currentYear, currentYear - 1, undefined].map((year) => (
            <DownloadButton
              key={String(year)}
              label={year ? `Paid in ${year}` : 'All years'}
              endpoint={overviewEndpoints.downloadCombinedCsv}
              input={{ year }}
            />
          ))}
        </>
      )}
    </DialogButton>
  );
}

function AllFunds(): ReactNode {
  const funds = useSummarizedFunds();
  return (
    <Screen isWide title={TITLE} actions={<CombinedCsvButton />}>
      <AttentionSection funds={funds} />
      {groupByCurrency(funds).map((group) => (
        <CurrencySection key={group.currency} {...group} />
      ))}
      <OwnFundButton />
    </Screen>
  );
}

export function AllFundsScreen(): ReactNode {
  return <FundGate title={TITLE}>{() => <AllFunds />}</FundGate>;
}
