import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SignOutButton } from '@/features/auth/sign-out-button';
import { useSelectedFund } from '@/features/funds/selected-fund';
import { useCurrentUser } from '@/session/current-user';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ListScreen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useLayout } from '@/ui/use-layout';
import { ListDetail, useSelection } from '@/views/list-detail';
import { HideAmountsRow } from './hide-amounts-row';
import { SETTINGS_PANES } from './settings-panes';

function AccountRow(): ReactNode {
  const { email } = useCurrentUser();
  return (
    <Row justify="space-between">
      <Text variant="small" tone="muted" numberOfLines={2}>
        {email}
      </Text>
      <SignOutButton />
    </Row>
  );
}

export function SettingsScreen(): ReactNode {
  const isOwner = useSelectedFund()?.my_role === 'owner';
  const isPhone = useLayout() === 'phone';
  const { selectedId, selectRecord } = useSelection();

  const panes = SETTINGS_PANES.filter(({ isForOwner }) => isOwner || !isForOwner);
  const currentPane = panes.find(({ id }) => id === selectedId) ?? panes[0];
  const detail = currentPane && <currentPane.Pane />;

  return (
    <ListDetail renderDetail={() => detail} placeholder={detail}>
      <ListScreen title="Settings" toolbar={<AccountRow />}>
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
