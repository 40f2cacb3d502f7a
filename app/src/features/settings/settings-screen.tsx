import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SignOutButton } from '@/features/auth/sign-out-button';
import { useSelectedFund } from '@/features/funds/selected-fund';
import { useCurrentUser } from '@/session/current-user';
import { ListRow } from '@/ui/list-row';
import { ListScreen } from '@/ui/screen';
import { useLayout } from '@/ui/use-layout';
import { ListDetail, useSelection } from '@/views/list-detail';
import { HideAmountsRow } from './hide-amounts-row';
import { SETTINGS_PANES } from './settings-panes';

export function SettingsScreen(): ReactNode {
  const { email } = useCurrentUser();
  const isOwner = useSelectedFund()?.my_role === 'owner';
  const isPhone = useLayout() === 'phone';
  const { selectedId, selectRecord } = useSelection();

  const panes = SETTINGS_PANES.filter(({ isForOwner }) => isOwner || !isForOwner);
  const currentPane = panes.find(({ id }) => id === selectedId) ?? panes[0];
  const detail = currentPane && <currentPane.Pane />;

  return (
    <ListDetail renderDetail={() => detail} placeholder={detail}>
      <ListScreen title="Settings" subtitle={email} actions={<SignOutButton />}>
        <ScrollView>
          <HideAmountsRow />
          {panes.map((pane) => (
            <ListRow
              key={pane.id}
              icon={pane.icon}
              title={pane.title}
              subtitle={pane.description}
              isSelected={!isPhone && pane === currentPane}
              onPress={() => selectRecord(pane.id)}
            />
          ))}
        </ScrollView>
      </ListScreen>
    </ListDetail>
  );
}
