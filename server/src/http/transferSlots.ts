import { finished } from 'node:stream/promises';
import { Semaphore } from 'async-mutex';
import type { FastifyReply } from 'fastify';

const SLOTS = 24;
const SLOTS_PER_ACCOUNT = 4;
const SILENCE_MS = 10_000;

/**
 * Limits how many photos and large records are in memory at once. A request waits
 * unread until it has a slot, and one slow account cannot take every slot.
 */
export class TransferSlots {
  private readonly all = new Semaphore(SLOTS);
  private readonly accounts = new Map<
    string,
    { slots: Semaphore; requests: number }
  >();

  /**
   * Calls `proceed` once there is a slot, which is held until the reply is
   * over. A client that goes silent in mid-transfer is cut off.
   */
  async take(
    userId: string,
    reply: FastifyReply,
    proceed: () => void,
  ): Promise<void> {
    const account = this.accounts.get(userId) ?? {
      slots: new Semaphore(SLOTS_PER_ACCOUNT),
      requests: 0,
    };
    this.accounts.set(userId, account);
    account.requests += 1;
    const request = reply.request.raw;
    const { socket } = request;
    await account.slots.runExclusive(() =>
      this.all.runExclusive(async () => {
        if (socket.destroyed) return;
        socket.setTimeout(SILENCE_MS);
        // Once an upload has arrived, any wait is the server's own.
        if (request.method !== 'GET')
          request.once('end', () => socket.setTimeout(0));
        proceed();
        // A client that leaves early frees its slot like any other.
        await finished(reply.raw).catch(() => {});
      }),
    );
    account.requests -= 1;
    if (account.requests === 0) this.accounts.delete(userId);
  }
}
