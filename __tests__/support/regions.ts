import type { Region } from '../../src/services/region';

export const BRITAIN: Region = {
  uses12Hours: () => false,
  country: () => 'GB',
  usesOunces: () => false,
  thisYear: () => 2027,
};

export const UNITED_STATES: Region = {
  ...BRITAIN,
  uses12Hours: () => true,
  country: () => 'US',
  usesOunces: () => true,
};
