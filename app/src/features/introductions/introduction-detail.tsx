import {
  introductionEndpoints,
  type MyIntroduction,
} from '@philanthropy/core/introductions/endpoints';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { ActionButton } from '@/forms/action-button';
import { ButtonRow } from '@/ui/button-row';
import { Fact } from '@/ui/fact';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { StatusChip } from '@/ui/status-chip';
import { Text } from '@/ui/text';
import { QueryView } from '@/views/query-view';
import { getIntroductionStatus, getIntroductionTitle } from './labels';

function describeNextStep({ status, has_my_consent }: MyIntroduction): string {
  if (status === 'accepted')
    return 'You both accepted, and have each other’s address. Either of you can write first.';
  if (status === 'closed') return 'This introduction is closed. No names were shared.';
  return has_my_consent
    ? 'You’ve accepted. We’ll tell you if they do too.'
    : 'They see only this note, your sector and your region. If you both accept, we share your names and e-mail addresses.';
}

function AnswerButtons({
  introduction: { id, has_my_consent },
}: {
  introduction: MyIntroduction;
}): ReactNode {
  return (
    <ButtonRow>
      {!has_my_consent && (
        <ActionButton
          variant="filled"
          label="Accept"
          endpoint={introductionEndpoints.acceptIntroduction}
          input={{ id }}
          confirmation={{
            title: 'Accept this introduction?',
            message: 'Once you have both accepted, they see your name and e-mail address.',
            confirmLabel: 'Accept',
          }}
        />
      )}
      <ActionButton
        label="Decline"
        endpoint={introductionEndpoints.declineIntroduction}
        input={{ id }}
        confirmation={{
          title: 'Decline this introduction?',
          message: 'They’ll see only that it’s closed, and never who you are.',
          confirmLabel: 'Decline',
        }}
      />
    </ButtonRow>
  );
}

export function IntroductionDetail({ id }: { id: string }): ReactNode {
  const introductionQuery = useApiQuery(introductionEndpoints.getMyIntroduction, { id });
  return (
    <QueryView query={introductionQuery}>
      {(introduction) => (
        <Screen
          isName
          eyebrow="Introduction"
          title={getIntroductionTitle(introduction)}
          actions={<StatusChip {...getIntroductionStatus(introduction)} />}
        >
          <Section title="From the advisory team">
            <Text>{introduction.note}</Text>
          </Section>
          <Section title="About them">
            <Fact label="Sector">{introduction.other_sector}</Fact>
            <Fact label="Region">{introduction.other_region}</Fact>
            <Fact label="E-mail">{introduction.other_email}</Fact>
          </Section>
          <Column>
            <Notice message={describeNextStep(introduction)} />
            {introduction.status === 'proposed' && <AnswerButtons introduction={introduction} />}
          </Column>
        </Screen>
      )}
    </QueryView>
  );
}
