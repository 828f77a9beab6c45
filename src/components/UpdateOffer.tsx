/** Phones get their updates from the store. */
export function UpdateOffer(): null {
  return null;
}
