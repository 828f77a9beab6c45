import type { Entitlement, PlanKey } from '../../rules/subscription';
import type { Unsubscribe } from '../foreground';

export interface Plan {
  key: PlanKey;
  /** The billed price, as the store words it. */
  price: string;
  /** Zero once the user has had their trial. */
  trialDays: number;
}

/** One user's subscription. An entitlement is null until they have bought one. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(plan: PlanKey): Promise<Entitlement | null>;
  /** Asks the store what it has sold to this user. */
  restore(): Promise<Entitlement | null>;
  /** From this phone, with no network. */
  getEntitlement(): Promise<Entitlement | null>;
  onEntitlementChange(
    listener: (entitlement: Entitlement | null) => void,
  ): Unsubscribe;
  /** A cancelled plan runs to the end of its period. */
  setRenewal(renews: boolean): Promise<Entitlement | null>;
}
