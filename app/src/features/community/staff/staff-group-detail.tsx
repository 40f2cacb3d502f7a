import type { Group } from '@philanthropy/core/community/schemas';
import { communityStaffEndpoints } from '@philanthropy/core/community/staff-endpoints';
import type { User } from '@philanthropy/core/members/schemas';
import type { ReactNode } from 'react';
import { useApiList, useApiQuery } from '@/api/queries';
import { getUserName } from '@/features/members/labels';
import { openRecord } from '@/features/queues/record-links';
import { ActionButton } from '@/forms/action-button';
import { formatLocalTimestamp } from '@/platform/locale';
import { useCanManage } from '@/session/current-user';
import { ButtonRow } from '@/ui/button-row';
import { DialogButton } from '@/ui/dialog-button';
import { joinDetails } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { InlineList } from '@/views/inline-list';
import { useSelection } from '@/views/list-detail';
import { QueryView } from '@/views/query-view';
import { describePostRow } from './describe-post';
import { AddMembersForm, EditGroupForm } from './group-forms';

function RemoveMemberButton({ group, user }: { group: Group; user: User }): ReactNode {
  const name = getUserName(user);
  return (
    <ActionButton
      variant="plain"
      label="Remove"
      accessibleLabel={`Remove ${name}`}
      endpoint={communityStaffEndpoints.removeGroupMember}
      input={{ id: group.id, user_id: user.id }}
      confirmation={{
        title: 'Remove from the group?',
        message: `${name} loses access at once. Their posts stay.`,
        confirmLabel: 'Remove',
      }}
      successMessage="Removed from the group."
    />
  );
}

function MembersSection({ group }: { group: Group }): ReactNode {
  const canManage = useCanManage();
  const members = useApiList(communityStaffEndpoints.listGroupMembers, { id: group.id, limit: 20 });
  const addButton = (
    <DialogButton variant="plain" label="Add members">
      {(close) => <AddMembersForm group={group} onSuccess={close} />}
    </DialogButton>
  );
  return (
    <Section title="Members" action={canManage && addButton}>
      <InlineList
        list={members}
        emptyMessage="No one is in this group yet."
        describeRow={(user) => ({
          title: getUserName(user),
          subtitle: joinDetails(
            user.status === 'suspended' && 'Suspended',
            user.sector,
            user.region,
          ),
          onPress: () => openRecord('member', user.id),
          accessory: canManage && <RemoveMemberButton group={group} user={user} />,
        })}
      />
    </Section>
  );
}

function PostsSection({ group }: { group: Group }): ReactNode {
  const posts = useApiList(communityStaffEndpoints.listModeratedPosts, {
    group_id: group.id,
    filter: 'all',
    limit: 5,
  });
  return (
    <Section title="Latest posts">
      <InlineList
        list={posts}
        emptyMessage="Nothing has been posted yet."
        describeRow={(post) => ({
          ...describePostRow(post),
          subtitle: joinDetails(post.author_name, formatLocalTimestamp(post.created_at)),
          onPress: () => openRecord('post', post.id),
        })}
      />
    </Section>
  );
}

function DeleteGroupButton({ group }: { group: Group }): ReactNode {
  const { clearSelection } = useSelection();
  return (
    <ActionButton
      variant="danger"
      label="Delete group"
      endpoint={communityStaffEndpoints.deleteGroup}
      input={{ id: group.id }}
      confirmation={{
        title: 'Delete this group?',
        message: `Every post in ${group.name} is erased for good.`,
        confirmLabel: 'Delete',
      }}
      successMessage="Group deleted."
      onSuccess={clearSelection}
    />
  );
}

export function StaffGroupDetail({ id }: { id: string }): ReactNode {
  const canManage = useCanManage();
  const groupQuery = useApiQuery(communityStaffEndpoints.getGroup, { id });
  return (
    <QueryView query={groupQuery}>
      {(group) => (
        <Screen isName eyebrow="Group" title={group.name} subtitle={group.topic}>
          {canManage && (
            <ButtonRow>
              <DialogButton label="Edit" title="Edit group">
                {(close) => <EditGroupForm group={group} onSuccess={close} />}
              </DialogButton>
              <DeleteGroupButton group={group} />
            </ButtonRow>
          )}
          <MembersSection group={group} />
          <PostsSection group={group} />
        </Screen>
      )}
    </QueryView>
  );
}
