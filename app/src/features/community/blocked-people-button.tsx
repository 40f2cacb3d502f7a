import { communityEndpoints } from '@philanthropy/core/community/endpoints';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { ActionButton } from '@/forms/action-button';
import { DialogButton } from '@/ui/dialog-button';
import { InlineList } from '@/views/inline-list';

/** Draws nothing until the member has blocked someone. */
export function BlockedPeopleButton(): ReactNode {
  const blocks = useApiList(communityEndpoints.listBlocks, {});
  if (!blocks.data?.length) return null;
  return (
    <DialogButton variant="plain" label="Blocked" title="People you’ve blocked">
      {() => (
        <InlineList
          list={blocks}
          emptyMessage="You haven’t blocked anyone."
          describeRow={({ id, display_name }) => ({
            title: display_name,
            accessory: (
              <ActionButton
                label="Unblock"
                accessibleLabel={`Unblock ${display_name}`}
                endpoint={communityEndpoints.removeBlock}
                input={{ id }}
                successMessage="You’ll see their posts again."
              />
            ),
          })}
        />
      )}
    </DialogButton>
  );
}
