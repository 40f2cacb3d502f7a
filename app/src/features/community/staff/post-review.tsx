import type { ModeratedPost } from '@philanthropy/core/community/schemas';
import { communityStaffEndpoints } from '@philanthropy/core/community/staff-endpoints';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { OpenRecordButton } from '@/features/queues/record-links';
import { ActionButton } from '@/forms/action-button';
import { formatLocalTimestamp } from '@/platform/locale';
import { useCanManage } from '@/session/current-user';
import { ButtonRow } from '@/ui/button-row';
import { Column, Panel } from '@/ui/layout';
import { joinDetails } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { StatusChip } from '@/ui/status-chip';
import { Text } from '@/ui/text';
import { QueryView } from '@/views/query-view';
import { getPostStatus, getPostText } from './describe-post';

const endpoint = communityStaffEndpoints.moderatePost;

function Quotation({
  text,
  name,
  writtenAt,
}: {
  text: string;
  name: string | null;
  writtenAt: string;
}): ReactNode {
  return (
    <Column gap="xs">
      <Text selectable>{text}</Text>
      <Text variant="small" tone="muted">
        {joinDetails(name, formatLocalTimestamp(writtenAt))}
      </Text>
    </Column>
  );
}

function QuotedPost({ post }: { post: ModeratedPost }): ReactNode {
  return <Quotation text={getPostText(post)} name={post.author_name} writtenAt={post.created_at} />;
}

function PostDecisions({ post }: { post: ModeratedPost }): ReactNode {
  const { id, hidden } = post;
  if (!useCanManage()) return null;
  return (
    <>
      <ActionButton
        variant="filled"
        label={hidden ? 'Restore post' : 'Hide post'}
        endpoint={endpoint}
        input={{ id, hidden: !hidden }}
        successMessage={hidden ? 'Post restored.' : 'Post hidden. Its author has been told.'}
      />
      {post.has_open_report && !hidden && (
        <ActionButton
          label="Keep post"
          endpoint={endpoint}
          input={{ id, hidden: false }}
          successMessage="Report closed. The post stays."
        />
      )}
    </>
  );
}

export function PostReview({ id }: { id: string }): ReactNode {
  const postQuery = useApiQuery(communityStaffEndpoints.getModeratedPost, { id });
  return (
    <QueryView query={postQuery}>
      {({ parent, reports, ...post }) => (
        <Screen
          eyebrow={post.group_name}
          title={parent ? 'Reply' : 'Post'}
          actions={<StatusChip {...getPostStatus(post)} />}
        >
          <Panel>
            <QuotedPost post={post} />
          </Panel>
          {parent && (
            <Section title="In reply to">
              <QuotedPost post={parent} />
            </Section>
          )}
          {reports.length > 0 && (
            <Section title="Reports">
              {reports.map((report) => (
                <Quotation
                  key={report.id}
                  text={report.reason}
                  name={report.reporter_name}
                  writtenAt={report.created_at}
                />
              ))}
            </Section>
          )}
          {post.author_id !== null && (
            <ButtonRow>
              <PostDecisions post={post} />
              <OpenRecordButton
                variant="outlined"
                label="Open author"
                kind="member"
                id={post.author_id}
              />
            </ButtonRow>
          )}
        </Screen>
      )}
    </QueryView>
  );
}
