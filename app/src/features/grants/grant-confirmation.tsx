import type { Fund } from '@philanthropy/core/funds/schemas';
import type { Grant } from '@philanthropy/core/grants/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAmountFormatter } from '@/ui/amount';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Fact } from '@/ui/fact';
import { Panel } from '@/ui/layout';
import { goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { GrantTerms } from './grant-terms';

const SUBMITTED_HEADER = {
  title: 'Recommendation submitted',
  subtitle:
    'The amount is held while the advisory team reviews it. You can cancel until they decide.',
};
const SIGN_OFF_HEADER = {
  title: 'Sent for sign-off',
  subtitle: 'The amount is held. Once the fund’s owner agrees, the advisory team reviews it.',
};

export function GrantConfirmation({ grant, fund }: { grant: Grant; fund: Fund }): ReactNode {
  const formatAmount = useAmountFormatter();
  return (
    <Screen
      eyebrow="Thank you"
      {...(grant.status === 'awaiting_owner' ? SIGN_OFF_HEADER : SUBMITTED_HEADER)}
    >
      <Panel gap="md">
        <Text variant="strong">{grant.nonprofit_name}</Text>
        <GrantTerms grant={grant} />
        <Fact isNumeric isTotal label="Still available">
          {formatAmount(fund.available_minor, fund.currency)}
        </Fact>
      </Panel>
      <ButtonRow>
        <Button
          variant="filled"
          label="Follow this grant"
          onPress={() => router.replace(`/fund?id=${grant.id}`)}
        />
        <Button label="Done" onPress={() => goBack('/discover')} />
      </ButtonRow>
    </Screen>
  );
}
