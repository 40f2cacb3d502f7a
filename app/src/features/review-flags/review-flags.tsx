import { reviewFlagEndpoints } from '@philanthropy/core/review-flags/endpoints';
import {
  DUPLICATE_WINDOW_DAYS,
  NEW_DELEGATE_DAYS,
  type ReviewFlag,
} from '@philanthropy/core/review-flags/rules';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { QueryView } from '@/views/query-view';

const FLAG_TEXTS: Record<ReviewFlag, { title: string; subtitle: string }> = {
  first_grant_ever: {
    title: 'First grant to this nonprofit',
    subtitle: 'No fund has given to them before.',
  },
  first_grant_from_fund: {
    title: 'First grant from this fund',
    subtitle: 'Other funds have given to them before.',
  },
  likely_duplicate: {
    title: 'Likely duplicate',
    subtitle: `The same amount to the same nonprofit within ${DUPLICATE_WINDOW_DAYS} days.`,
  },
  large_amount: {
    title: 'Unusually large',
    subtitle: 'Far more than this fund has usually given.',
  },
  new_delegate: {
    title: 'New delegate',
    subtitle: `They had joined the fund less than ${NEW_DELEGATE_DAYS} days earlier.`,
  },
};

export function ReviewFlags({ grantId }: { grantId: string }): ReactNode {
  const flagsQuery = useApiQuery(reviewFlagEndpoints.getReviewFlags, { id: grantId });
  return (
    <Section title="Flags">
      <QueryView query={flagsQuery}>
        {({ flags }) =>
          flags.length === 0 ? (
            <Text tone="muted">Nothing unusual.</Text>
          ) : (
            flags.map((flag) => <ListRow key={flag} isInline icon={Flag} {...FLAG_TEXTS[flag]} />)
          )
        }
      </QueryView>
    </Section>
  );
}
