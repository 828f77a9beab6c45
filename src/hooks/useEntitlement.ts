import { useStore } from 'zustand';
import { useUser } from '../contexts/UserContext';
import type { Entitlement } from '../rules/subscription';

export function useEntitlement(): Entitlement | null {
  return useStore(useUser().billing.state, state => state.entitlement);
}
