import {
  MAX_QUEUE_COUNT,
  queueEndpoints,
  type QueueCounts,
} from '@philanthropy/core/queues/endpoints';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '@/api/queries';
import { Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useLayout } from '@/ui/use-layout';
import { QueryView } from '@/views/query-view';

const QUEUE_LINKS: Record<keyof QueueCounts, { noun: string; state: string; href: string }> = {
  applications: { noun: 'Application', state: 'to review', href: '/staff/applications' },
  funds: { noun: 'Fund', state: 'to activate', href: '/staff/funds?tab=pending' },
  grants: { noun: 'Grant', state: 'to review', href: '/staff/grants' },
  payments: { noun: 'Grant', state: 'to pay', href: '/staff/grants?tab=approved' },
  moderation: { noun: 'Post', state: 'reported', href: '/staff/moderation' },
  suggestions: { noun: 'Suggestion', state: 'to vet', href: '/staff/suggestions' },
  vetting: { noun: 'Nonprofit', state: 'to vet', href: '/staff/nonprofits' },
  expiring: { noun: 'Vetting', state: 'expiring', href: '/staff/nonprofits?tab=expiring' },
  outcome_reports: { noun: 'Outcome', state: 'to review', href: '/staff/outcomes' },
  overdue_outcomes: { noun: 'Outcome', state: 'overdue', href: '/staff/outcomes?tab=overdue' },
};
const QUEUE_NAMES = Object.keys(QUEUE_LINKS) as (keyof QueueCounts)[];

const styles = StyleSheet.create({
  tile: { justifyContent: 'flex-start', paddingVertical: space.md, paddingRight: space.sm },
  phone: { width: '50%' },
  rail: { width: '25%' },
  sidebar: { width: '20%' },
});

function QueueTile({ name, count }: { name: keyof QueueCounts; count: number }): ReactNode {
  const layout = useLayout();
  const { noun, state, href } = QUEUE_LINKS[name];
  return (
    <Touchable onPress={() => router.push(href)} style={[styles.tile, styles[layout]]}>
      <Text variant="title" tone="accent">
        {count < MAX_QUEUE_COUNT ? count : `${MAX_QUEUE_COUNT - 1}+`}
      </Text>
      <Text variant="label">{`${noun}${count === 1 ? '' : 's'} ${state}`}</Text>
    </Touchable>
  );
}

function QueueTiles({ counts }: { counts: QueueCounts }): ReactNode {
  const waitingNames = QUEUE_NAMES.filter((name) => counts[name] > 0);
  if (waitingNames.length === 0) return <Text tone="muted">Every queue is empty.</Text>;
  return (
    <Row wrap gap="none" align="stretch">
      {waitingNames.map((name) => (
        <QueueTile key={name} name={name} count={counts[name]} />
      ))}
    </Row>
  );
}

/** A link to each queue that is not empty, with its count. */
export function WaitingWork(): ReactNode {
  const countsQuery = useApiQuery(queueEndpoints.getQueueCounts, {});
  return (
    <Section title="Waiting">
      <QueryView query={countsQuery}>{(counts) => <QueueTiles counts={counts} />}</QueryView>
    </Section>
  );
}
