import type { Fund } from '@philanthropy/core/funds/schemas';
import {
  buildDonorCredit,
  describeGrantToRecipient,
  type DisclosedTerms,
} from '@philanthropy/core/grants/recognition';
import { MAX_DEDICATION_LENGTH } from '@philanthropy/core/grants/schemas';
import type { ReactNode } from 'react';
import { RadioField } from '@/forms/choice-fields';
import { TextField } from '@/forms/text-field';
import { useFormValue, type ApiForm } from '@/forms/use-api-form';
import { useAmountFormatter } from '@/ui/amount';
import { Column, Panel } from '@/ui/layout';
import { Text } from '@/ui/text';
import { buildRecognitionOptions } from './recognition-options';
import type { RecommendValues } from './use-recommend-form';

const PREVIEW_TITLE = 'What the nonprofit will see';

interface RecognitionFieldsProps {
  form: ApiForm<RecommendValues>;
  fund: Fund;
}

function RecipientPreview({ form, fund }: RecognitionFieldsProps): ReactNode {
  const formatAmount = useAmountFormatter();
  const amount = useFormValue(form, 'amount_minor');
  const recognition = useFormValue(form, 'recognition') ?? fund.default_recognition;
  const terms: DisclosedTerms = {
    credited_as: buildDonorCredit(recognition, fund),
    // The field holds an object while its text does not parse.
    amount_minor: typeof amount === 'number' ? amount : undefined,
    currency: fund.currency,
    purpose: useFormValue(form, 'purpose')?.trim() ?? '',
    restriction: useFormValue(form, 'restriction') ?? 'general',
    dedication: useFormValue(form, 'dedication')?.trim() ?? '',
  };
  return (
    <Panel gap="md" role="group" aria-label={PREVIEW_TITLE}>
      <Text variant="eyebrow" tone="brass">
        {PREVIEW_TITLE}
      </Text>
      {describeGrantToRecipient(terms, formatAmount).map(({ label, text }) => (
        <Column key={label} gap="none">
          <Text variant="small" tone="muted">
            {label}
          </Text>
          <Text>{text}</Text>
        </Column>
      ))}
    </Panel>
  );
}

export function RecognitionFields({ form, fund }: RecognitionFieldsProps): ReactNode {
  return (
    <>
      <RadioField
        form={form}
        name="recognition"
        label="Recognition"
        options={buildRecognitionOptions(fund)}
      />
      <TextField
        isOptional
        form={form}
        name="dedication"
        label="Dedication"
        maxLength={MAX_DEDICATION_LENGTH}
        hint="Such as “In memory of my first coach”. It’s shown even on an anonymous grant."
      />
      <RecipientPreview form={form} fund={fund} />
    </>
  );
}
