import type { Moment } from '../rules/wallClock';

/** `knownZone` spares reading the zone, which is slow. */
export type Clock = (knownZone?: string) => Moment;

// A new formatter each time is the only way to see a change of zone on Hermes.
export const deviceClock: Clock = knownZone => ({
  now: Date.now(),
  zone: knownZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
});
