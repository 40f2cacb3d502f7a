import { closingEndpoints } from '@philanthropy/core/closing/endpoints';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { useState, type ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { RadioField } from '@/forms/choice-fields';
import { Form } from '@/forms/form';
import { useApiForm } from '@/forms/use-api-form';
import { formatVisibleAmount } from '@/ui/amount';
import { joinDetails } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { QueryView } from '@/views/query-view';
import { SearchField } from '@/views/search-field';

const MAX_OPTION_COUNT = 5;

export function ClosingGrantForm({
  fund,
  onSuccess,
}: {
  fund: Fund;
  onSuccess: () => void;
}): ReactNode {
  const [q, setSearchTerm] = useState<string>();
  const nonprofits = useApiList(nonprofitEndpoints.searchNonprofits, { q });
  const options = (nonprofits.data ?? [])
    .filter((nonprofit) => nonprofit.eligible)
    .slice(0, MAX_OPTION_COUNT)
    .map(({ id, name, region, registration_id }) => ({
      value: id,
      label: name,
      description: joinDetails(region, registration_id),
    }));
  const form = useApiForm({
    endpoint: closingEndpoints.enterClosingGrant,
    defaultValues: { id: fund.id },
    successMessage: 'Closing grant entered. It now waits for review.',
    onSuccess,
  });

  function changeSearchTerm(term: string | undefined): void {
    setSearchTerm(term);
    // A recipient that the new search hides must not stay chosen.
    form.setValue('nonprofit_id', null);
  }

  return (
    <Form form={form} submitLabel="Submit closing grant">
      <Text>
        This gives the last {formatVisibleAmount(fund.available_minor, fund.currency)}, anonymously
        and for general support. Agree the recipient with the owner first.
      </Text>
      <SearchField label="Search nonprofits" term={q} onChange={changeSearchTerm} />
      <QueryView query={nonprofits}>
        {() => (
          <RadioField
            form={form}
            name="nonprofit_id"
            label="Recipient"
            options={options}
            hint={options.length === 0 ? 'No eligible nonprofits match.' : undefined}
          />
        )}
      </QueryView>
    </Form>
  );
}
