import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { computeHmac } from '../lib/crypto.ts';
import { commonErrors } from './errors.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export class RateLimiter {
  private readonly limitersByName = new Map<string, RateLimiterPostgres>();

  constructor(
    private readonly pool: Pool,
    private readonly secret: string,
  ) {}

  /** Counts one use by `subject` (an id, email or IP address, stored hashed), or throws `rate_limited`. */
  async consume(limit: RateLimit, subject: string): Promise<void> {
    try {
      await this.getLimiter(limit).consume(computeHmac(this.secret, 'rate-limit', subject));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw commonErrors.create(
        'rate_limited',
        `${limit.name} exceeds ${limit.maxCount} requests per ${limit.windowSeconds} seconds`,
        { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) },
      );
    }
  }

  private getLimiter({ name, maxCount, windowSeconds }: RateLimit): RateLimiterPostgres {
    let limiter = this.limitersByName.get(name);
    if (!limiter) {
      limiter = new RateLimiterPostgres({
        storeClient: this.pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: maxCount,
        duration: windowSeconds,
      });
      this.limitersByName.set(name, limiter);
    }
    return limiter;
  }
}
