import {
  MAX_PAY_IN_INSTRUCTIONS_LENGTH,
  organisationEndpoints,
  type Organisation,
} from '@philanthropy/core/organisation/endpoints';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { COUNTRY_OPTIONS } from '@/features/nonprofits/labels';
import { SelectField } from '@/forms/choice-fields';
import { Form } from '@/forms/form';
import { NumberField } from '@/forms/parsed-field';
import { TextField } from '@/forms/text-field';
import { useApiForm } from '@/forms/use-api-form';
import { useCanManage } from '@/session/current-user';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { QueryView } from '@/views/query-view';
import { OrganisationFacts } from './organisation-facts';

const PAY_IN_CONFIRMATION = {
  title: 'Change where members send money?',
  message: 'Every member sees the new instructions at once. Check each account number first.',
  confirmLabel: 'Save',
};

function FieldSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Section title={title}>
      <Column gap="xl">{children}</Column>
    </Section>
  );
}

function OrganisationForm({ organisation }: { organisation: Organisation }): ReactNode {
  const form = useApiForm({
    endpoint: organisationEndpoints.updateOrganisation,
    defaultValues: { ...organisation, country: organisation.country ?? undefined },
    getConfirmation: ({ pay_in_instructions }) =>
      pay_in_instructions === organisation.pay_in_instructions ? undefined : PAY_IN_CONFIRMATION,
    successMessage: 'Settings saved.',
  });
  return (
    <Form form={form} submitLabel="Save settings">
      <FieldSection title="On receipts and statements">
        <TextField form={form} name="legal_name" label="Legal name" kind="name" />
        <SelectField form={form} name="country" label="Country" options={COUNTRY_OPTIONS} />
        <TextField
          form={form}
          name="registration_id"
          label="Registration"
          hint="The EIN or charity number."
        />
        <TextField form={form} name="address" label="Address" kind="paragraph" />
      </FieldSection>
      <FieldSection title="Adding money">
        <TextField
          form={form}
          name="pay_in_instructions"
          label="Pay-in instructions"
          kind="paragraph"
          maxLength={MAX_PAY_IN_INSTRUCTIONS_LENGTH}
          hint="Members see this with their fund’s reference. Give an account for each currency."
        />
      </FieldSection>
      <FieldSection title="Controls">
        <NumberField
          form={form}
          name="two_person_threshold_major"
          label="Two-person threshold"
          hint="From this amount, in the grant’s own currency, its approver can’t also pay it."
        />
        <NumberField
          form={form}
          name="vetting_validity_months"
          label="Months that a vetting lasts"
        />
      </FieldSection>
      <FieldSection title="Open data">
        <TextField
          form={form}
          name="giving_prefix"
          label="360Giving prefix"
          isOptional
          hint="360Giving gives each publisher one, such as 360G-example."
        />
      </FieldSection>
    </Form>
  );
}

export function OrganisationScreen(): ReactNode {
  const canManage = useCanManage();
  const organisationQuery = useApiQuery(organisationEndpoints.getOrganisation, {});
  return (
    <Screen title="Organisation" backHref="/staff">
      <QueryView query={organisationQuery}>
        {(organisation) =>
          canManage ? (
            // The key restarts the form when the settings change, so stale values are never saved.
            <OrganisationForm key={JSON.stringify(organisation)} organisation={organisation} />
          ) : (
            <OrganisationFacts organisation={organisation} />
          )
        }
      </QueryView>
    </Screen>
  );
}
