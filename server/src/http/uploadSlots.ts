import { Semaphore } from 'async-mutex';

const SLOTS = 24;
const SLOTS_PER_ACCOUNT = 4;

/**
 * Bounds the photos held in memory. An upload without a slot stays unread in
 * its socket, and one slow account cannot take every slot.
 */
export class UploadSlots {
  private readonly all = new Semaphore(SLOTS);
  private readonly accounts = new Map<
    string,
    { slots: Semaphore; uploads: number }
  >();

  async run<Result>(
    userId: string,
    upload: () => Promise<Result>,
  ): Promise<Result> {
    const account = this.accounts.get(userId) ?? {
      slots: new Semaphore(SLOTS_PER_ACCOUNT),
      uploads: 0,
    };
    this.accounts.set(userId, account);
    account.uploads += 1;
    try {
      return await account.slots.runExclusive(() =>
        this.all.runExclusive(upload),
      );
    } finally {
      account.uploads -= 1;
      if (account.uploads === 0) this.accounts.delete(userId);
    }
  }
}
