import {
  introductionEndpoints,
  type Introduction,
} from '@philanthropy/core/introductions/endpoints';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { ActionButton } from '@/forms/action-button';
import { useCanManage } from '@/session/current-user';
import { Fact } from '@/ui/fact';
import { Row } from '@/ui/layout';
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
          <Section title="Answers">
            <Fact label={introduction.from_name}>
              {describeAnswer(introduction, introduction.from_id)}
            </Fact>
            <Fact label={introduction.to_name}>
              {describeAnswer(introduction, introduction.to_id)}
            </Fact>
          </Section>
          <Section title="Note">
            <Text>{introduction.note}</Text>
          </Section>
          {canManage && introduction.status === 'proposed' && (
            <Row>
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
              />
            </Row>
          )}
        </Screen>
      )}
    </QueryView>
  );
}
