import type { FundRole, UserRole, UserStatus } from '@philanthropy/core/api/access';
import {
  getDayInTimeZone,
  MINUTE_MS,
  type Day,
  type Timestamp,
} from '@philanthropy/core/calendar/day';
import type { FundStatus } from '@philanthropy/core/funds/schemas';
import type { SecondFactorState } from '@philanthropy/core/second-factor/state';
import type { Cipher } from './adapters/cipher';
import type { Clock } from './adapters/clock';
import type { Mailer } from './adapters/mailer';
import type { Pusher } from './adapters/pusher';
import type { Tokens } from './adapters/tokens';
import type { Database } from './db/connect';

export interface Config {
  /** The address of the web app, without a trailing slash. */
  publicUrl: string;
  timeZone: string;
  staffSecondFactor: 'required' | 'optional';
}

/** Everything outside the process. Each entry point supplies its own implementations. */
export interface Services {
  db: Database;
  clock: Clock;
  mailer: Mailer;
  pusher: Pusher;
  tokens: Tokens;
  cipher: Cipher;
  config: Config;
}

export interface Caller {
  id: string;
  sessionId: string;
  email: string;
  role: UserRole;
  status: UserStatus;
  secondFactor: SecondFactorState;
  /** The funds that the caller owns or advises, newest first. */
  funds: { id: string; my_role: FundRole; status: FundStatus }[];
}

export interface Idempotency {
  endpoint: string;
  key: string;
  inputHash: string;
}

/** The first parameter of a use case is one of these three, by the access of its endpoint. */
export interface PublicContext extends Services {
  clientAddress: string;
}

export interface CallerContext extends Services {
  caller: Caller;
  idempotency?: Idempotency;
}

export interface FundContext extends CallerContext {
  /** The fund for which the access check passed. */
  fundId: string;
}

export function getNow({ clock }: Pick<Services, 'clock'>, offsetMs = 0): Timestamp {
  return new Date(clock.now().getTime() + offsetMs).toISOString();
}

// Formatting a day is slow, and in every time zone the day changes on a whole minute.
let lastDay = { minute: NaN, timeZone: '', day: '' };

export function getToday({
  clock,
  config,
}: {
  clock: Clock;
  config: Pick<Config, 'timeZone'>;
}): Day {
  const now = clock.now();
  const minute = Math.floor(now.getTime() / MINUTE_MS);
  const { timeZone } = config;
  if (minute !== lastDay.minute || timeZone !== lastDay.timeZone) {
    lastDay = { minute, timeZone, day: getDayInTimeZone(now, timeZone) };
  }
  return lastDay.day;
}

export function getSecondsUntil({ clock }: Pick<Services, 'clock'>, instant: Timestamp): number {
  return Math.ceil((Date.parse(instant) - clock.now().getTime()) / 1000);
}

export function getFundRole(caller: Caller, fundId: string): FundRole | null {
  return caller.funds.find((fund) => fund.id === fundId)?.my_role ?? null;
}
