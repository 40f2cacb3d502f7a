import { organisationEndpoints } from '@philanthropy/core/organisation/endpoints';
import { formatCount } from '@philanthropy/core/text/format-count';
import { MAX_BASIS_LENGTH, vettingEndpoints } from '@philanthropy/core/vetting/endpoints';
import { checkVetting } from '@philanthropy/core/vetting/rules';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { CheckboxField, RadioField } from '@/forms/choice-fields';
import { DateField } from '@/forms/date-field';
import { Form } from '@/forms/form';
import { TextField } from '@/forms/text-field';
import { useApiForm, useFormValue } from '@/forms/use-api-form';
import { useToday } from '@/session/current-user';
import { DialogButton } from '@/ui/dialog-button';

const FINDING_OPTIONS = [
  { value: true, label: 'Eligible' },
  { value: false, label: 'Not eligible' },
];

interface VettingProps {
  nonprofitIds: string[];
  onSuccess?: () => void;
}

function VettingForm({ nonprofitIds, onSuccess }: VettingProps): ReactNode {
  const today = useToday();
  const validityMonths = useApiQuery(organisationEndpoints.getOrganisation, {}).data
    ?.vetting_validity_months;
  const form = useApiForm({
    endpoint: vettingEndpoints.vetNonprofits,
    defaultValues: { nonprofit_ids: nonprofitIds, eligible: true, sanctions_checked: false },
    checkInput: (input) => checkVetting(input, today),
    successMessage: 'Vetting recorded.',
    onSuccess,
  });
  const isEligible = useFormValue(form, 'eligible');
  return (
    <Form form={form} submitLabel="Record vetting">
      <RadioField form={form} name="eligible" label="Finding" options={FINDING_OPTIONS} />
      <TextField
        form={form}
        name="basis"
        label="Basis"
        kind="paragraph"
        maxLength={MAX_BASIS_LENGTH}
        hint="What you checked, such as the register and the latest accounts. Only staff see this."
      />
      <CheckboxField
        form={form}
        name="sanctions_checked"
        label="I checked the sanctions lists and found no match"
      />
      {isEligible && (
        <DateField
          form={form}
          name="eligible_until"
          label="Eligible until"
          isOptional
          hint={
            validityMonths
              ? `Left empty, it lasts ${formatCount(validityMonths, 'month')}.`
              : undefined
          }
        />
      )}
    </Form>
  );
}

export function VettingButton({
  label,
  nonprofitIds,
  onSuccess,
}: VettingProps & { label: string }): ReactNode {
  return (
    <DialogButton
      variant="filled"
      label={label}
      title={nonprofitIds.length === 1 ? 'Vet nonprofit' : `Vet ${nonprofitIds.length} nonprofits`}
    >
      {(close) => (
        <VettingForm
          nonprofitIds={nonprofitIds}
          onSuccess={() => {
            close();
            onSuccess?.();
          }}
        />
      )}
    </DialogButton>
  );
}
