import { bookEndpoints, DORMANT_AFTER_MONTHS } from '@philanthropy/core/books/endpoints';
import { DAY_MS, type Day } from '@philanthropy/core/calendar/day';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { formatCount } from '@philanthropy/core/text/format-count';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { openRecord } from '@/features/queues/record-links';
import { formatLocalDay } from '@/platform/locale';
import { useToday } from '@/session/current-user';
import { useAmountFormatter } from '@/ui/amount';
import { joinDetails } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { InlineList } from '@/views/inline-list';

function describeAge(submittedOn: Day, today: Day): string {
  const dayCount = (Date.parse(today) - Date.parse(submittedOn)) / DAY_MS;
  return dayCount > 0 ? `Recommended ${formatCount(dayCount, 'day')} ago` : 'Recommended today';
}

export function WaitingGrants({
  status,
  currency,
}: {
  status: 'submitted' | 'approved';
  currency: string;
}): ReactNode {
  const today = useToday();
  const formatAmount = useAmountFormatter();
  const grants = useApiList(grantEndpoints.listGrantQueue, { status, currency, limit: 3 });
  return (
    <Section title={status === 'submitted' ? 'Longest in review' : 'Longest unpaid'}>
      <InlineList
        list={grants}
        emptyMessage="Nothing is waiting."
        describeRow={(grant) => ({
          title: grant.nonprofit_name,
          subtitle: joinDetails(describeAge(grant.submitted_on, today), grant.fund_name),
          value: formatAmount(grant.amount_minor, currency),
          onPress: () => openRecord('grant', grant.id),
        })}
      />
    </Section>
  );
}

export function FlaggedFunds({
  flag,
  currency,
}: {
  flag: 'dormant' | 'overdrawn';
  currency: string;
}): ReactNode {
  const formatAmount = useAmountFormatter();
  const funds = useApiList(bookEndpoints.listFlaggedFunds, { flag, currency, limit: 10 });
  const isDormant = flag === 'dormant';
  return (
    <Section title={isDormant ? 'Dormant funds' : 'Overdrawn funds'}>
      <InlineList
        list={funds}
        emptyMessage={
          isDormant
            ? `No fund has held money for ${DORMANT_AFTER_MONTHS} months without a grant.`
            : 'None.'
        }
        describeRow={({ id, name, last_grant_on, balance_minor, available_minor }) => ({
          title: name,
          subtitle: last_grant_on
            ? `Last grant on ${formatLocalDay(last_grant_on)}`
            : 'No grants yet',
          value: formatAmount(isDormant ? balance_minor : available_minor, currency),
          onPress: () => openRecord('fund', id),
        })}
      />
    </Section>
  );
}
