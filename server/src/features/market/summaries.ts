import { getBangkokDate, type CalendarDate } from '@tonkla/domain/bangkokTime';
import { sumDecimals } from '@tonkla/domain/decimal';
import type { MarketStat, Quote, RankCategory, Security, TopRank } from '@tonkla/domain/schemas/market';

import type { CalculatedQuote } from './buildQuote';

const RANK_COUNT = 10;

/** A listed share or fund that traded on its market's latest day, with its quote of that day. */
export interface TradedShare extends CalculatedQuote {
  security: Security;
}

/** A higher score ranks first. A score of zero or less is not ranked. */
const SCORE_FUNCTIONS: Record<RankCategory, (share: TradedShare) => number> = {
  value: ({ quote }) => quote.value,
  volume: ({ quote }) => quote.volume,
  gainer: ({ exactChangePct }) => exactChangePct ?? 0,
  loser: ({ exactChangePct }) => -(exactChangePct ?? 0),
};

export function rankShares(shares: TradedShare[], category: RankCategory): TopRank[] {
  const getScore = SCORE_FUNCTIONS[category];
  return shares
    .filter((share) => getScore(share) > 0)
    .sort((left, right) => getScore(right) - getScore(left) || (left.quote.symbol < right.quote.symbol ? -1 : 1))
    .slice(0, RANK_COUNT)
    .map(({ security, quote }, index) => ({
      category,
      rank: index + 1,
      metric: category === 'value' || category === 'volume' ? quote[category] : (quote.changePct ?? 0),
      nameTh: security.nameTh,
      nameEn: security.nameEn,
      ...quote,
    }));
}

export function buildMarketStat(
  indexName: string,
  indexQuote: Quote | undefined,
  tradingDate: CalendarDate | null,
  shares: TradedShare[],
): MarketStat {
  const quotes = shares.map((share) => share.quote);
  const countChanges = (sign: number): number =>
    quotes.filter(({ change }) => change !== null && Math.sign(change) === sign).length;

  const isSameDay = indexQuote && (!tradingDate || getBangkokDate(indexQuote.asOf) === tradingDate);
  const publishedVolume = isSameDay ? indexQuote.volume : 0;
  const publishedValue = isSameDay && !indexQuote.valueEstimated ? indexQuote.value : 0;

  return {
    indexName,
    level: indexQuote?.last ?? null,
    change: indexQuote?.change ?? null,
    changePct: indexQuote?.changePct ?? null,
    high: indexQuote?.high ?? null,
    low: indexQuote?.low ?? null,
    asOf: indexQuote?.asOf ?? null,
    tradingDate,
    volume: publishedVolume || quotes.reduce((sum, quote) => sum + quote.volume, 0),
    value: publishedValue || sumDecimals(quotes.map((quote) => quote.value)).toNumber(),
    valueEstimated: !publishedValue && quotes.some((quote) => quote.valueEstimated),
    advances: countChanges(1),
    declines: countChanges(-1),
    unchanged: countChanges(0),
  };
}
