import type { FlagName } from '@philanthropy/core/api/endpoint';
import { flagEndpoints } from '@philanthropy/core/flags/endpoints';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { sendRequest } from '@/api/send-request';
import { useOptimisticWrite } from '@/forms/use-optimistic-write';
import { useCanManage } from '@/session/current-user';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { SwitchRow } from '@/ui/switch-row';
import { QueryView } from '@/views/query-view';

interface FlagDescription {
  name: FlagName;
  label: string;
  description: string;
}

const FLAG_DESCRIPTIONS: readonly FlagDescription[] = [
  {
    name: 'community',
    label: 'Community',
    description:
      'Groups and introductions. While it’s off, you can still prepare groups and moderate.',
  },
  {
    name: 'pools',
    label: 'Pools',
    description:
      'Pledges and grants to pools. While it’s off, owners can still see and leave a pledge.',
  },
  { name: 'video', label: 'Video', description: 'The videos in Learn.' },
];

function FlagSwitch({ name, isOn, ...texts }: FlagDescription & { isOn: boolean }): ReactNode {
  const canManage = useCanManage();
  const [value, setValue] = useOptimisticWrite(`flag ${name}`, isOn, (newValue) =>
    sendRequest(flagEndpoints.updateFlags, { [name]: newValue }),
  );
  return <SwitchRow {...texts} value={value} onChange={setValue} isDisabled={!canManage} />;
}

export function FlagsScreen(): ReactNode {
  const flagsQuery = useApiQuery(flagEndpoints.getFlags, {});
  return (
    <Screen
      title="Features"
      subtitle="A switch holds at once, for every member. Nothing is deleted, and no balance changes."
      backHref="/staff"
    >
      <Section title="Available to members">
        <QueryView query={flagsQuery}>
          {(flags) =>
            FLAG_DESCRIPTIONS.map((flag) => (
              <FlagSwitch key={flag.name} {...flag} isOn={flags[flag.name]} />
            ))
          }
        </QueryView>
      </Section>
    </Screen>
  );
}
