import Big from 'big.js';

import { type CalendarDate, getBangkokDate } from './bangkokTime';
import { isSplit } from './corporateActions';
import { groupBy } from './groupBy';
import type { CorporateAction } from './schemas/corporateActions';
import type { Holding } from './schemas/wealth';
import { getCumulativeSplitFactor, type Split } from './splits';

/** From `asOf` on, `source` reported `units` of `symbol`. */
export type UnitChange = Pick<Holding, 'source' | 'symbol' | 'units' | 'asOf'>;

export interface Entitlement {
  source: string;
  units: Big;
  /** True if no report before the ex-date has the symbol, and `units` are those of the source's later, first report. */
  isPresumed: boolean;
}

type DatedChange = UnitChange & { date: CalendarDate };

/** Converts the units of `change` to shares of `date`, which may be before or after its own. */
function convertUnits(change: DatedChange, splits: readonly Split[] | undefined, date: CalendarDate): Big {
  if (!splits) return new Big(change.units);
  return new Big(change.units)
    .times(getCumulativeSplitFactor(splits, change.date, date))
    .div(getCumulativeSplitFactor(splits, date, change.date));
}

/** Returns a function that lists the units on which an action is owed. `changes` must be in chronological order. */
export function createEntitlementLister(
  changes: readonly UnitChange[],
  actions: readonly CorporateAction[],
): (action: CorporateAction) => Entitlement[] {
  const datedChanges = changes.map((change) => ({ ...change, date: getBangkokDate(change.asOf) }));
  const changesBySource = groupBy(changes, (change) => change.source);
  const changesBySymbol = groupBy(datedChanges, (change) => change.symbol);
  const splitsBySymbol = groupBy(actions.filter(isSplit), (split) => split.symbol);
  const isInFirstReport = ({ source, asOf }: UnitChange): boolean => changesBySource.get(source)?.[0]?.asOf === asOf;

  return ({ symbol, exDate }) => {
    const symbolChanges = changesBySymbol.get(symbol) ?? [];
    const earlierChanges = symbolChanges.filter((change) => change.date < exDate);
    const latestChangeBySource = new Map(earlierChanges.map((change) => [change.source, change]));
    const isPresumed = earlierChanges.length === 0;
    const decisiveChanges = isPresumed ? symbolChanges.filter(isInFirstReport) : [...latestChangeBySource.values()];

    return decisiveChanges
      .filter((change) => change.units > 0)
      .map((change) => ({
        source: change.source,
        units: convertUnits(change, splitsBySymbol.get(symbol), exDate),
        isPresumed,
      }));
  };
}
