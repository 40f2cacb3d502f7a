import { getYear } from '@philanthropy/core/calendar/day';
import { contributionEndpoints } from '@philanthropy/core/contributions/endpoints';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { receiptEndpoints } from '@philanthropy/core/receipts/endpoints';
import { formatCount } from '@philanthropy/core/text/format-count';
import { useState, type ReactNode } from 'react';
import { useApiList, useApiQuery } from '@/api/queries';
import { DownloadButton } from '@/forms/download-button';
import { useToday } from '@/session/current-user';
import { useAmountFormatter } from '@/ui/amount';
import { joinDetails } from '@/ui/list-row';
import { buildPlainOptions } from '@/ui/option';
import { Tabs } from '@/ui/tabs';
import { Text } from '@/ui/text';
import { InlineList } from '@/views/inline-list';

export function AnnualReceipts({ fund }: { fund: Fund }): ReactNode {
  const formatAmount = useAmountFormatter();
  const today = useToday();
  const [chosenYear, setChosenYear] = useState<number>();
  const latestGift = useApiList(contributionEndpoints.listContributions, { fund_id: fund.id })
    .data?.[0];
  const year = chosenYear ?? getYear(latestGift?.received_on ?? today);
  const years = useApiQuery(fundEndpoints.getFundYears, { fund_id: fund.id }).data?.years;
  const receipts = useApiList(receiptEndpoints.listAnnualReceipts, { fund_id: fund.id, year });
  return (
    <>
      <Text tone="muted">
        Each donor has one receipt for all that they gave in a calendar year.
      </Text>
      <Tabs options={buildPlainOptions(years ?? [year])} value={year} onChange={setChosenYear} />
      <InlineList
        list={receipts}
        emptyMessage={`No contributions in ${year}.`}
        describeRow={({ id, donor_name, gift_count, total_minor }) => ({
          title: donor_name,
          subtitle: joinDetails(
            formatAmount(total_minor, fund.currency),
            formatCount(gift_count, 'contribution'),
          ),
          accessory: (
            <DownloadButton
              label="PDF"
              accessibleLabel={`PDF receipt for ${donor_name}`}
              isDisabled={receipts.isPlaceholderData}
              endpoint={receiptEndpoints.getAnnualReceipt}
              input={{ id }}
            />
          ),
        })}
      />
    </>
  );
}
