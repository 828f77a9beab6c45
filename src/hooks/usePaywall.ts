import { useEffect, useState } from 'react';
import { useUser } from '../contexts/UserContext';
import type { PlanKey } from '../rules/subscription';
import type { Plan } from '../services/billing/billingService';
import { useRequest } from './useRequest';

export interface PaywallFlow {
  plans: Plan[];
  chosen: Plan | undefined;
  choose(plan: PlanKey): void;
  busy: 'buy' | 'restore' | null;
  error: string | null;
  buy(): void;
  restore(): void;
}

/** Success needs no handling: the entitlement changes, and the navigator with it. */
export function usePaywall(): PaywallFlow {
  const { billing } = useUser();
  const { busy, error, setError, run } = useRequest<'buy' | 'restore'>();
  const [plans, setPlans] = useState<Plan[]>([]);
  const [chosenKey, choose] = useState<PlanKey>('yearly');

  useEffect(() => {
    billing
      .getPlans()
      .then(setPlans, () => setError('The plans could not be loaded.'));
  }, [billing, setError]);

  return {
    plans,
    chosen: plans.find(plan => plan.key === chosenKey),
    choose,
    busy,
    error,
    buy: () => run('buy', () => billing.purchase(chosenKey)),
    restore: () =>
      run('restore', async () => {
        const restored = await billing.restore();
        if (!restored?.active)
          setError('There is no active subscription to restore.');
      }),
  };
}
