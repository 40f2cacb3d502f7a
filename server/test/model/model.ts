import type { Endpoint } from '@philanthropy/core/api/endpoint';
import type { Random } from '../../dev/demo/random';
import type { Account } from '../support/account-factories';
import type { TestApp } from '../support/start-test-app';
import type { Campaign, Contribution, Fund, Grant, Nonprofit, PaymentRun, Pool } from './records';

export const TWO_PERSON_THRESHOLD_MAJOR = 1000;

export interface Model {
  app: TestApp;
  random: Random;
  today: string;
  staff: Account[];
  /** Most operations go to their funds. */
  owners: Account[];
  /** May recommend in every fund. */
  delegate: Account;
  nonprofits: Nonprofit[];
  campaigns: Campaign[];
  funds: Fund[];
  contributions: Contribution[];
  grants: Grant[];
  pools: Pool[];
  runs: PaymentRun[];
  /** The accepted operations of idempotent endpoints, with the records that they created. */
  keyedWrites: { operation: Operation; key: string; recordId: string }[];
}

/** One request, with the model's prediction. */
export interface Operation {
  caller: Account;
  endpoint: Endpoint;
  input: Record<string, unknown>;
  isAllowed: boolean;
  /** The funds whose figures are compared afterwards. */
  funds: Fund[];
  /** Set by a retry only. */
  idempotencyKey?: string;
  /** Updates the model once the server has accepted. `recordId` is the `id` in its response. */
  applyChange(recordId: string): void | Promise<void>;
}

/** Returns undefined while the model has no record to operate on. */
export type DrawOperation = (model: Model) => Operation | undefined;
