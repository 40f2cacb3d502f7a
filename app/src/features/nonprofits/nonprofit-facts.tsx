import { getCountryName } from '@philanthropy/core/geography/countries';
import type { Nonprofit } from '@philanthropy/core/nonprofits/schemas';
import type { ReactNode } from 'react';
import { useCauses } from '@/features/causes/use-causes';
import { formatLocalDay } from '@/platform/locale';
import { Fact } from '@/ui/fact';
import { Section } from '@/ui/section';
import { StatusChip } from '@/ui/status-chip';
import { Text } from '@/ui/text';
import { getEligibilityChip } from './labels';

export function NonprofitFacts({ nonprofit }: { nonprofit: Nonprofit }): ReactNode {
  const { getCauseLabel } = useCauses();
  return (
    <>
      <Fact label="Eligibility">
        <StatusChip {...getEligibilityChip(nonprofit)} />
      </Fact>
      <Fact label="Last vetted">{nonprofit.vetted_on && formatLocalDay(nonprofit.vetted_on)}</Fact>
      <Fact label="Registration">{nonprofit.registration_id}</Fact>
      <Fact label="Country">{getCountryName(nonprofit.country)}</Fact>
      <Fact label="Causes">{nonprofit.causes.map(getCauseLabel).join(', ')}</Fact>
      <Fact label="Themes">{nonprofit.themes.join(', ')}</Fact>
      <Fact label="Contact">{nonprofit.contact_email}</Fact>
    </>
  );
}

/** The body of a nonprofit's pane, for members and for staff. */
export function NonprofitProfile({ nonprofit }: { nonprofit: Nonprofit }): ReactNode {
  return (
    <>
      {nonprofit.description !== '' && (
        <Section title="About">
          <Text>{nonprofit.description}</Text>
        </Section>
      )}
      {nonprofit.impact_notes !== '' && (
        <Section title="Impact">
          <Text>{nonprofit.impact_notes}</Text>
        </Section>
      )}
      <Section title="Details">
        <NonprofitFacts nonprofit={nonprofit} />
      </Section>
    </>
  );
}
