import { MAX_REASON_LENGTH } from '@philanthropy/core/api/transition';
import { communityEndpoints } from '@philanthropy/core/community/endpoints';
import type { Post } from '@philanthropy/core/community/schemas';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Form } from '@/forms/form';
import { TextField } from '@/forms/text-field';
import { useApiForm } from '@/forms/use-api-form';
import { IconButton } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import type { Glyph } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

interface ActionFormProps {
  post: Post;
  onSuccess: () => void;
}

function DeleteForm({ post, onSuccess }: ActionFormProps): ReactNode {
  const form = useApiForm({
    endpoint: communityEndpoints.deletePost,
    defaultValues: { id: post.id },
    successMessage: 'Post deleted.',
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Delete">
      <Text>Your text and name are erased for good. Other people’s replies stay.</Text>
    </Form>
  );
}

function ReportForm({ post, onSuccess }: ActionFormProps): ReactNode {
  const form = useApiForm({
    endpoint: communityEndpoints.reportPost,
    defaultValues: { id: post.id },
    successMessage: 'Thank you. The advisory team will review it.',
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Send report">
      <TextField
        form={form}
        name="reason"
        label="What’s wrong?"
        hint="Only the advisory team sees this. The author isn’t told who reported."
        kind="paragraph"
        maxLength={MAX_REASON_LENGTH}
      />
    </Form>
  );
}

function BlockForm({ post, onSuccess }: ActionFormProps): ReactNode {
  const form = useApiForm({
    endpoint: communityEndpoints.blockAuthor,
    defaultValues: { post_id: post.id },
    successMessage: 'You won’t see their posts any more.',
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Block">
      <Text>
        You won’t see their posts in any group, and you won’t be introduced. They aren’t told, and
        can still read yours. Undo it under Blocked, at the top of Community.
      </Text>
    </Form>
  );
}

interface PostAction {
  title: string;
  icon: Glyph;
  ActionForm: (props: ActionFormProps) => ReactNode;
}

const AUTHOR_ACTIONS: PostAction[] = [
  { title: 'Delete this post', icon: Trash, ActionForm: DeleteForm },
];
const READER_ACTIONS: PostAction[] = [
  { title: 'Report this post', icon: Flag, ActionForm: ReportForm },
  { title: 'Block this person', icon: Ban, ActionForm: BlockForm },
];

function OptionsDialog({ post, onClose }: { post: Post; onClose: () => void }): ReactNode {
  const [chosenAction, setChosenAction] = useState<PostAction>();
  const actions = post.is_mine ? AUTHOR_ACTIONS : READER_ACTIONS;
  return (
    <Dialog title={chosenAction?.title ?? 'Post options'} onClose={onClose}>
      {chosenAction ? (
        <chosenAction.ActionForm post={post} onSuccess={onClose} />
      ) : (
        actions.map((action) => (
          <ListRow
            key={action.title}
            isInline
            title={action.title}
            icon={action.icon}
            onPress={() => setChosenAction(action)}
          />
        ))
      )}
    </Dialog>
  );
}

export function PostOptions({ post }: { post: Post }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        label="Post options"
        icon={Ellipsis}
        tone="muted"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionsDialog post={post} onClose={() => setIsOpen(false)} />}
    </>
  );
}
