import { eventEndpoints } from '@philanthropy/core/events/endpoints';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { describeEventRow } from './describe-event-row';

const SHOWN_EVENT_COUNT = 3;

/** Home's section. Events are not stored offline, so it is left out until they have loaded. */
export function UpcomingEvents(): ReactNode {
  const events = useApiQuery(eventEndpoints.listEvents, { limit: SHOWN_EVENT_COUNT }).data?.items;
  if (!events) return null;
  return (
    <Section
      title="Upcoming events"
      action={<Button variant="plain" label="All events" onPress={() => router.push('/events')} />}
    >
      {events.length === 0 && (
        <Text tone="muted">Nothing is planned. Invitations will appear here.</Text>
      )}
      {events.map((event) => (
        <ListRow
          key={event.id}
          isInline
          {...describeEventRow(event)}
          onPress={() => router.push(`/events?id=${event.id}`)}
        />
      ))}
    </Section>
  );
}
