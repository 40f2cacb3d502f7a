import { settingsEndpoints, type Session } from '@philanthropy/core/settings/endpoints';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactNode } from 'react';
import { useAllItems } from '@/api/queries';
import { ActionButton } from '@/forms/action-button';
import { formatLocalTimestamp } from '@/platform/locale';
import { ButtonRow } from '@/ui/button-row';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { QueryView } from '@/views/query-view';

const REVOKE_ALL_CONFIRMATION = {
  title: 'Sign out all other devices?',
  message: 'You stay signed in here. Every other device needs a new code.',
  confirmLabel: 'Sign them out',
};

function SessionRow({ session }: { session: Session }): ReactNode {
  const revokeButton = !session.is_current && (
    <ActionButton
      variant="plain"
      label="Sign out"
      accessibleLabel={`Sign out ${session.device_name}`}
      endpoint={settingsEndpoints.revokeSession}
      input={{ id: session.id }}
      successMessage="Device signed out."
    />
  );
  return (
    <ListRow
      isInline
      icon={MonitorSmartphone}
      title={session.device_name}
      subtitle={`Since ${formatLocalTimestamp(session.created_at)}`}
      accessory={revokeButton}
    />
  );
}

function SessionSections({ sessions }: { sessions: Session[] }): ReactNode {
  const currentSession = sessions.find((session) => session.is_current);
  const otherSessions = sessions.filter((session) => !session.is_current);
  return (
    <>
      <Section title="This device">
        {currentSession && <SessionRow session={currentSession} />}
      </Section>
      <Section title="Other devices">
        {otherSessions.length === 0 && (
          <Text tone="muted">You aren’t signed in anywhere else.</Text>
        )}
        {otherSessions.map((session) => (
          <SessionRow key={session.id} session={session} />
        ))}
        {otherSessions.length > 1 && (
          <ButtonRow>
            <ActionButton
              variant="danger"
              label="Sign out all other devices"
              endpoint={settingsEndpoints.revokeOtherSessions}
              input={{}}
              confirmation={REVOKE_ALL_CONFIRMATION}
              successMessage="Other devices signed out."
            />
          </ButtonRow>
        )}
      </Section>
    </>
  );
}

export function DevicesPane(): ReactNode {
  const sessionsQuery = useAllItems(settingsEndpoints.listSessions, {});
  return (
    <Screen
      title="Signed-in devices"
      subtitle="A device that you sign out loses access at once, and erases what it stored when it’s next opened online."
    >
      <QueryView query={sessionsQuery}>
        {(sessions) => <SessionSections sessions={sessions} />}
      </QueryView>
    </Screen>
  );
}
