import { eventEndpoints } from '@philanthropy/core/events/endpoints';
import type { MemberEvent } from '@philanthropy/core/events/schemas';
import type { ReactNode } from 'react';
import { findListedItem } from '@/api/find-listed-item';
import { useApiQuery } from '@/api/queries';
import { Screen } from '@/ui/screen';
import { QueryView } from '@/views/query-view';
import { describeEventKind } from './labels';

/** Loads an event and draws its header, for the member's and the staff's detail pane. */
export function EventPane({
  id,
  children,
}: {
  id: string;
  children: (event: MemberEvent) => ReactNode;
}): ReactNode {
  const eventQuery = useApiQuery(
    eventEndpoints.getEvent,
    { id },
    { placeholderData: findListedItem(eventEndpoints.listEvents, id) },
  );
  return (
    <QueryView query={eventQuery}>
      {(event) => (
        <Screen isName eyebrow={describeEventKind(event)} title={event.title}>
          {children(event)}
        </Screen>
      )}
    </QueryView>
  );
}
