import { DAY_MS } from '../../rules/calendar';
import type { Entitlement, PlanKey } from '../../rules/subscription';
import { wallClock, type Moment } from '../../rules/wallClock';
import { formatDate } from '../../constants/wording';
import type { Plan } from '../../services/billing/billingService';

export const planCopy: Record<PlanKey, { name: string; period: string }> = {
  monthly: { name: 'Monthly', period: 'month' },
  yearly: { name: 'Yearly', period: 'year' },
};

export const NO_MONEY_TAKEN =
  'This build has no store behind it: no money is taken.';

function dateOf(instant: number, zone: string): string {
  return formatDate(wallClock({ now: instant, zone }).date, 'withYear');
}

/** What happens next, and when. */
export function describeEntitlement(
  { active, trial, renews, expiresAt }: Entitlement,
  zone: string,
): string {
  const date = dateOf(expiresAt, zone);
  if (!active) return `Your subscription ended on ${date}`;
  if (!renews) return `Cancelled, ends on ${date}`;
  return trial ? `Free trial until ${date}` : `Renews on ${date}`;
}

export function describeOffer(
  { key, price, trialDays }: Plan,
  { now, zone }: Moment,
): string {
  const billed = `${price} a ${planCopy[key].period}`;
  const start =
    trialDays > 0
      ? `Free until ${dateOf(now + trialDays * DAY_MS, zone)}, then ${billed}.`
      : `${billed}, from today.`;
  return `${start} Renews until you cancel, in Settings.`;
}
