import { libraryEndpoints } from '@philanthropy/core/library/endpoints';
import type { Resource } from '@philanthropy/core/library/schemas';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { useFlags } from '@/features/flags/use-flags';
import { ActionButton } from '@/forms/action-button';
import { useCanManage } from '@/session/current-user';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { useSelection } from '@/views/list-detail';
import { QueryView } from '@/views/query-view';
import { Reader } from '../reader';
import { EditResourcePane } from './resource-editor';

function ResourceActions({
  resource,
  onEdit,
}: {
  resource: Resource;
  onEdit: () => void;
}): ReactNode {
  const { id } = resource;
  const { clearSelection, replaceSelection } = useSelection();
  const isDraft = resource.published_at === null;
  const isHiddenVideo = !useFlags().video && resource.kind === 'video';
  return (
    <Column gap="md">
      {isDraft && <Notice message="This is a draft. Members can’t see it." />}
      {isHiddenVideo && <Notice tone="caution" message="Video is switched off for members." />}
      <ButtonRow>
        <ActionButton
          variant={isDraft ? 'filled' : 'outlined'}
          label={isDraft ? 'Publish' : 'Unpublish'}
          endpoint={libraryEndpoints.updateResource}
          input={{ id, published: isDraft }}
          successMessage={isDraft ? 'Published.' : 'Moved to drafts.'}
          // It leaves the current tab, and must stay open even if it was shown by default.
          onSuccess={() => replaceSelection(id)}
        />
        <Button label="Edit" onPress={onEdit} />
        {isDraft && (
          <ActionButton
            variant="danger"
            label="Delete"
            endpoint={libraryEndpoints.deleteResource}
            input={{ id }}
            confirmation={{
              title: 'Delete this draft?',
              message: 'Its text can’t be recovered.',
              confirmLabel: 'Delete draft',
            }}
            successMessage="Draft deleted."
            onSuccess={clearSelection}
          />
        )}
      </ButtonRow>
    </Column>
  );
}

export function StaffResourceDetail({ id }: { id: string }): ReactNode {
  const canManage = useCanManage();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <QueryView query={useApiQuery(libraryEndpoints.getResource, { id })}>
      {(resource) =>
        isEditing ? (
          <EditResourcePane resource={resource} onClose={() => setIsEditing(false)} />
        ) : (
          <Reader
            resource={resource}
            toolbar={
              canManage && <ResourceActions resource={resource} onEdit={() => setIsEditing(true)} />
            }
          />
        )
      }
    </QueryView>
  );
}
