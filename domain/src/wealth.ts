import { toBangkokIsoString } from './bangkokTime';
import { allocatePercentages, sumDecimals } from './decimal';
import { ASSET_CLASSES, type AssetClass, type Holding, type Portfolio } from './schemas/wealth';

export interface AssetClassTotal {
  assetClass: AssetClass;
  value: number;
  percentage: number;
}

function sumMarketValues(holdings: readonly Holding[]): number {
  return sumDecimals(holdings.map((holding) => holding.marketValue)).toNumber();
}

/** A total is only as recent as its oldest holding, so that is its `asOf`. */
export function buildPortfolio(holdings: Holding[]): Portfolio {
  const timestamps = holdings.map((holding) => Date.parse(holding.asOf));
  return {
    total: sumMarketValues(holdings),
    asOf: holdings.length > 0 ? toBangkokIsoString(Math.min(...timestamps)) : null,
    holdings,
  };
}

/** Returns one total per asset class held. The percentages add up to 100.00. */
export function calculateAssetClassTotals(holdings: readonly Holding[]): AssetClassTotal[] {
  const totals = ASSET_CLASSES.flatMap((assetClass) => {
    const classHoldings = holdings.filter((holding) => holding.assetClass === assetClass);
    return classHoldings.length > 0 ? [{ assetClass, value: sumMarketValues(classHoldings) }] : [];
  });
  const percentages = allocatePercentages(totals.map((total) => total.value));
  return totals.map((total, index) => ({ ...total, percentage: percentages[index] ?? 0 }));
}
