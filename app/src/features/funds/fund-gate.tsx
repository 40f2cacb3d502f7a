import type { Fund } from '@philanthropy/core/funds/schemas';
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { QueryView } from '@/views/query-view';
import { useMyFunds, useSelectedFund } from './selected-fund';

/** Gives the selected fund to a screen that needs one, or prompts the member to set one up. */
export function FundGate({
  title,
  children,
}: {
  title: string;
  children: (fund: Fund) => ReactNode;
}): ReactNode {
  const fundsQuery = useMyFunds();
  const fund = useSelectedFund();
  // The key keeps one fund's rows from showing under another's name while they load.
  if (fund) return <Fragment key={fund.id}>{children(fund)}</Fragment>;
  return (
    <Screen isWide title={title}>
      <QueryView query={fundsQuery}>
        {() => (
          <EmptyState
            title="Your giving starts here"
            message="Name your fund, say what it’s for and choose your causes. It takes about two minutes."
          >
            <Button
              variant="filled"
              label="Set up your fund"
              onPress={() => router.push('/fund-setup')}
            />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
