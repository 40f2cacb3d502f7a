import { isFundOpen } from '@philanthropy/core/funds/rules';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PAY_IN_TITLE, PayInDetails } from '@/features/contributions/pay-in-details';
import { FUND_STATUS_CHIPS } from '@/features/funds/labels';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Panel, Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import { StatusChip } from '@/ui/status-chip';
import { Text } from '@/ui/text';
import { Timeline } from '@/ui/timeline';

const TITLES = {
  pending: 'Your fund is being reviewed',
  active: 'Your fund is open',
  declined: 'We couldn’t open this fund',
  closed: 'This fund is closed',
};

/** Where a fund stands while it cannot give: before its first contribution, or after its end. */
export function SetupStatus({ fund }: { fund: Fund }): ReactNode {
  const steps = [
    { title: 'Fund set up', isDone: true },
    {
      title: 'Review by the advisory team',
      subtitle:
        fund.status === 'pending' ? 'We’ll tell you as soon as the fund is open.' : undefined,
      isDone: fund.status === 'active',
    },
    {
      title: 'First contribution',
      subtitle: 'Once it arrives, you can recommend grants.',
      isDone: false,
    },
  ];
  return (
    <Panel>
      <Row wrap justify="space-between">
        <Text variant="heading" headingLevel={2}>
          {TITLES[fund.status]}
        </Text>
        <StatusChip {...FUND_STATUS_CHIPS[fund.status]} />
      </Row>
      {fund.status_reason !== null && <Text>{fund.status_reason}</Text>}
      {isFundOpen(fund) && <Timeline steps={steps} />}
      {fund.status === 'active' && (
        <Section title={PAY_IN_TITLE}>
          <PayInDetails fund={fund} />
        </Section>
      )}
      <ButtonRow>
        {!isFundOpen(fund) && fund.my_role === 'owner' && (
          <Button
            variant="filled"
            label="Set up a new fund"
            onPress={() => router.push('/fund-setup')}
          />
        )}
        <Button label="Discover nonprofits" onPress={() => router.push('/discover')} />
      </ButtonRow>
    </Panel>
  );
}
