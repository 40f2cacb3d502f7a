import { ACTIVITY_LABELS, type ActivityKind } from '@philanthropy/core/activity/activity-kinds';
import type { GrantStatus } from '@philanthropy/core/grants/lifecycle';
import type { GrantDetail } from '@philanthropy/core/grants/schemas';
import type { ReactNode } from 'react';
import { formatLocalTimestamp } from '@/platform/locale';
import { useAmountMask } from '@/ui/amount';
import { joinDetails } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { Timeline } from '@/ui/timeline';

const NEXT_STEPS: Partial<Record<GrantStatus, string[]>> = {
  awaiting_owner: ['Sign-off by the owner', 'Review by the advisory team', 'Payment'],
  submitted: ['Review by the advisory team', 'Payment'],
  approved: ['Payment'],
};

export function GrantTimeline({ grant }: { grant: GrantDetail }): ReactNode {
  const { origin } = grant;
  const maskAmounts = useAmountMask();
  if (grant.timeline.length === 0) return null;

  const pastSteps = grant.timeline.map(({ kind, at, actor_name, reason }) => ({
    title: ACTIVITY_LABELS[kind as ActivityKind],
    subtitle: joinDetails(formatLocalTimestamp(at), actor_name),
    note: reason && maskAmounts(reason),
    isDone: true,
  }));
  const nextSteps = (NEXT_STEPS[grant.status] ?? []).map((title) => ({ title, isDone: false }));
  return (
    <Section title="Timeline">
      <Timeline steps={[...pastSteps, ...nextSteps]} />
      {origin?.affirmation ? (
        <Text variant="small" tone="muted">
          {`${origin.recommender_name} affirmed: “${origin.affirmation}”`}
        </Text>
      ) : null}
    </Section>
  );
}
