import Big from 'big.js';

import type { DecimalInput } from './decimal';
import type { AlertDirection } from './schemas/priceAlerts';

/** Touching the target price counts as reaching it. */
export function isTargetReached(
  direction: AlertDirection,
  targetPrice: DecimalInput,
  lastPrice: DecimalInput,
): boolean {
  return direction === 'above' ? new Big(lastPrice).gte(targetPrice) : new Big(lastPrice).lte(targetPrice);
}
