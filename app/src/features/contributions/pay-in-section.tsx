import { contributionEndpoints } from '@philanthropy/core/contributions/endpoints';
import type { Fund } from '@philanthropy/core/funds/schemas';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { Fact } from '@/ui/fact';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { QueryView } from '@/views/query-view';

/** Only an active fund can receive money, so no other shows this. */
export function PayInSection({
  fund,
}: {
  fund: Pick<Fund, 'id' | 'status' | 'currency'>;
}): ReactNode {
  const isActive = fund.status === 'active';
  const detailsQuery = useApiQuery(
    contributionEndpoints.getPayInDetails,
    { fund_id: fund.id },
    { enabled: isActive },
  );
  if (!isActive) return null;
  return (
    <Section title="How to add money">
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
    </Section>
  );
}
