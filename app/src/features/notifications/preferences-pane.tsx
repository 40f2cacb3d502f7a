import {
  notificationEndpoints,
  type NotificationChannel,
  type NotificationPreference,
} from '@philanthropy/core/notifications/endpoints';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { sendRequest } from '@/api/send-request';
import { useOptimisticWrite } from '@/forms/use-optimistic-write';
import { useIsOnline } from '@/platform/connectivity';
import { Column } from '@/ui/layout';
import { buildOptions } from '@/ui/option';
import { Screen } from '@/ui/screen';
import { SwitchRow } from '@/ui/switch-row';
import { Tabs } from '@/ui/tabs';
import { QueryView } from '@/views/query-view';
import { CATEGORY_LABELS } from './labels';
import { PushPermissionNotice } from './push-permission-notice';

const CHANNEL_OPTIONS = buildOptions<NotificationChannel>({ email: 'E-mail', push: 'Push' });

function PreferenceSwitch({
  preference,
  channel,
}: {
  preference: NotificationPreference;
  channel: NotificationChannel;
}): ReactNode {
  const { category } = preference;
  const { label, description } = CATEGORY_LABELS[category];
  const isOnline = useIsOnline();
  const [isOn, setIsOn] = useOptimisticWrite(
    `preference ${category} ${channel}`,
    preference[channel],
    (value) => sendRequest(notificationEndpoints.updatePreference, { category, [channel]: value }),
  );
  return (
    <SwitchRow
      label={label}
      description={description}
      value={isOn}
      onChange={setIsOn}
      isDisabled={!isOnline}
    />
  );
}

export function NotificationPreferencesPane(): ReactNode {
  const preferencesQuery = useApiQuery(notificationEndpoints.getPreferences, {});
  const [channel, setChannel] = useState<NotificationChannel>('email');
  return (
    <Screen
      title="Notifications"
      subtitle="Everything arrives in your inbox. Choose what also reaches you by e-mail or push. Subjects and pushes never show a name or an amount."
    >
      <Column>
        <Tabs options={CHANNEL_OPTIONS} value={channel} onChange={setChannel} />
        {channel === 'push' && <PushPermissionNotice />}
        <QueryView query={preferencesQuery}>
          {({ categories }) =>
            categories.map((preference) => (
              <PreferenceSwitch
                key={`${preference.category} ${channel}`}
                preference={preference}
                channel={channel}
              />
            ))
          }
        </QueryView>
      </Column>
    </Screen>
  );
}
