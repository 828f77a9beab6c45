import { getCalendars, getLocales } from 'expo-localization';

/** The phone's settings for times, dates and units. Asked one by one, as a browser needs Intl for the first. */
export interface Region {
  uses12Hours(): boolean;
  /** ISO 3166, such as `US`. */
  country(): string | undefined;
  usesOunces(): boolean;
  /** A date in any other year is written with its year. */
  thisYear(): number;
}

export const deviceRegion: Region = {
  uses12Hours: () => getCalendars()[0].uses24hourClock === false,
  country: () => getLocales()[0].regionCode ?? undefined,
  usesOunces: () => getLocales()[0].measurementSystem === 'us',
  thisYear: () => new Date().getFullYear(),
};
