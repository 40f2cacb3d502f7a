import type { Account } from '../support/account-factories';
import { getMinimumGrant } from './formulas';
import type { Model } from './model';
import type { Currency, Fund, Grant, GrantStatus } from './records';

const DAY_MS = 86_400_000;
const RECENT_RECORD_COUNT = 40;

export function shiftDay(day: string, dayCount: number): string {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function drawChance({ random }: Model, percent: number): boolean {
  return random.drawInteger(1, 100) <= percent;
}

/** Mostly a record that matches `isPreferred`, and otherwise any recent one. */
export function pickRecord<Item>(
  model: Model,
  records: readonly Item[],
  isPreferred: (record: Item) => boolean,
): Item | undefined {
  const matches = drawChance(model, 88) ? records.filter(isPreferred) : [];
  const candidates = (matches.length > 0 ? matches : records).slice(-RECENT_RECORD_COUNT);
  return candidates.length > 0 ? model.random.pickItem(candidates) : undefined;
}

export function pickFund(model: Model): Fund | undefined {
  return pickRecord(
    model,
    model.funds,
    ({ status, owner }) => status === 'active' && model.owners.includes(owner),
  );
}

export function pickGrant(model: Model, ...statuses: GrantStatus[]): Grant | undefined {
  return pickRecord(model, model.grants, ({ status }) => statuses.includes(status));
}

/** Mostly `authorizedCaller`, and otherwise the delegate, who is neither staff nor an owner. */
export function pickCaller(model: Model, authorizedCaller: Account): Account {
  return drawChance(model, 85) ? authorizedCaller : model.delegate;
}

export function pickCurrency({ random }: Model): Currency {
  return random.pickItem(['USD', 'USD', 'JPY', 'KWD'] as const);
}

/** A positive amount, often on either side of `limit` or of the minimum grant. */
export function drawAmount(model: Model, fund: Fund, limit: number): number {
  const { drawInteger, pickItem } = model.random;
  const minimum = getMinimumGrant(fund);
  if (drawChance(model, 50)) return drawInteger(minimum, minimum * 15);
  const belowLimit = limit - drawInteger(1, minimum);
  return Math.max(1, pickItem([limit, limit, limit + 1, belowLimit, minimum, minimum - 1]));
}

/** A day from `earliestDay` to today, and sometimes tomorrow. */
export function drawBankDay(model: Model, earliestDay = shiftDay(model.today, -400)): string {
  const { today, random } = model;
  if (drawChance(model, 5)) return shiftDay(today, 1);
  const anyDay = shiftDay(today, -random.drawInteger(0, 400));
  const monthStart = `${anyDay.slice(0, 8)}01`;
  const day = random.pickItem([today, anyDay, monthStart, shiftDay(monthStart, -1)]);
  return day < earliestDay ? earliestDay : day;
}
