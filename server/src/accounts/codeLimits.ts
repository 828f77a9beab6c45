import { inArray } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { runSql, type Queries } from '../db/database';
import { rateLimits } from '../db/schema';
import { Refusal } from '../refusals';
import type { KeyedHash } from './secret';

const HOUR = 3600;

/** One IPv6 client holds a whole /64. */
function networkOf(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) return clientAddress;
  return ipaddr.process(clientAddress).toByteArray().slice(0, 8).join('.');
}

async function spend(limiter: RateLimiterPostgres, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const seconds = Math.ceil(error.msBeforeNext / 1000);
    throw new Refusal(
      'rate_limited',
      `Too many codes were requested. Try again in ${Math.ceil(seconds / 60)} min.`,
      seconds,
    );
  }
}

/** Counts in the database, so that the limits hold across processes. */
export class CodeLimits {
  private readonly perClient: RateLimiterPostgres;
  private readonly perAddress: RateLimiterPostgres[];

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

  async spend(email: string, clientAddress: string): Promise<void> {
    await spend(this.perClient, this.hash('client', networkOf(clientAddress)));
    for (const limiter of this.perAddress) {
      await spend(limiter, this.hash('address', email));
    }
  }

  async forget(tx: Queries, email: string): Promise<void> {
    const key = this.hash('address', email);
    const keys = this.perAddress.map(limiter => limiter.getKey(key));
    await tx.delete(rateLimits).where(inArray(rateLimits.key, keys));
  }
}
