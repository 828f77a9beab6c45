import { addMonths } from 'date-fns/addMonths';
import { DAY_MS, HOUR_MS } from './calendar';

export const PLAN_KEYS = ['monthly', 'yearly'] as const;
export type PlanKey = (typeof PLAN_KEYS)[number];

export const TRIAL_DAYS = 7;
const LAPSE_WARNING_MS = 48 * HOUR_MS;
const PERIOD_MONTHS: Record<PlanKey, number> = { monthly: 1, yearly: 12 };
const LONGEST_MONTH_MS = 31 * DAY_MS;

export interface Purchase {
  plan: PlanKey;
  /** When payment starts: at the trial's end, or at the purchase if it had none. */
  paidFrom: number;
  hadTrial: boolean;
  /** Set by cancelling, to the end of the period then running. */
  endsAt?: number;
}

export interface Entitlement {
  active: boolean;
  plan: PlanKey;
  trial: boolean;
  /** The end of this period: when it renews, or lapses. */
  expiresAt: number;
  renews: boolean;
}

/** The trial comes with a user's first purchase only. */
export function newPurchase(
  plan: PlanKey,
  earlier: Purchase | null,
  now: number,
): Purchase {
  const hadTrial = earlier === null;
  return {
    plan,
    hadTrial,
    paidFrom: now + (hadTrial ? TRIAL_DAYS * DAY_MS : 0),
  };
}

// Counted from the first payment, so that a plan bought on the 31st returns to the 31st.
function periodEnd({ plan, paidFrom }: Purchase, now: number): number {
  const months = PERIOD_MONTHS[plan];
  const endOf = (period: number): number =>
    addMonths(paidFrom, period * months).getTime();
  let period = Math.max(
    1,
    Math.floor((now - paidFrom) / (months * LONGEST_MONTH_MS)),
  );
  while (endOf(period) <= now) period += 1;
  return endOf(period);
}

export function entitlementAt(purchase: Purchase, now: number): Entitlement {
  const { plan, paidFrom, hadTrial, endsAt } = purchase;
  const trial = hadTrial && now < paidFrom;
  const expiresAt = endsAt ?? (trial ? paidFrom : periodEnd(purchase, now));
  return {
    active: now < expiresAt,
    plan,
    trial,
    expiresAt,
    renews: endsAt === undefined,
  };
}

/** When a cancelled plan ends; undefined for one that renews. */
export function lapsesAt(entitlement: Entitlement | null): number | undefined {
  return entitlement?.renews === false ? entitlement.expiresAt : undefined;
}

export function lapsesSoon(
  entitlement: Entitlement | null,
  now: number,
): boolean {
  const end = lapsesAt(entitlement);
  return end !== undefined && now < end && end - now <= LAPSE_WARNING_MS;
}
