import type { Post, PostState } from '@philanthropy/core/community/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatLocalTimestamp } from '@/platform/locale';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createStyleHook, radius, space } from '@/ui/theme';
import { ConversationBlock } from './conversation-block';
import { PostBody } from './post-body';
import { PostOptions } from './post-options';

const STUB_TEXTS: Record<Exclude<PostState, 'visible'>, string> = {
  hidden: 'Removed',
  deleted: 'Deleted by its author',
  blocked: 'From someone you’ve blocked',
};

const useStyles = createStyleHook((palette) => ({
  monogram: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.selected,
  },
  // A button brings its own padding.
  footer: { marginBottom: -space.md },
}));

function Byline({ post }: { post: Post }): ReactNode {
  const styles = useStyles();
  // Only staff made by the operator can be without a name.
  const name = post.author_name || 'Staff';
  const [initial] = name.toUpperCase();
  return (
    <>
      <View aria-hidden style={styles.monogram}>
        <Text variant="strong" tone="brass" maxFontSizeMultiplier={1.2}>
          {initial}
        </Text>
      </View>
      <Column fill gap="none">
        <Text variant="strong">{name}</Text>
        {post.is_by_staff && (
          <Text variant="caption" tone="brass">
            Advisory team
          </Text>
        )}
        <Text variant="small" tone="muted">
          {formatLocalTimestamp(post.created_at)}
        </Text>
      </Column>
    </>
  );
}

interface PostViewProps {
  post: Post;
  /** Buttons below the text. */
  children?: ReactNode;
}

export function PostView({ post, children }: PostViewProps): ReactNode {
  const styles = useStyles();
  return (
    <ConversationBlock isIndented={post.parent_id !== null}>
      <Column gap="xs" role="article">
        <Row justify="space-between">
          {post.state === 'visible' ? (
            <Byline post={post} />
          ) : (
            <Text tone="muted">{STUB_TEXTS[post.state]}</Text>
          )}
          {(post.state === 'visible' || post.is_mine) && <PostOptions post={post} />}
        </Row>
        {post.body !== null && <PostBody body={post.body} />}
        {children ? <View style={styles.footer}>{children}</View> : null}
      </Column>
    </ConversationBlock>
  );
}
