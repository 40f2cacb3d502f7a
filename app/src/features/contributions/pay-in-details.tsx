import { contributionEndpoints } from '@philanthropy/core/contributions/endpoints';
import type { Fund } from '@philanthropy/core/funds/schemas';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { Fact } from '@/ui/fact';
import { Text } from '@/ui/text';
import { QueryView } from '@/views/query-view';

export const PAY_IN_TITLE = 'How to add money';

/** `fund` must be active, since no other can receive money. */
export function PayInDetails({ fund }: { fund: Fund }): ReactNode {
  const detailsQuery = useApiQuery(contributionEndpoints.getPayInDetails, { fund_id: fund.id });
  return (
    <QueryView query={detailsQuery}>
      {({ reference, payee_name, instructions }) => (
        <>
          <Text selectable>{instructions || 'Ask the advisory team for the bank details.'}</Text>
          <Fact label="Pay to">{payee_name}</Fact>
          <Fact label="Currency">{fund.currency}</Fact>
          <Fact isTotal label="Reference" note="Quote it on the transfer. It names no one.">
            {reference}
          </Fact>
        </>
      )}
    </QueryView>
  );
}
