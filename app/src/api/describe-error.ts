import { RefusalError, type Refusal } from '@philanthropy/core/api/refusal';
import { formatCount } from '@philanthropy/core/text/format-count';
import { OFFLINE_MESSAGE } from '@/platform/connectivity';
import { formatVisibleAmount, getAmountFormatter } from '@/ui/amount';
import { ConnectionError } from './send-request';

type Sentences = { [R in Refusal as R['error']]: string | ((refusal: R) => string) };

function describeDelay(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  return minutes > 90
    ? formatCount(Math.ceil(minutes / 60), 'hour')
    : formatCount(minutes, 'minute');
}

/** Sorted by code. */
const REFUSAL_SENTENCES: Sentences = {
  already_exists: 'That already exists.',
  already_in_fund: 'You already have access to this fund.',
  already_introduced: 'These two have already been introduced, or are still deciding.',
  already_invited: 'You’ve already invited this address.',
  already_reversed: 'This contribution has already been reversed.',
  below_minimum: ({ minimum_minor, currency }) =>
    `The smallest grant is ${formatVisibleAmount(minimum_minor, currency)}.`,
  campaign_ended: 'That campaign has ended.',
  cannot_introduce: 'These two members can’t be introduced.',
  closing_grant_unavailable:
    'A closing grant is for a balance below the smallest grant, once no grant or pledge is open.',
  currency_mismatch: ({ currency }) =>
    `This pool is in ${currency}, so only funds in ${currency} can take part.`,
  email_in_use:
    'That address already has an account. Delete that account first, or use another address.',
  feature_off: 'This part of the membership is switched off at the moment.',
  forbidden: ({ reason }) =>
    reason === 'own_fund'
      ? 'You own or advise this fund, so a colleague has to do this.'
      : 'You don’t have permission to do that.',
  fund_already_open: 'You already have an open fund.',
  fund_limit_reached: 'This fund has reached the largest total that it can receive.',
  fund_not_active: 'This fund isn’t active.',
  fund_not_empty: 'A fund closes only when its balance is zero and no grant or pledge is open.',
  fund_overdrawn: 'This fund is overdrawn. Nothing can go ahead until that is put right.',
  fund_still_open:
    'Your fund is still open. It must first be closed or handed over, which the advisory team will arrange with you.',
  grant_not_paid: 'This grant hasn’t been paid.',
  held_by_payment_run: 'This grant is in a payment run. Mark it paid there, or release it first.',
  idempotency_mismatch:
    'Your earlier attempt did go through, before you changed the details. Check it before you send another.',
  insufficient_available: ({ available_minor, currency }) =>
    `That’s more than the ${getAmountFormatter()(available_minor, currency)} available.`,
  invalid_code: 'That code is wrong or has expired.',
  invalid_input: ({ fields }) => Object.values(fields).join(' '),
  invalid_transition: 'This has changed in the meantime, so that can no longer be done.',
  last_staff: 'The last member of staff can’t be removed.',
  locked: ({ retry_after_seconds }) =>
    `Too many wrong codes. Try again in ${describeDelay(retry_after_seconds)}.`,
  no_contact_email: 'This nonprofit has no contact e-mail. Add one to its record first.',
  nonprofit_already_listed: 'This nonprofit is already listed, and eligible for grants.',
  nonprofit_not_eligible: 'This nonprofit isn’t eligible for grants at the moment.',
  not_approved: 'Your membership isn’t active.',
  not_found: 'This isn’t available. It may have been removed.',
  occasion_cancelled: 'This has been cancelled.',
  occasion_ended: 'This has already taken place.',
  occasion_full: 'Every seat has been taken.',
  pool_closed: 'This pool has closed.',
  rate_limited: ({ retry_after_seconds }) =>
    `That’s too many for now. Try again in ${describeDelay(retry_after_seconds)}.`,
  return_exceeds_grant: ({ returnable_minor, currency }) =>
    `At most ${getAmountFormatter()(returnable_minor, currency)} of this grant can still come back.`,
  second_factor_required: 'Enter the code from your authenticator app to continue.',
  second_person_required: 'You approved this grant, and at this size a colleague has to pay it.',
  too_large: 'That’s too large to send.',
  unauthorized: 'You’ve been signed out. Sign in again.',
  unavailable: 'The service is unavailable. Try again in a moment.',
};

const CONNECTION_SENTENCES: Record<ConnectionError['kind'], string> = {
  offline: OFFLINE_MESSAGE,
  timeout: 'This is taking longer than it should.',
  unreachable: 'We can’t reach the server.',
  server_error: 'Something went wrong on our side.',
};

export function describeRefusal(refusal: Refusal): string {
  const sentence = REFUSAL_SENTENCES[refusal.error] as
    string | ((refusal: Refusal) => string) | undefined;
  // An installed app can be older than the server, and so meet a code that it does not know.
  return typeof sentence === 'function' ? sentence(refusal) : (sentence ?? 'That can’t be done.');
}

export function describeError(error: unknown): string {
  if (error instanceof RefusalError) return describeRefusal(error.refusal);
  return error instanceof ConnectionError
    ? CONNECTION_SENTENCES[error.kind]
    : 'Something went wrong.';
}
