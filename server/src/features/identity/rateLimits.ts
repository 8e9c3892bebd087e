import { secondsInHour } from 'date-fns/constants';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { ServerContext } from '../../context';
import { createRateLimitError } from '../../http/apiError';
import { computeKeyedHash } from '../../secrets';

interface HourlyLimit {
  /** Counts one use by `key`. Throws a 429 that says when to retry if the limit is exceeded. */
  consume(key: string): Promise<void>;
  /** Takes back one use by `key`. */
  refund(key: string): Promise<void>;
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
  const hashKey = (key: string): string => computeKeyedHash(config.SESSION_SECRET, 'rate-limit', key);

  return {
    async consume(key) {
      await limiter.consume(hashKey(key)).catch((rejection: unknown) => {
        throw rejection instanceof RateLimiterRes ? createRateLimitError(rejection.msBeforeNext) : rejection;
      });
    },
    async refund(key) {
      await limiter.reward(hashKey(key));
    },
  };
}
