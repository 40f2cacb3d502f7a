import { sumMinor, type Minor } from '../money/minor';

/** How all the money that a fund has received is divided among its ledger accounts. */
export interface Position {
  available_minor: Minor;
  /** Unfulfilled pool pledges. */
  pledged_minor: Minor;
  /** Grants that wait for a decision. */
  reserved_minor: Minor;
  /** Grants that are approved and not yet paid. */
  approved_minor: Minor;
  /** Paid grants, net of returns. */
  paid_minor: Minor;
}

export function getTotalReceived(position: Position): Minor {
  return sumMinor([
    position.available_minor,
    position.pledged_minor,
    position.reserved_minor,
    position.approved_minor,
    position.paid_minor,
  ]);
}
