import { delegateEndpoints, type Delegate } from '@philanthropy/core/delegates/endpoints';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { DialogButton } from '@/ui/dialog-button';
import { joinDetails, type ListRowProps } from '@/ui/list-row';
import { StatusChip } from '@/ui/status-chip';
import { InlineList } from '@/views/inline-list';
import { DelegateEditor } from './delegate-forms';
import { ROLE_LABELS } from './labels';

/** A fund's delegates and unanswered invitations. */
export function DelegateList({
  fundId,
  isEditable,
}: {
  fundId: string;
  isEditable?: boolean;
}): ReactNode {
  const delegates = useApiList(delegateEndpoints.listDelegates, { id: fundId });

  function describeRow(delegate: Delegate): ListRowProps {
    const { display_name, invited_email, role, accepted } = delegate;
    const title = display_name || invited_email;
    return {
      title,
      subtitle: joinDetails(ROLE_LABELS[role], display_name && invited_email),
      children: !accepted && <StatusChip label="Invited" tone="caution" />,
      accessory: isEditable && (
        <DialogButton
          variant="plain"
          label="Manage"
          title="Manage access"
          accessibleLabel={`Manage ${title}`}
        >
          {(close) => <DelegateEditor delegate={delegate} onSuccess={close} />}
        </DialogButton>
      ),
    };
  }

  return (
    <InlineList
      list={delegates}
      describeRow={describeRow}
      emptyMessage="This fund has no delegates."
    />
  );
}
