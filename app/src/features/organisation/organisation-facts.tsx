import { getCountryName } from '@philanthropy/core/geography/countries';
import type { Organisation } from '@philanthropy/core/organisation/endpoints';
import type { ReactNode } from 'react';
import { DEVICE_LOCALE } from '@/platform/locale';
import { Fact } from '@/ui/fact';
import { Section } from '@/ui/section';

const NOT_SET = 'Not set';

export function OrganisationFacts({ organisation }: { organisation: Organisation }): ReactNode {
  return (
    <Section title="Settings">
      <Fact label="Legal name">{organisation.legal_name || NOT_SET}</Fact>
      <Fact label="Country">
        {organisation.country ? getCountryName(organisation.country) : NOT_SET}
      </Fact>
      <Fact label="Registration">{organisation.registration_id || NOT_SET}</Fact>
      <Fact label="Address">{organisation.address || NOT_SET}</Fact>
      <Fact label="Pay-in instructions">{organisation.pay_in_instructions || NOT_SET}</Fact>
      <Fact label="Two-person threshold">
        {organisation.two_person_threshold_major.toLocaleString(DEVICE_LOCALE)}
      </Fact>
      <Fact label="Months that a vetting lasts">{organisation.vetting_validity_months}</Fact>
      <Fact label="360Giving prefix">{organisation.giving_prefix || NOT_SET}</Fact>
    </Section>
  );
}
