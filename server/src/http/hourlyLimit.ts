import { secondsInHour } from 'date-fns/constants';
import { sql } from 'kysely';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Config } from '../config';
import type { ServerContext } from '../context';
import { createRateLimitError } from './apiError';
import type { Database } from '../db/connection';
import { computeKeyedHash } from '../secrets';

interface HourlyLimit {
  /** Counts one use by `key`. Throws a 429 that says when to retry if the limit is exceeded. */
  consume(key: string): Promise<void>;
  /** Takes back one use by `key`. */
  refund(key: string): Promise<void>;
}

function hashKey(config: Config, key: string): string {
  return computeKeyedHash(config.SESSION_SECRET, 'rate-limit', key);
}

/** Creates a limit that all server processes share. Keys are stored as keyed hashes. */
export function createHourlyLimit({ pool, config }: ServerContext, name: string, maxCount: number): HourlyLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: secondsInHour,
  });

  return {
    async consume(key) {
      await limiter.consume(hashKey(config, key)).catch((rejection: unknown) => {
        throw rejection instanceof RateLimiterRes ? createRateLimitError(rejection.msBeforeNext) : rejection;
      });
    },
    async refund(key) {
      await limiter.reward(hashKey(config, key));
    },
  };
}

/** Deletes what every limit has counted for `keys`. */
export async function deleteHourlyCounts(config: Config, db: Database, keys: string[]): Promise<void> {
  const keyHashes = keys.map((key) => hashKey(config, key));
  await db
    .deleteFrom('rateLimits')
    .where(sql`split_part(key, ':', 2)`, 'in', keyHashes)
    .execute();
}
