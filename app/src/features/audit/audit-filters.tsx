import { ACTIVITY_LABELS } from '@philanthropy/core/activity/activity-kinds';
import { ACTIVITY_HIDDEN_FROM_STAFF } from '@philanthropy/core/grants/lifecycle';
import { staffAccountEndpoints } from '@philanthropy/core/staff-accounts/endpoints';
import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useAllItems } from '@/api/queries';
import { getUserName } from '@/features/members/labels';
import { FieldFrame } from '@/forms/field';
import { formatLocalDay } from '@/platform/locale';
import { Button } from '@/ui/button';
import { DateInput } from '@/ui/date-input';
import { DialogButton } from '@/ui/dialog-button';
import { FilterBar, FilterSelect } from '@/ui/filter-select';
import { joinDetails } from '@/ui/list-row';
import { buildOptions } from '@/ui/option';
import { auditFiltersAtom } from './audit-filters-atom';

const KIND_OPTIONS = buildOptions(ACTIVITY_LABELS).filter(
  ({ value }) => !ACTIVITY_HIDDEN_FROM_STAFF.includes(value),
);
const DAY_FIELDS = [
  ['from', 'From'],
  ['to', 'To'],
] as const;

export function AuditFilters(): ReactNode {
  const [filters, setFilters] = useAtom(auditFiltersAtom);
  const { kind, actor, fund, from, to } = filters;
  const staff = useAllItems(staffAccountEndpoints.listStaff, {}).data ?? [];
  const staffOptions = staff
    .filter(({ id }) => id !== actor?.value)
    .map((user) => ({ value: user.id, label: getUserName(user) }));
  const actorOptions = actor ? [actor, ...staffOptions] : staffOptions;

  return (
    <FilterBar>
      <FilterSelect
        label="Action"
        options={KIND_OPTIONS}
        value={kind}
        onChange={(value) => setFilters({ ...filters, kind: value })}
      />
      <FilterSelect
        label="By"
        options={actorOptions}
        value={actor?.value}
        onChange={(id) =>
          setFilters({ ...filters, actor: actorOptions.find(({ value }) => value === id) })
        }
      />
      {fund && (
        <FilterSelect
          label="Fund"
          options={[fund]}
          value={fund.value}
          onChange={(id) => setFilters({ ...filters, fund: id ? fund : undefined })}
        />
      )}
      <DialogButton
        variant="plain"
        title="Dates"
        label={
          joinDetails(from && `From ${formatLocalDay(from)}`, to && `To ${formatLocalDay(to)}`) ||
          'Dates'
        }
      >
        {(close) => (
          <>
            {DAY_FIELDS.map(([name, label]) => (
              <FieldFrame key={name} label={label}>
                <DateInput
                  label={label}
                  mode="date"
                  value={filters[name] ?? ''}
                  onChange={(day) => setFilters({ ...filters, [name]: day || undefined })}
                />
              </FieldFrame>
            ))}
            <Button variant="filled" label="Done" onPress={close} />
          </>
        )}
      </DialogButton>
      {Object.values(filters).some(Boolean) && (
        <Button variant="plain" label="Clear" onPress={() => setFilters({})} />
      )}
    </FilterBar>
  );
}
