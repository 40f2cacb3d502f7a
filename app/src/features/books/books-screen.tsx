import { bookEndpoints } from '@philanthropy/core/books/endpoints';
import { organisationEndpoints } from '@philanthropy/core/organisation/endpoints';
import { hasReceiptDetails } from '@philanthropy/core/organisation/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { ButtonRow } from '@/ui/button-row';
import { DialogButton } from '@/ui/dialog-button';
import { Grid } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { QueryView } from '@/views/query-view';
import { FlaggedFunds, WaitingGrants } from './attention-sections';
import { BankPosition } from './bank-position';
import { CurrencyTabs } from './currency-tabs';
import { OpenDataExport } from './open-data-export';

export function BooksScreen(): ReactNode {
  const overviewQuery = useApiQuery(bookEndpoints.getOverview, {});
  const organisation = useApiQuery(organisationEndpoints.getOrganisation, {}).data;
  const paidYears = overviewQuery.data?.paid_years;

  return (
    <Screen isWide title="The books" backHref="/staff">
      {organisation && !hasReceiptDetails(organisation) && (
        <Notice
          tone="caution"
          message="Receipts need the organisation’s legal name, country, registration and address."
          action={{ label: 'Add them', onPress: () => router.push('/staff/organisation') }}
        />
      )}
      <QueryView query={overviewQuery}>
        {({ currencies }) => (
          <CurrencyTabs
            currencies={currencies}
            empty={{ title: 'No active funds', message: 'Totals appear once you activate a fund.' }}
          >
            {(totals) => (
              <>
                <BankPosition totals={totals} />
                {totals.overdrawn_count > 0 && (
                  <FlaggedFunds flag="overdrawn" currency={totals.currency} />
                )}
                <Grid minColumnWidth={320} gap="xxl">
                  <WaitingGrants status="submitted" currency={totals.currency} />
                  <WaitingGrants status="approved" currency={totals.currency} />
                </Grid>
                <FlaggedFunds flag="dormant" currency={totals.currency} />
              </>
            )}
          </CurrencyTabs>
        )}
      </QueryView>
      {organisation && paidYears && paidYears.length > 0 && (
        <Section title="Open data">
          <Text tone="muted">
            Publish each year’s paid grants, without naming a member or a fund.
          </Text>
          <ButtonRow>
            <DialogButton label="360Giving export">
              {() => <OpenDataExport organisation={organisation} years={paidYears} />}
            </DialogButton>
          </ButtonRow>
        </Section>
      )}
    </Screen>
  );
}
