import { communityEndpoints } from '@philanthropy/core/community/endpoints';
import { MAX_POST_LENGTH, type Post } from '@philanthropy/core/community/schemas';
import { countCharacters } from '@philanthropy/core/text/count-characters';
import type { ReactNode } from 'react';
import { useField } from '@/forms/field';
import { FormMessages } from '@/forms/form';
import { useApiForm } from '@/forms/use-api-form';
import { WriteButton } from '@/forms/write-button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { TextInput } from '@/ui/text-input';
import { createStyleHook, LIST_GUTTER, space, TOUCH_TARGET } from '@/ui/theme';

const MAX_VISIBLE_LINES = 4;
const COUNTER_THRESHOLD = MAX_POST_LENGTH * 0.8;

const useStyles = createStyleHook((palette) => ({
  bar: {
    paddingHorizontal: LIST_GUTTER,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.canvas,
  },
  // The maximum leaves room for the button above the keyboard of a small phone, at any text size.
  input: { flex: 1, minHeight: TOUCH_TARGET, maxHeight: 124, paddingVertical: 11 },
}));

interface ComposerProps {
  groupId: string;
  threadId?: string;
  onSent: (post: Post) => void;
}

export function Composer({ groupId, threadId, onSent }: ComposerProps): ReactNode {
  const styles = useStyles();
  const form = useApiForm({
    endpoint: communityEndpoints.createPost,
    defaultValues: { id: groupId, parent_id: threadId, body: '' },
    shouldReset: true,
    onSuccess: onSent,
  });
  const { value: body = '', setValue, error } = useField<string>({ form, name: 'body' });
  const characterCount = countCharacters(body.trim());

  return (
    <Column gap="sm" style={styles.bar}>
      <FormMessages form={form} />
      <Row align="flex-end">
        <TextInput
          multiline
          numberOfLines={body === '' ? 1 : MAX_VISIBLE_LINES}
          label={threadId ? 'Your reply' : 'New thread'}
          placeholder={threadId ? 'Write a reply' : 'Start a new thread'}
          value={body}
          onChangeText={setValue}
          isInvalid={error !== undefined}
          style={styles.input}
        />
        <WriteButton
          variant="filled"
          label="Post"
          isDisabled={characterCount === 0}
          isBusy={form.isSending}
          onPress={form.submit}
        />
      </Row>
      {error !== undefined && (
        <Text variant="small" tone="danger" role="alert">
          {error}
        </Text>
      )}
      {characterCount > COUNTER_THRESHOLD && (
        <Text variant="small" tone="muted" isNumeric>
          {characterCount} / {MAX_POST_LENGTH}
        </Text>
      )}
    </Column>
  );
}
