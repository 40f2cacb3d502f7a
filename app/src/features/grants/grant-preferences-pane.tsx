import type { InputOf } from '@philanthropy/core/api/endpoint';
import { createFieldRefusal } from '@philanthropy/core/api/refusal';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import type { Fund } from '@philanthropy/core/funds/schemas';
import type { ReactNode } from 'react';
import { FundGate } from '@/features/funds/fund-gate';
import { RadioField, SwitchField } from '@/forms/choice-fields';
import { Form } from '@/forms/form';
import { AmountField } from '@/forms/parsed-field';
import { useApiForm, useFormValue } from '@/forms/use-api-form';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { buildRecognitionOptions } from './recognition-options';

const TITLE = 'Recognition & sign-off';

type FundChanges = InputOf<typeof fundEndpoints.updateFund>;
type PreferenceValues = FundChanges & { is_sign_off_on: boolean };

/** A null threshold switches sign-off off, so an emptied field must count as missing instead. */
function buildChanges({
  is_sign_off_on,
  sign_off_above_minor,
  ...changes
}: PreferenceValues): FundChanges {
  return {
    ...changes,
    sign_off_above_minor: is_sign_off_on ? (sign_off_above_minor ?? undefined) : null,
  };
}

function GrantPreferencesForm({ fund }: { fund: Fund }): ReactNode {
  const { id, default_recognition, sign_off_above_minor } = fund;
  const form = useApiForm({
    endpoint: fundEndpoints.updateFund,
    defaultValues: {
      id,
      default_recognition,
      sign_off_above_minor,
      is_sign_off_on: sign_off_above_minor !== null,
    },
    buildInput: buildChanges,
    checkInput: (changes) =>
      changes.sign_off_above_minor === undefined
        ? createFieldRefusal('sign_off_above_minor', 'Enter an amount, or 0.')
        : undefined,
    successMessage: 'Saved.',
  });
  const isSignOffOn = useFormValue(form, 'is_sign_off_on');
  return (
    <Form form={form} submitLabel="Save">
      <Section title="Recognition">
        <RadioField
          form={form}
          name="default_recognition"
          label="What nonprofits see by default"
          options={buildRecognitionOptions(fund)}
          hint="Whoever recommends a grant can choose otherwise. Earlier grants and schedules keep their own choice."
        />
      </Section>
      <Section title="Sign-off">
        <SwitchField
          form={form}
          name="is_sign_off_on"
          label="Delegates need my sign-off"
          hint="The money is held, and the advisory team doesn’t see the grant until you agree."
        />
        {isSignOffOn && (
          <AmountField
            form={form}
            name="sign_off_above_minor"
            label="For grants above"
            currency={fund.currency}
            hint="Enter 0 to see every grant first."
          />
        )}
      </Section>
    </Form>
  );
}

export function GrantPreferencesPane(): ReactNode {
  return (
    <FundGate title={TITLE}>
      {(fund) => (
        <Screen title={TITLE} subtitle={fund.name}>
          <GrantPreferencesForm fund={fund} />
        </Screen>
      )}
    </FundGate>
  );
}
