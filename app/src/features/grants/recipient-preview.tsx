import type { Fund } from '@philanthropy/core/funds/schemas';
import {
  buildDonorCredit,
  describeGrantToRecipient,
  type DisclosedTerms,
} from '@philanthropy/core/grants/recognition';
import type { ReactNode } from 'react';
import { useFormValue, type ApiForm } from '@/forms/use-api-form';
import { useAmountFormatter } from '@/ui/amount';
import { Column, Panel } from '@/ui/layout';
import { Text } from '@/ui/text';
import type { RecommendValues } from './use-recommend-form';

const PREVIEW_TITLE = 'What the nonprofit will see';

interface RecipientPreviewProps {
  form: ApiForm<RecommendValues>;
  fund: Fund;
}

export function RecipientPreview({ form, fund }: RecipientPreviewProps): ReactNode {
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
