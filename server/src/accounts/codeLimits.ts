import { inArray } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { runSql, type Queries } from '../db/database';
import { rateLimits } from '../db/schema';
import { warnOnce } from '../faultLog';
import { Refusal } from '../refusals';
import type { KeyedHash } from './secret';

const HOUR = 3600;

/** Some proxies add the client's port, and one IPv6 client holds a whole /64. */
function networkOf(clientAddress: string): string {
  const address = clientAddress
    .replace(/^\[(.*)\](:\d+)?$/, '$1')
    .replace(/^([\d.]+):\d+$/, '$1');
  if (!ipaddr.isValid(address)) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

/** Counts in the database, so that the limits hold across processes. */
export class CodeLimits {
  private readonly perClient: RateLimiterPostgres;
  private readonly perAddress: RateLimiterPostgres[];
  private readonly explainClientLimit = warnOnce(
    'One client has used up CODES_PER_CLIENT_PER_HOUR. If it is a proxy in front of all users, name it in TRUSTED_PROXIES and have it send X-Forwarded-For.',
  );

  constructor(
    queries: Queries,
    private readonly hash: KeyedHash,
    perClientPerHour: number,
  ) {
    const limiter = (keyPrefix: string, points: number, duration: number) =>
      new RateLimiterPostgres({
        storeClient: {
          query: ({ text, values }: { text: string; values: unknown[] }) =>
            runSql(queries, text, values),
        },
        storeType: 'client',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix,
        points,
        duration,
      });
    this.perClient = limiter('client', perClientPerHour, HOUR);
    this.perAddress = [
      limiter('address', 5, HOUR / 4),
      limiter('address-day', 20, 24 * HOUR),
    ];
  }

  /** Runs `send` if the limits allow it. Only a code that went out is counted. */
  async spendOn(
    email: string,
    clientAddress: string,
    send: () => Promise<void>,
  ): Promise<void> {
    const client = this.hash('client', networkOf(clientAddress));
    const address = this.hash('address', email);
    const refunds: (() => Promise<unknown>)[] = [];
    try {
      for (const limiter of [this.perClient, ...this.perAddress]) {
        const key = limiter === this.perClient ? client : address;
        refunds.push(() => limiter.reward(key));
        await this.spend(limiter, key);
      }
      await send();
    } catch (error) {
      for (const refund of refunds) await refund();
      throw error;
    }
  }

  async forget(tx: Queries, email: string): Promise<void> {
    const key = this.hash('address', email);
    const keys = this.perAddress.map(limiter => limiter.getKey(key));
    await tx.delete(rateLimits).where(inArray(rateLimits.key, keys));
  }

  private async spend(
    limiter: RateLimiterPostgres,
    key: string,
  ): Promise<void> {
    try {
      await limiter.consume(key);
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      if (limiter === this.perClient) this.explainClientLimit();
      const seconds = Math.ceil(error.msBeforeNext / 1000);
      throw new Refusal(
        'rate_limited',
        `Too many codes were requested. Try again in ${Math.ceil(seconds / 60)} min.`,
        seconds,
      );
    }
  }
}
