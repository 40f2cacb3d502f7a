import { eventEndpoints } from '@philanthropy/core/events/endpoints';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { getStaffChip } from '@/features/occasions/labels';
import { OccasionDetails } from '@/features/occasions/occasion-details';
import { GuestList } from '@/features/occasions/staff/guest-list';
import { TimeframeTabs, useTimeframe } from '@/features/occasions/timeframe-tabs';
import { useCanManage } from '@/session/current-user';
import { RecordBrowser } from '@/views/record-browser';
import { describeEventRow } from '../describe-event-row';
import { EventPane } from '../event-pane';
import { formatEventLocation } from '../labels';
import { EventActions } from './event-actions';
import { NewEventPane } from './event-editor';

function StaffEventDetail({ id }: { id: string }): ReactNode {
  return (
    <EventPane id={id}>
      {(event) => (
        <>
          <EventActions event={event} />
          <OccasionDetails occasion={event} location={formatEventLocation(event)} />
          <GuestList occasion={event} statuses={['yes', 'waitlist', 'invited', 'no']} />
        </>
      )}
    </EventPane>
  );
}

export function StaffEventsScreen(): ReactNode {
  const canManage = useCanManage();
  const timeframe = useTimeframe();
  const events = useApiList(eventEndpoints.listEvents, { timeframe });
  return (
    <RecordBrowser
      title="Events"
      backHref="/staff"
      toolbar={<TimeframeTabs />}
      list={events}
      describeRow={(event) => ({ ...describeEventRow(event), status: getStaffChip(event) })}
      renderDetail={(id) => <StaffEventDetail id={id} />}
      create={canManage && { label: 'New event', render: () => <NewEventPane /> }}
      empty={{ title: `No ${timeframe} events`, message: 'Add an event, then invite its guests.' }}
    />
  );
}
