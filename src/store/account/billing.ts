import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  PLAN_KEYS,
  type Entitlement,
  type Purchase,
} from '../../rules/subscription';
import type { BillingService } from '../../services/billing/billingService';
import { createLocalBilling } from '../../services/local/localBilling';
import type { Services } from '../../services/services';
import type { UnreadableCause } from '../storage/records';
import {
  openStoredValue,
  type Persistence,
  type StoredValue,
} from '../storage/storedValue';
import { entitlementKey, localSalesKey } from './accountKeys';

const purchaseRecordSchema = z.object({
  purchase: z.nullable(
    z.object({
      plan: z.enum(PLAN_KEYS),
      paidFrom: z.number(),
      hadTrial: z.boolean(),
      endsAt: z.optional(z.number()),
    }),
  ),
});

export interface Billing extends BillingService {
  state: StoreApi<{ entitlement: Entitlement | null }>;
  unreadable: UnreadableCause | null;
  /** Keeps `state` current, until the returned function is called. */
  watch(): () => void;
}

/** A store's own billing would take the place of `createLocalBilling` here. */
export async function openBilling(
  persistence: Persistence,
  userKey: string,
  { clock, onForeground }: Pick<Services, 'clock' | 'onForeground'>,
): Promise<Billing> {
  const open = (
    key: string,
  ): Promise<StoredValue<{ purchase: Purchase | null }>> =>
    openStoredValue(
      persistence,
      key,
      { schema: purchaseRecordSchema },
      { purchase: null },
    );
  const receipt = await open(entitlementKey(userKey));
  const service = createLocalBilling({
    receipt,
    openSales: () => open(localSalesKey(userKey)),
    clock,
    onForeground,
  });
  const atLaunch = await service.getEntitlement();
  const state = createStore(() => ({ entitlement: atLaunch }));
  return {
    ...service,
    state,
    unreadable: receipt.unreadable,
    watch: () =>
      service.onEntitlementChange(entitlement =>
        state.setState({ entitlement }),
      ),
  };
}
