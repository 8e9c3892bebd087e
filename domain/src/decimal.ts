import Big from 'big.js';

export type DecimalInput = Big.BigSource;

/** Rounds half away from zero. */
export function roundDecimal(value: DecimalInput, decimalPlaces: number): Big {
  return new Big(value).round(decimalPlaces, Big.roundHalfUp);
}

export function sumDecimals(values: readonly DecimalInput[]): Big {
  return values.reduce<Big>((sum, value) => sum.plus(value), new Big(0));
}

const BASIS_POINTS_TOTAL = 10_000;

/** Returns each value's percentage of the total. The largest remainder method makes them add up to 100.00. */
export function allocatePercentages(values: readonly DecimalInput[]): number[] {
  const total = sumDecimals(values);
  if (total.eq(0)) return values.map(() => 0);

  const shares = values.map((value) => {
    const exactBasisPoints = new Big(value).times(BASIS_POINTS_TOTAL).div(total);
    const flooredBasisPoints = exactBasisPoints.round(0, Big.roundDown);
    return { basisPoints: flooredBasisPoints.toNumber(), remainder: exactBasisPoints.minus(flooredBasisPoints) };
  });
  const unallocatedCount = BASIS_POINTS_TOTAL - shares.reduce((sum, share) => sum + share.basisPoints, 0);
  const sharesByRemainder = [...shares].sort((left, right) => right.remainder.cmp(left.remainder));
  for (const share of sharesByRemainder.slice(0, unallocatedCount)) share.basisPoints += 1;

  return shares.map((share) => share.basisPoints / 100);
}
