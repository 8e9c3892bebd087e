import Big from 'big.js';

import type { DecimalInput } from './decimal';

/** Returns the unrounded percentage change, or null if there is no prior close above zero. */
export function calculateChangePercent(last: DecimalInput, change: DecimalInput | null): Big | null {
  if (change === null) return null;
  const priorClose = new Big(last).minus(change);
  return priorClose.gt(0) ? new Big(change).times(100).div(priorClose) : null;
}

export function getPriorClose(last: number | null, change: number | null): number | undefined {
  if (last === null || change === null || change >= last) return undefined;
  return new Big(last).minus(change).toNumber();
}
