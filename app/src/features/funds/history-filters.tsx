import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import type { GrantStatus } from '@philanthropy/core/grants/lifecycle';
import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { useCauses } from '@/features/causes/use-causes';
import { GRANT_STATUS_CHIPS } from '@/features/grants/labels';
import { createStoredAtom } from '@/platform/stored-atoms';
import { FilterBar, FilterSelect } from '@/ui/filter-select';
import { buildOptions, buildPlainOptions } from '@/ui/option';
import { buildStatusOptions } from '@/ui/status-chip';
import { Tabs } from '@/ui/tabs';

const TAB_LABELS = { grants: 'Grants', contributions: 'Contributions', adjustments: 'Adjustments' };

interface HistoryFilterValues {
  tab: keyof typeof TAB_LABELS;
  year?: number;
  status?: GrantStatus;
  cause?: string;
}

export const historyFiltersAtom = createStoredAtom<HistoryFilterValues>('history-filters', {
  tab: 'grants',
});

export function HistoryFilters({ fundId }: { fundId: string }): ReactNode {
  const [filters, setFilters] = useAtom(historyFiltersAtom);
  const { causeOptions } = useCauses();
  const years = useApiQuery(fundEndpoints.getFundYears, { fund_id: fundId }).data?.years;
  return (
    <>
      <Tabs
        options={buildOptions(TAB_LABELS)}
        value={filters.tab}
        onChange={(tab) => setFilters({ ...filters, tab })}
      />
      {filters.tab !== 'adjustments' && (
        <FilterBar>
          <FilterSelect
            label="Year"
            options={buildPlainOptions(years)}
            value={filters.year}
            onChange={(year) => setFilters({ ...filters, year })}
          />
          {filters.tab === 'grants' && (
            <>
              <FilterSelect
                label="Status"
                options={buildStatusOptions(GRANT_STATUS_CHIPS)}
                value={filters.status}
                onChange={(status) => setFilters({ ...filters, status })}
              />
              <FilterSelect
                label="Cause"
                options={causeOptions}
                value={filters.cause}
                onChange={(cause) => setFilters({ ...filters, cause })}
              />
            </>
          )}
        </FilterBar>
      )}
    </>
  );
}
