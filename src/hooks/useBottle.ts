import { defaultBottle, type Bottle } from '../constants/wording';
import { useProfile } from './useProfile';

/** The serving that the user set, else the usual one in their region. */
export function useBottle(): Bottle {
  return useProfile(profile => profile.bottle) ?? defaultBottle();
}
