import { isFundOpen } from '@philanthropy/core/funds/rules';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PayInSection } from '@/features/contributions/pay-in-section';
import { FUND_STATUS_CHIPS } from '@/features/funds/labels';
import { Button } from '@/ui/button';
import { Panel, Row } from '@/ui/layout';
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
      subtitle: 'We tell you as soon as the fund is open.',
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
      <PayInSection fund={fund} />
      <Row wrap>
        {!isFundOpen(fund) && fund.my_role === 'owner' && (
          <Button
            variant="filled"
            label="Set up a new fund"
            onPress={() => router.push('/fund-setup')}
          />
        )}
        <Button label="Discover nonprofits" onPress={() => router.push('/discover')} />
      </Row>
    </Panel>
  );
}
