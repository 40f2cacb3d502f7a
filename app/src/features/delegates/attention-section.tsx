import { listAttentionItems, type AttentionItem } from '@philanthropy/core/delegates/overview';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { formatCount } from '@philanthropy/core/text/format-count';
import { router } from 'expo-router';
import { useSetAtom } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { historyFiltersAtom } from '@/features/funds/history-filters';
import { selectedFundIdAtom } from '@/features/funds/selected-fund';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { InvitationPanels } from './invitation-panels';
import { useInvitations } from './use-invitations';
import type { SummarizedFund } from './use-summarized-funds';

const GRANT_STATUSES_BY_KIND = {
  awaiting_owner: 'awaiting_owner',
  recently_declined: 'declined',
} as const;

function describeItem(item: AttentionItem, { my_role }: Fund): string {
  switch (item.kind) {
    case 'overdrawn':
      return 'Overdrawn, so nothing can go ahead';
    case 'low_available':
      return 'Too little available for a grant';
    case 'pending':
      return 'Waiting for the advisory team’s review';
    case 'awaiting_owner':
      return `${formatCount(item.grantCount, 'grant')} waiting for ${my_role === 'owner' ? 'your' : 'the owner’s'} sign-off`;
    case 'recently_declined':
      return `${formatCount(item.grantCount, 'recent grant')} declined`;
  }
}

export function AttentionSection({ funds }: { funds: SummarizedFund[] }): ReactNode {
  const invitations = useInvitations().data;
  const selectFund = useSetAtom(selectedFundIdAtom);
  const setHistoryFilters = useSetAtom(historyFiltersAtom);

  function openItem(item: AttentionItem, fund: Fund): void {
    selectFund(fund.id);
    if ('grantCount' in item) {
      setHistoryFilters({ tab: 'grants', status: GRANT_STATUSES_BY_KIND[item.kind] });
      router.push('/fund');
    } else {
      router.push('/fund?id=overview');
    }
  }

  const rows = funds.flatMap((fund) =>
    listAttentionItems(fund, fund.summary).map((item) => (
      <ListRow
        key={`${fund.id} ${item.kind}`}
        isInline
        icon={CircleAlert}
        title={describeItem(item, fund)}
        subtitle={fund.name}
        onPress={() => openItem(item, fund)}
      />
    )),
  );
  const isEmpty = rows.length === 0 && !invitations?.length;
  // Without every summary, "nothing" could be untrue.
  if (isEmpty && funds.some((fund) => !fund.summary)) return null;
  return (
    <Section title="Needs attention">
      <InvitationPanels invitations={invitations} />
      {rows}
      {isEmpty && <Text tone="muted">Nothing needs your attention.</Text>}
    </Section>
  );
}
