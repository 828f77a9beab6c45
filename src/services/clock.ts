import type { Moment } from '../rules/wallClock';

export type Clock = () => Moment;

// A new formatter each time is the only way to see a change of zone on Hermes.
export const deviceClock: Clock = () => ({
  now: Date.now(),
  zone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
});
