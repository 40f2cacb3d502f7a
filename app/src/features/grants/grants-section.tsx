import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import type { Grant } from '@philanthropy/core/grants/schemas';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { useAmountFormatter, useAmountMask } from '@/ui/amount';
import { Section } from '@/ui/section';
import { InlineList } from '@/views/inline-list';
import { describeGrantRow } from './labels';

interface GrantsSectionProps {
  title: string;
  fundId: string;
  /** Limits the list to one recipient. Rows then show the purpose in place of its name. */
  nonprofitId?: string;
  onOpen?: (grant: Grant) => void;
}

export function GrantsSection({
  title,
  fundId,
  nonprofitId,
  onOpen,
}: GrantsSectionProps): ReactNode {
  const formatAmount = useAmountFormatter();
  const maskAmounts = useAmountMask();
  const grants = useApiList(grantEndpoints.listGrants, {
    fund_id: fundId,
    nonprofit_id: nonprofitId,
    limit: 5,
  });
  return (
    <Section title={title}>
      <InlineList
        list={grants}
        emptyMessage="None yet."
        describeRow={(grant) => ({
          ...describeGrantRow(grant, formatAmount),
          ...(nonprofitId && grant.purpose ? { title: maskAmounts(grant.purpose) } : {}),
          onPress: onOpen && (() => onOpen(grant)),
        })}
      />
    </Section>
  );
}
