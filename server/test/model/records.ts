import type { Account } from '../support/account-factories';

// The model stores records only, and derives every figure from them. Amounts are minor units.

export type Currency = 'USD' | 'JPY' | 'KWD';

export const CURRENCY_DECIMALS: Record<Currency, number> = { USD: 2, JPY: 0, KWD: 3 };

export interface Fund {
  id: string;
  currency: Currency;
  status: 'pending' | 'active' | 'closed';
  owner: Account;
  signOffAbove: number | null;
  contributions: Contribution[];
  grants: Grant[];
  pledges: Pledge[];
}

export interface Contribution {
  id: string;
  fund: Fund;
  amount: number;
  receivedOn: string;
  reversedOn?: string;
}

export type GrantStatus =
  'awaiting_owner' | 'submitted' | 'approved' | 'paid' | 'declined' | 'cancelled';

export interface Grant {
  id: string;
  fund: Fund;
  nonprofit: Nonprofit;
  amount: number;
  cause: string;
  status: GrantStatus;
  returns: { amount: number; returnedOn: string }[];
  recommender?: Account;
  approver?: Account;
  paidOn?: string;
  campaign?: Campaign;
  pool?: Pool;
  /** What the grant took from a pledge when it was recommended. */
  draw?: { pledge: Pledge; amount: number };
  holdingRun?: PaymentRun;
}

export interface Pledge {
  fund: Fund;
  pool: Pool;
  amount: number;
  isOpen: boolean;
}

export interface Pool {
  id: string;
  currency: Currency;
  isOpen: boolean;
  campaign?: Campaign;
  pledges: Pledge[];
}

export interface Campaign {
  id: string;
  currency: Currency;
  endsOn: string;
}

export interface Nonprofit {
  id: string;
  isEligible: boolean;
  causes: [string, string];
}

export interface PaymentRun {
  id: string;
  grants: Grant[];
}
