import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { router } from 'expo-router';
import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { SelectField } from '@/forms/choice-fields';
import { Form } from '@/forms/form';
import { useApiForm } from '@/forms/use-api-form';
import { Screen } from '@/ui/screen';
import { CURRENCY_OPTIONS } from './currency-options';
import { MissionFields } from './mission-fields';
import { selectedFundIdAtom } from './selected-fund';

export function FundSetupScreen(): ReactNode {
  const selectFund = useSetAtom(selectedFundIdAtom);
  const form = useApiForm({
    endpoint: fundEndpoints.createFund,
    defaultValues: { focus_causes: [], currency: 'USD' },
    onSuccess(fund) {
      selectFund(fund.id);
      router.dismissTo('/');
    },
  });
  return (
    <Screen
      title="Fund setup"
      subtitle="The advisory team reviews each new fund before it opens."
      backHref="/"
    >
      <Form form={form} submitLabel="Create fund">
        <MissionFields form={form} />
        <SelectField
          form={form}
          name="currency"
          label="Currency"
          options={CURRENCY_OPTIONS}
          hint="Every contribution and grant is in this currency. It can’t be changed later."
        />
      </Form>
    </Screen>
  );
}
