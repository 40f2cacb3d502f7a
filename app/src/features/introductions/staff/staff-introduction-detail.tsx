import {
  introductionEndpoints,
  type Introduction,
} from '@philanthropy/core/introductions/endpoints';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { openRecord } from '@/features/queues/record-links';
import { ActionButton } from '@/forms/action-button';
import { useCanManage } from '@/session/current-user';
import { ButtonRow } from '@/ui/button-row';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { StatusChip, type Status } from '@/ui/status-chip';
import { Text } from '@/ui/text';
import { QueryView } from '@/views/query-view';

export const INTRODUCTION_STATUS_CHIPS: Record<Introduction['status'], Status> = {
  proposed: { label: 'Proposed', tone: 'caution' },
  accepted: { label: 'Introduced', tone: 'positive' },
  declined: { label: 'Closed', tone: 'muted' },
};

function describeAnswer({ consenting_ids, status }: Introduction, userId: string): string {
  if (consenting_ids.includes(userId)) return 'Accepted';
  return status === 'proposed' ? 'No answer yet' : 'Didn’t accept';
}

function AnswersSection({ introduction }: { introduction: Introduction }): ReactNode {
  const members = [
    { id: introduction.from_id, name: introduction.from_name },
    { id: introduction.to_id, name: introduction.to_name },
  ];
  return (
    <Section title="Answers">
      {members.map(({ id, name }) => (
        <ListRow
          key={id}
          isInline
          title={name}
          subtitle={describeAnswer(introduction, id)}
          onPress={() => openRecord('member', id)}
        />
      ))}
    </Section>
  );
}

export function StaffIntroductionDetail({ id }: { id: string }): ReactNode {
  const canManage = useCanManage();
  const introductionQuery = useApiQuery(introductionEndpoints.getIntroduction, { id });
  return (
    <QueryView query={introductionQuery}>
      {(introduction) => (
        <Screen
          title="Introduction"
          actions={<StatusChip {...INTRODUCTION_STATUS_CHIPS[introduction.status]} />}
        >
          <AnswersSection introduction={introduction} />
          <Section title="Note">
            <Text>{introduction.note}</Text>
          </Section>
          {canManage && introduction.status === 'proposed' && (
            <ButtonRow>
              <ActionButton
                variant="danger"
                label="Withdraw"
                endpoint={introductionEndpoints.withdrawIntroduction}
                input={{ id }}
                confirmation={{
                  title: 'Withdraw this introduction?',
                  message: 'Both members will see it as closed.',
                  confirmLabel: 'Withdraw',
                }}
                successMessage="Introduction withdrawn."
              />
            </ButtonRow>
          )}
        </Screen>
      )}
    </QueryView>
  );
}
