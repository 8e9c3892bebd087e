import { createBangkokInstant, getBangkokDate, toBangkokIsoString } from '@tonkla/domain/bangkokTime';
import { INDEX_SYMBOLS, MARKETS, type Market, type Quote } from '@tonkla/domain/schemas/market';

import type { DevServer } from './devServer';
import { COMPANIES, FEATURED_COMPANIES, HALTED_SYMBOL, roundToTick, type SampleCompany } from '../samples/companies';
import { createRandom } from '../samples/random';

const TICK_INTERVAL_MS = 5000;
const BACKFILL_DURATION_MS = 5 * 60 * 60_000;
const BACKFILL_STEP_COUNT = 75;

/** The share of the smaller companies that trade in one step. */
const TRADING_PROBABILITY = 0.3;

type SimulatedQuote = Pick<Quote, 'symbol' | 'last' | 'change' | 'high' | 'low' | 'volume' | 'value' | 'asOf'>;

function getBasePrice(quote: SimulatedQuote, time: Date): number {
  return getBangkokDate(quote.asOf) === getBangkokDate(time) ? quote.last - (quote.change ?? 0) : quote.last;
}

/** Returns `quote` after a trade. The first trade of a day restarts its range and totals. */
function applyTrade(quote: SimulatedQuote, price: number, volume: number, time: Date): SimulatedQuote {
  const day =
    getBangkokDate(quote.asOf) === getBangkokDate(time) ? quote : { high: null, low: null, volume: 0, value: 0 };
  return {
    symbol: quote.symbol,
    last: price,
    change: Number((price - getBasePrice(quote, time)).toFixed(2)),
    high: Math.max(price, day.high ?? price),
    low: Math.min(price, day.low ?? price),
    volume: day.volume + volume,
    value: Math.round(day.value + price * volume),
    asOf: toBangkokIsoString(time),
  };
}

async function fetchCurrentQuotes(apiUrl: string): Promise<Map<string, SimulatedQuote>> {
  const symbols = [...COMPANIES.map((company) => company.symbol), ...Object.values(INDEX_SYMBOLS)];
  const quotes: Quote[] = [];
  while (symbols.length > 0) {
    const response = await fetch(`${apiUrl}/quotes?symbols=${symbols.splice(0, 100).join()}`);
    quotes.push(...((await response.json()) as Quote[]));
  }
  return new Map(quotes.map((quote) => [quote.symbol, quote]));
}

/** Returns a function that advances the sample market by `dayFraction` of a day's activity and lists the new quotes. */
function createMarketModel(
  quotesBySymbol: Map<string, SimulatedQuote>,
): (time: Date, dayFraction: number) => SimulatedQuote[] {
  const random = createRandom(23);

  function tradeShare(company: SampleCompany, time: Date, dayFraction: number, marketMove: number): SimulatedQuote[] {
    const quote = quotesBySymbol.get(company.symbol);
    const isTrading = FEATURED_COMPANIES.includes(company) || random.nextBetween(0, 1) < TRADING_PROBABILITY;
    if (!quote || !isTrading || company.symbol === HALTED_SYMBOL) return [];

    // The pull towards the prior close keeps a long-running simulation within a plausible range.
    const reversion = 0.02 * (getBasePrice(quote, time) - quote.last);
    const price = roundToTick(quote.last * (1 + marketMove + 0.0035 * random.nextNormal()) + reversion);
    const lotCount = Math.ceil((company.dailyValue * dayFraction) / TRADING_PROBABILITY / price / 100);
    return [applyTrade(quote, price, 100 * lotCount, time)];
  }

  function updateIndex(market: Market, time: Date): SimulatedQuote[] {
    const indexQuote = quotesBySymbol.get(INDEX_SYMBOLS[market]);
    if (!indexQuote) return [];
    const ratios = COMPANIES.filter((company) => company.market === market)
      .flatMap((company) => quotesBySymbol.get(company.symbol) ?? [])
      .map((quote) => quote.last / getBasePrice(quote, time));
    const averageRatio = ratios.reduce((sum, ratio) => sum + ratio, 0) / ratios.length;
    return [applyTrade(indexQuote, Number((getBasePrice(indexQuote, time) * averageRatio).toFixed(2)), 0, time)];
  }

  return (time, dayFraction) => {
    const marketMove = 0.0002 + 0.0009 * random.nextNormal();
    const shareQuotes = COMPANIES.flatMap((company) => tradeShare(company, time, dayFraction, marketMove));
    for (const quote of shareQuotes) quotesBySymbol.set(quote.symbol, quote);
    const indexQuotes = MARKETS.flatMap((market) => updateIndex(market, time));
    for (const quote of indexQuotes) quotesBySymbol.set(quote.symbol, quote);
    return [...shareQuotes, ...indexQuotes];
  };
}

/** Fills in today's last hours, then posts quotes through /office every few seconds. Resolves to a function that stops it. */
export async function startPriceSimulator({ apiUrl, office }: DevServer): Promise<() => void> {
  const quotesBySymbol = await fetchCurrentQuotes(apiUrl);
  const advanceMarket = createMarketModel(quotesBySymbol);

  const now = Date.now();
  const lastQuoteTime = Math.max(...[...quotesBySymbol.values()].map((quote) => Date.parse(quote.asOf)));
  const startTime = Math.max(
    now - BACKFILL_DURATION_MS,
    lastQuoteTime,
    createBangkokInstant(getBangkokDate(now)).getTime(),
  );
  const stepMs = (now - startTime) / BACKFILL_STEP_COUNT;
  const backfill = Array.from({ length: BACKFILL_STEP_COUNT }, (_, index) =>
    advanceMarket(new Date(startTime + (index + 1) * stepMs), stepMs / BACKFILL_DURATION_MS),
  );
  await office.putRecords('quotes', backfill.flat());

  const timer = setInterval(() => {
    const quotes = advanceMarket(new Date(), TICK_INTERVAL_MS / BACKFILL_DURATION_MS);
    office.putRecords('quotes', quotes).catch((error: Error) => console.warn(`Price simulator: ${error.message}`));
  }, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}
