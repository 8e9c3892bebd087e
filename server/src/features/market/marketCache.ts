import { MarketState } from './marketState';
import { loadPriceRows } from './queries';
import { loadReferenceData } from './referenceData';
import { MARKET_CHANNEL } from './revisions';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { listenToChannel } from '../../db/listener';

/** Retries a failed refresh, and covers a LISTEN connection that died without an error. */
const FALLBACK_REFRESH_INTERVAL_MS = 5_000;

export interface MarketCache {
  getState(): MarketState;
  /** Loads everything committed before the call. If the database is unavailable, the current state stays. */
  refresh(): Promise<void>;
  close(): Promise<void>;
}

/** Brings `state` up to date with only the changed quotes if that is sufficient, and otherwise builds a new state. */
function loadMarketState(db: Database, state?: MarketState): Promise<MarketState> {
  const snapshot = db.transaction().setIsolationLevel('repeatable read');
  return snapshot.execute(async (transaction) => {
    const revisions = await transaction.selectFrom('marketRevision').selectAll().executeTakeFirstOrThrow();
    const revision = Number(revisions.revision);
    const fullReloadRevision = Number(revisions.fullReloadRevision);
    if (state?.revision === revision) return state;

    if (state?.fullReloadRevision === fullReloadRevision) {
      const rows = await loadPriceRows(transaction, state.revision, Object.values(state.reference.tradingDates));
      if (!rows.some((row) => state.startsNewTradingDay(row))) {
        state.applyPriceRows(rows, revision);
        return state;
      }
    }

    const reference = await loadReferenceData(transaction);
    const newState = new MarketState(reference, fullReloadRevision);
    newState.applyPriceRows(await loadPriceRows(transaction, 0, Object.values(reference.tradingDates)), revision);
    return newState;
  });
}

export async function startMarketCache(context: ServerContext): Promise<MarketCache> {
  let state = await loadMarketState(context.db);
  let latestRefresh = Promise.resolve();
  let isRefreshQueued = false;

  // At most one refresh runs and one waits, however many notifications arrive.
  function refresh(): Promise<void> {
    if (isRefreshQueued) return latestRefresh;
    isRefreshQueued = true;
    latestRefresh = latestRefresh.then(async () => {
      isRefreshQueued = false;
      try {
        state = await loadMarketState(context.db, state);
      } catch (error) {
        context.logger.warn({ err: error }, 'Refreshing the market cache failed');
      }
    });
    return latestRefresh;
  }

  const listener = listenToChannel(context, MARKET_CHANNEL, refresh);
  const fallbackTimer = setInterval(refresh, FALLBACK_REFRESH_INTERVAL_MS);

  return {
    getState: () => state,
    refresh,
    async close() {
      clearInterval(fallbackTimer);
      await listener.close();
      await latestRefresh;
    },
  };
}
