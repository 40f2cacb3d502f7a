import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { useState, type ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { RadioField } from '@/forms/choice-fields';
import type { FieldProps } from '@/forms/field';
import { Column } from '@/ui/layout';
import { joinDetails } from '@/ui/list-row';
import { QueryView } from '@/views/query-view';
import { SearchField } from '@/views/search-field';

const SHOWN_FUND_COUNT = 4;

/** An active fund's ID, or the empty string for none. */
export function FundField<Values>(props: FieldProps<Values>): ReactNode {
  const [q, setSearchTerm] = useState<string>();
  const funds = useApiList(fundEndpoints.searchFunds, {
    q,
    status: 'active',
    limit: SHOWN_FUND_COUNT,
  });
  return (
    <Column>
      <SearchField label="Search fund or owner" term={q} onChange={setSearchTerm} />
      <QueryView query={funds}>
        {(items) => (
          <RadioField
            {...props}
            hint={funds.hasNextPage ? 'Search to find other funds.' : undefined}
            options={[
              { value: '', label: 'Each row names its own fund' },
              ...items.map((fund) => ({
                value: fund.id,
                label: fund.name,
                description: joinDetails(fund.owner_name, fund.currency),
              })),
            ]}
          />
        )}
      </QueryView>
    </Column>
  );
}
