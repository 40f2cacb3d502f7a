import { eventEndpoints } from '@philanthropy/core/events/endpoints';
import { canAnswerEvent } from '@philanthropy/core/events/rules';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { OccasionDetails } from '@/features/occasions/occasion-details';
import { TimeframeTabs, useTimeframe } from '@/features/occasions/timeframe-tabs';
import { Notice } from '@/ui/notice';
import { RecordBrowser } from '@/views/record-browser';
import { describeEventRow } from './describe-event-row';
import { EventPane } from './event-pane';
import { formatEventLocation } from './labels';
import { RsvpControls } from './rsvp-controls';

function EventDetail({ id }: { id: string }): ReactNode {
  return (
    <EventPane id={id}>
      {(event) => (
        <OccasionDetails occasion={event} location={formatEventLocation(event)}>
          {canAnswerEvent(event) ? (
            <RsvpControls event={event} />
          ) : (
            <Notice message="You see this event as staff. Answering needs an invitation." />
          )}
        </OccasionDetails>
      )}
    </EventPane>
  );
}

export function EventsScreen(): ReactNode {
  const timeframe = useTimeframe();
  const events = useApiList(eventEndpoints.listEvents, { timeframe });
  return (
    <RecordBrowser
      title="Events"
      toolbar={<TimeframeTabs />}
      list={events}
      describeRow={describeEventRow}
      renderDetail={(id) => <EventDetail id={id} />}
      empty={{
        icon: CalendarDays,
        title: `No ${timeframe} events`,
        message: 'Your invitations appear here, with the events that are open to all members.',
      }}
    />
  );
}
