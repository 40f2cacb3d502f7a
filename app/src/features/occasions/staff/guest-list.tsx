import { occasionEndpoints } from '@philanthropy/core/occasions/endpoints';
import {
  GUEST_STATUS_LABELS,
  type Guest,
  type GuestStatus,
  type Occasion,
} from '@philanthropy/core/occasions/schemas';
import { useState, type ReactNode } from 'react';
import { useApiList, useApiQuery } from '@/api/queries';
import { getUserName } from '@/features/members/labels';
import { openRecord } from '@/features/queues/record-links';
import { ActionButton } from '@/forms/action-button';
import { DownloadButton } from '@/forms/download-button';
import { useCanManage } from '@/session/current-user';
import { Section } from '@/ui/section';
import { Tabs } from '@/ui/tabs';
import { InlineList } from '@/views/inline-list';
import { isOccasionOpen } from '../labels';

const GUESTS_PER_PAGE = 25;

function RemoveGuestButton({ occasionId, guest }: { occasionId: string; guest: Guest }): ReactNode {
  const name = getUserName(guest);
  return (
    <ActionButton
      variant="plain"
      label="Remove"
      accessibleLabel={`Remove ${name}`}
      endpoint={occasionEndpoints.removeGuest}
      input={{ id: occasionId, user_id: guest.id }}
      confirmation={{
        title: 'Remove this guest?',
        message: `${name} is taken off the guest list, and is told if they were attending or waiting.`,
        confirmLabel: 'Remove guest',
      }}
      successMessage="Guest removed."
    />
  );
}

interface GuestListProps {
  occasion: Occasion;
  /** A tab for each. Without them, the list holds the attending guests. */
  statuses?: GuestStatus[];
}

export function GuestList({ occasion, statuses }: GuestListProps): ReactNode {
  const { id } = occasion;
  const [selectedStatus, setSelectedStatus] = useState<GuestStatus>('yes');
  const canRemove = useCanManage() && isOccasionOpen(occasion);
  const counts = useApiQuery(
    occasionEndpoints.getGuestCounts,
    { id },
    { enabled: statuses !== undefined },
  ).data;
  const guests = useApiList(occasionEndpoints.listGuests, {
    id,
    status: selectedStatus,
    limit: GUESTS_PER_PAGE,
  });
  const tabs = statuses?.map((status) => ({
    value: status,
    label: GUEST_STATUS_LABELS[status],
    count: counts?.[status],
  }));

  return (
    <Section
      title="Guests"
      action={
        <DownloadButton
          variant="plain"
          label="Export"
          accessibleLabel="Export guest list"
          endpoint={occasionEndpoints.exportGuests}
          input={{ id }}
        />
      }
    >
      {tabs && <Tabs options={tabs} value={selectedStatus} onChange={setSelectedStatus} />}
      <InlineList
        list={guests}
        emptyMessage="No one yet."
        describeRow={(guest) => ({
          title: getUserName(guest),
          subtitle: guest.email,
          onPress: () => openRecord('member', guest.id),
          accessory: canRemove && <RemoveGuestButton occasionId={id} guest={guest} />,
        })}
      />
    </Section>
  );
}
