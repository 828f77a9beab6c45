import type { Region } from './region';

// A browser gives only its language tag, such as `en-US` or `zh-Hans-CN`.
const country = (): string | undefined =>
  /-([a-z]{2})(-|$)/i.exec(navigator.language)?.[1]?.toUpperCase();

export const deviceRegion: Region = {
  uses12Hours: () =>
    new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions()
      .hour12 === true,
  country,
  usesOunces: () => country() === 'US',
  thisYear: () => new Date().getFullYear(),
};
