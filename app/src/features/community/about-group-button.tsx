import { communityEndpoints } from '@philanthropy/core/community/endpoints';
import type { Group } from '@philanthropy/core/community/schemas';
import type { ReactNode } from 'react';
import { ActionButton } from '@/forms/action-button';
import { DialogButton } from '@/ui/dialog-button';
import { Text } from '@/ui/text';
import { useSelection } from '@/views/list-detail';

export function AboutGroupButton({ group }: { group: Group }): ReactNode {
  const { clearSelection } = useSelection();
  return (
    <DialogButton variant="plain" label="About" title="About this group">
      {() => (
        <>
          <Text>
            There’s no list of members. Your name appears only on what you post, which the group’s
            present and future members and the advisory team can read.
          </Text>
          <Text>
            Keep what you read here in confidence. Abuse, harassment and advertising are removed:
            report a post from its options, and the team will review it.
          </Text>
          <ActionButton
            variant="danger"
            label="Leave group"
            endpoint={communityEndpoints.leaveGroup}
            input={{ id: group.id }}
            confirmation={{
              title: 'Leave this group?',
              message:
                'Your posts stay, so delete any that you don’t want to leave behind. Only the advisory team can add you again.',
              confirmLabel: 'Leave',
            }}
            successMessage="You’ve left the group."
            onSuccess={clearSelection}
          />
        </>
      )}
    </DialogButton>
  );
}
