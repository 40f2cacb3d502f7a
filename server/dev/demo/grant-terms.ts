import { toMinor, type Minor } from '@philanthropy/core/money/minor';
import type { Demo } from './demo';
import { PROGRAMMES } from './programmes';

/** A recipient that works on `cause`, with a purpose to match. */
export function pickGrantTerms(
  demo: Demo,
  cause: string,
  amountMinor: number,
): { nonprofit_id: string; purpose: string; amount_minor: Minor } {
  const { random } = demo;
  const programme = random.pickItem(PROGRAMMES.filter(({ causes }) => causes[0] === cause));
  const nonprofit = random.pickItem(demo.recipients.filter(({ causes }) => causes[0] === cause));
  return {
    nonprofit_id: nonprofit.id,
    purpose: random.pickItem(programme.purposes),
    amount_minor: toMinor(amountMinor),
  };
}
