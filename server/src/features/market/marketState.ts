import {
  INDEX_SYMBOLS,
  type Market,
  type Quote,
  type RankCategory,
  type Security,
} from '@tonkla/domain/schemas/market';

import { buildQuote } from './buildQuote';
import type { PriceRow } from './queries';
import type { ReferenceData } from './referenceData';
import { buildMarketStat, rankShares, type TradedShare } from './summaries';
import { createTaggedJson, type TaggedJson } from './taggedJson';

interface CachedQuote {
  quote: Quote;
  /** Serialized once per change instead of once per request. */
  json: string;
  revision: number;
}

/** The market in memory, from which quotes, statistics and rankings are answered without a query. */
export class MarketState {
  revision = 0;
  private readonly quotesBySymbol = new Map<string, CachedQuote>();
  private readonly tradedShares: Record<Market, Map<string, TradedShare>> = { main: new Map(), alt: new Map() };
  private readonly summariesByKey = new Map<string, TaggedJson>();

  constructor(
    readonly reference: ReferenceData,
    readonly fullReloadRevision: number,
  ) {}

  /** `rows` must be in ascending order of date, so that each symbol's latest row becomes its quote. */
  applyPriceRows(rows: PriceRow[], revision: number): void {
    for (const row of rows) {
      const { quote, exactChangePct } = buildQuote(row, this.reference);
      this.quotesBySymbol.set(row.symbol, { quote, json: JSON.stringify(quote), revision: Number(row.revision) });

      const security = this.findRankedSecurity(row.symbol);
      if (!security || row.date !== this.reference.tradingDates[security.market]) continue;
      if (quote.volume > 0) this.tradedShares[security.market].set(row.symbol, { security, quote, exactChangePct });
      else this.tradedShares[security.market].delete(row.symbol);
    }
    this.revision = revision;
    this.summariesByKey.clear();
  }

  /** Tells whether `row` is a market's first live trade of a day, which makes the reference data stale. */
  startsNewTradingDay(row: PriceRow): boolean {
    const security = this.findRankedSecurity(row.symbol);
    if (!security || !row.isLive || Number(row.volume) === 0) return false;
    return row.date > (this.reference.tradingDates[security.market] ?? '');
  }

  findQuote(symbol: string): Quote | undefined {
    return this.quotesBySymbol.get(symbol)?.quote;
  }

  /** Omits unknown symbols. Revisions come from the database, so every process gives the same ETag. */
  getQuotesJson(symbols: Iterable<string>): TaggedJson {
    let elements = '';
    let latestRevision = this.fullReloadRevision;
    for (const symbol of symbols) {
      const cached = this.quotesBySymbol.get(symbol);
      if (!cached) continue;
      elements += elements ? `,${cached.json}` : cached.json;
      latestRevision = Math.max(latestRevision, cached.revision);
    }
    return { json: `[${elements}]`, etag: `"${latestRevision}"` };
  }

  getStatJson(market: Market): TaggedJson {
    const indexSymbol = INDEX_SYMBOLS[market];
    return this.memoizeSummary(market, 'stat', (shares) =>
      buildMarketStat(indexSymbol, this.findQuote(indexSymbol), this.reference.tradingDates[market], shares),
    );
  }

  getRanksJson(market: Market, category: RankCategory): TaggedJson {
    return this.memoizeSummary(market, category, (shares) => rankShares(shares, category));
  }

  private findRankedSecurity(symbol: string): Security | undefined {
    const security = this.reference.securities.findSecurity(symbol);
    const isRanked = security && !security.delisted && (security.type === 'stock' || security.type === 'fund');
    return isRanked ? security : undefined;
  }

  private memoizeSummary(market: Market, name: string, buildSummary: (shares: TradedShare[]) => object): TaggedJson {
    const key = `${market}:${name}`;
    let summary = this.summariesByKey.get(key);
    if (!summary) {
      summary = createTaggedJson(buildSummary([...this.tradedShares[market].values()]));
      this.summariesByKey.set(key, summary);
    }
    return summary;
  }
}
