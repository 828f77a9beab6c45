import { userPrefix } from '../storage/keys';

export const SESSION_KEY = 'daykeep/session';

export function entitlementKey(userKey: string): string {
  return `${userPrefix(userKey)}entitlement`;
}

export function localSalesKey(userKey: string): string {
  return `${userPrefix(userKey)}local-sales`;
}
