import { getIsoWeekday } from '@tonkla/domain/bangkokTime';
import { INDEX_SYMBOLS, MARKETS, type Market } from '@tonkla/domain/schemas/market';
import type { PriceBarRecord } from '@tonkla/domain/schemas/marketRecords';

import { COMPANIES, roundToTick } from './companies';
import { getDateFromToday } from './dates';
import { createRandom } from './random';

const INDEX_LEVELS: Record<Market, number> = { main: 1428.56, alt: 312.4 };

/** Walks each price backwards for a year from yesterday's close. */
export function createPriceHistory(): PriceBarRecord[] {
  const random = createRandom(11);
  // The sample exchange also trades at weekends, so the last two days are needed for today's change.
  const dates = Array.from({ length: 366 }, (_, index) => getDateFromToday(-1 - index)).filter(
    (date, index) => index < 2 || getIsoWeekday(date) <= 5,
  );

  const shareBars = COMPANIES.flatMap(({ symbol, price, dailyValue }) => {
    let exactPrice = price;
    return dates.map((date) => {
      const close = roundToTick(exactPrice);
      exactPrice *= 1 + 0.014 * random.nextNormal();
      const volume = 100 * Math.ceil((dailyValue * random.nextBetween(0.5, 1.5)) / close / 100);
      return { symbol, date, close, volume, high: roundToTick(close * 1.01), low: roundToTick(close * 0.99) };
    });
  });

  const indexBars = MARKETS.flatMap((market) => {
    let level = INDEX_LEVELS[market];
    return dates.map((date) => {
      const close = Number(level.toFixed(2));
      level *= 1 + 0.006 * random.nextNormal();
      return { symbol: INDEX_SYMBOLS[market], date, close, volume: 0 };
    });
  });
  return [...shareBars, ...indexBars];
}
