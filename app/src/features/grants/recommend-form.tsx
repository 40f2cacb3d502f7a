import type { Fund } from '@philanthropy/core/funds/schemas';
import { AFFIRMATION, mentionsPledge } from '@philanthropy/core/grants/recognition';
import { needsOwnerSignOff } from '@philanthropy/core/grants/rules';
import { MAX_PURPOSE_LENGTH } from '@philanthropy/core/grants/schemas';
import { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import type { ReactNode } from 'react';
import { useAllItems } from '@/api/queries';
import { useFlags } from '@/features/flags/use-flags';
import { RadioField } from '@/forms/choice-fields';
import { Form } from '@/forms/form';
import { AmountField } from '@/forms/parsed-field';
import { TextField } from '@/forms/text-field';
import { useFormValue, type ApiForm } from '@/forms/use-api-form';
import { useCurrentUser } from '@/session/current-user';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useLayout } from '@/ui/use-layout';
import { RESTRICTION_LABELS } from './labels';
import { MoreOptions } from './more-options';
import { RecipientPreview } from './recipient-preview';
import { RecommendLimitPanel } from './recommend-limit-panel';
import {
  useRecommendForm,
  type RecommendFormProps,
  type RecommendValues,
} from './use-recommend-form';

const SUMMARY_COLUMN_WIDTH = '45%';

const RESTRICTION_OPTIONS = [
  {
    value: 'general',
    label: RESTRICTION_LABELS.general,
    description: 'They use it where it’s needed most.',
  },
  {
    value: 'project',
    label: RESTRICTION_LABELS.project,
    description: 'They use it only for the purpose above.',
  },
];

function SubmissionNotes({
  form,
  fund,
}: {
  form: ApiForm<RecommendValues>;
  fund: Fund;
}): ReactNode {
  const userId = useCurrentUser().id;
  const amount = useFormValue(form, 'amount_minor');
  const purpose = useFormValue(form, 'purpose') ?? '';
  const dedication = useFormValue(form, 'dedication') ?? '';
  return (
    <>
      {[purpose, dedication].some(mentionsPledge) && (
        <Notice
          tone="caution"
          message="A grant letter can’t mention a pledge, so the nonprofit won’t see that text. Reword it if they should."
        />
      )}
      {typeof amount === 'number' && needsOwnerSignOff(fund, userId, amount) && (
        <Notice
          message={`This amount goes to ${fund.owner_name} for sign-off before the advisory team sees it.`}
        />
      )}
      <Text variant="small" tone="muted">
        {`By submitting, you affirm: “${AFFIRMATION}”`}
      </Text>
    </>
  );
}

export function RecommendForm(props: RecommendFormProps): ReactNode {
  const { fund, nonprofit } = props;
  const hasUsablePledge = useFlags().pools && fund.pledged_minor > 0;
  const pledgesQuery = useAllItems(
    poolEndpoints.listFundPledges,
    { fund_id: fund.id },
    { enabled: hasUsablePledge },
  );
  const pledges = hasUsablePledge ? (pledgesQuery.data ?? []) : [];

  const form = useRecommendForm(props, pledges);
  const isScheduled = useFormValue(form, 'timing') !== 'now';
  const hasTwoColumns = useLayout() === 'sidebar';

  const submitLabel = isScheduled ? 'Schedule grant' : 'Submit recommendation';
  const limitPanel = (
    <RecommendLimitPanel
      form={form}
      fund={fund}
      nonprofitName={nonprofit.name}
      pledges={isScheduled ? [] : pledges}
    />
  );
  const preview = <RecipientPreview form={form} fund={fund} />;
  const notes = <SubmissionNotes form={form} fund={fund} />;
  const fields = (
    <>
      <AmountField form={form} name="amount_minor" label="Amount" currency={fund.currency} />
      <TextField
        form={form}
        name="purpose"
        label="Purpose"
        kind="paragraph"
        maxLength={MAX_PURPOSE_LENGTH}
        hint="The nonprofit will read this."
      />
      <RadioField
        form={form}
        name="restriction"
        label="How they can use it"
        options={RESTRICTION_OPTIONS}
      />
      <MoreOptions form={form} fund={fund} causes={nonprofit.causes}>
        {!hasTwoColumns && preview}
      </MoreOptions>
    </>
  );

  if (!hasTwoColumns) {
    return (
      <Form form={form} submitLabel={submitLabel}>
        {limitPanel}
        {fields}
        {notes}
      </Form>
    );
  }

  // The preview sits at the foot of its column, so it stays beside the options that change it.
  return (
    <Row gap="xxxl" align="stretch">
      <Column fill gap="xl">
        {fields}
      </Column>
      <Column justify="space-between" style={{ width: SUMMARY_COLUMN_WIDTH }}>
        {limitPanel}
        <Form form={form} submitLabel={submitLabel}>
          {preview}
          {notes}
        </Form>
      </Column>
    </Row>
  );
}
