import type { Endpoint, InputOf } from '@philanthropy/core/api/endpoint';
import type { Refusal } from '@philanthropy/core/api/refusal';
import type { Day } from '@philanthropy/core/calendar/day';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { checkGrantAmount, checkGrantParties } from '@philanthropy/core/grants/rules';
import type { Grant } from '@philanthropy/core/grants/schemas';
import type { Nonprofit } from '@philanthropy/core/nonprofits/schemas';
import type { Pledge } from '@philanthropy/core/pools/schemas';
import { scheduleEndpoints } from '@philanthropy/core/schedules/endpoints';
import { checkNewSchedule } from '@philanthropy/core/schedules/rules';
import type { Frequency, Schedule } from '@philanthropy/core/schedules/schemas';
import { useState } from 'react';
import { useFlags } from '@/features/flags/use-flags';
import { useApiForm, useFormValue, type ApiForm } from '@/forms/use-api-form';
import { useToday } from '@/session/current-user';

type GrantInput = InputOf<typeof grantEndpoints.recommendGrant>;
type ScheduleInput = InputOf<typeof scheduleEndpoints.createSchedule>;

export type Timing = 'now' | Frequency;

export interface RecommendValues extends GrantInput {
  timing: Timing;
  starts_on: Day;
}

export interface RecommendFormProps {
  fund: Fund;
  nonprofit: Nonprofit;
  /** For "Give again": the grant whose terms fill the form. */
  earlierGrant?: Grant;
  onSuccess: (result: Grant | Schedule) => void;
}

function buildDefaultTerms({
  fund,
  nonprofit,
  earlierGrant,
}: RecommendFormProps): Partial<GrantInput> {
  const cause =
    nonprofit.causes.find((slug) => slug === earlierGrant?.cause) ?? nonprofit.causes[0];
  // An amount from another fund could be in another currency.
  if (earlierGrant?.fund_id !== fund.id) {
    return { cause, restriction: 'general', recognition: fund.default_recognition };
  }
  const { amount_minor, purpose, restriction, recognition, dedication } = earlierGrant;
  return { cause, amount_minor, purpose, restriction, recognition, dedication };
}

/** One form for two endpoints: it recommends a grant now, or else creates a schedule. */
export function useRecommendForm(
  props: RecommendFormProps,
  pledges: readonly Pledge[],
): ApiForm<RecommendValues> {
  const { fund, nonprofit, onSuccess } = props;
  const today = useToday();
  const flags = useFlags();

  function buildInput({
    timing,
    starts_on,
    campaign_id,
    pool_id,
    ...terms
  }: RecommendValues): object {
    if (timing !== 'now') return { ...terms, frequency: timing, starts_on };
    return flags.pools ? { ...terms, campaign_id, pool_id } : terms;
  }

  function checkAmount(input: GrantInput | ScheduleInput): Refusal | undefined {
    if ('frequency' in input) return checkNewSchedule(fund, input, today);
    const pledge = pledges.find(({ pool_id }) => pool_id === input.pool_id);
    return checkGrantAmount(fund, input.amount_minor, pledge?.unfulfilled_minor);
  }

  const [isScheduled, setIsScheduled] = useState(false);
  const endpoint: Endpoint<GrantInput | ScheduleInput, Grant | Schedule> = isScheduled
    ? scheduleEndpoints.createSchedule
    : grantEndpoints.recommendGrant;
  const form = useApiForm({
    endpoint,
    defaultValues: {
      fund_id: fund.id,
      nonprofit_id: nonprofit.id,
      timing: 'now',
      starts_on: today,
      ...buildDefaultTerms(props),
    },
    buildInput,
    checkInput: (input) => checkGrantParties(fund, nonprofit) ?? checkAmount(input),
    onSuccess,
  });

  // The form needs its endpoint before its own `timing` can be read, so state mirrors that field.
  const hasLaterTiming = useFormValue(form, 'timing') !== 'now';
  if (hasLaterTiming !== isScheduled) setIsScheduled(hasLaterTiming);
  return form;
}
