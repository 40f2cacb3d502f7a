import { vettingEndpoints, type Vetting } from '@philanthropy/core/vetting/endpoints';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { formatLocalDay } from '@/platform/locale';
import { joinDetails, type ListRowProps } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { InlineList } from '@/views/inline-list';

function describeVettingRow(vetting: Vetting): ListRowProps {
  return {
    title: vetting.eligible_until
      ? `Eligible until ${formatLocalDay(vetting.eligible_until)}`
      : 'Not eligible',
    subtitle: joinDetails(
      formatLocalDay(vetting.vetted_on),
      vetting.vetted_by_name,
      vetting.sanctions_checked ? 'Sanctions check clear' : 'No sanctions check recorded',
    ),
    children: vetting.basis !== '' && <Text variant="small">{vetting.basis}</Text>,
  };
}

export function VettingHistory({ nonprofitId }: { nonprofitId: string }): ReactNode {
  const vettings = useApiList(vettingEndpoints.listVettings, { id: nonprofitId, limit: 3 });
  return (
    <Section title="Vetting">
      <InlineList
        list={vettings}
        describeRow={describeVettingRow}
        emptyMessage="No one has recorded a vetting yet."
      />
    </Section>
  );
}
