import { toBangkokIsoString } from '@tonkla/domain/bangkokTime';
import { roundDecimal } from '@tonkla/domain/decimal';
import { calculateChangePercent } from '@tonkla/domain/quotes';
import type { Quote } from '@tonkla/domain/schemas/market';
import { adjustPriceForSplits } from '@tonkla/domain/splits';
import Big from 'big.js';

import { findMissingPreviousDay } from './missingDays';
import type { PriceRow } from './queries';
import type { ReferenceData } from './referenceData';
import { toNullableNumber } from '../../db/numeric';

export interface CalculatedQuote {
  quote: Quote;
  /** The unrounded percentage, by which gainers and losers are ranked. */
  exactChangePct: number | null;
}

function calculateChange(row: PriceRow, reference: ReferenceData): Big | null {
  if (row.isLive) return row.change === null ? null : new Big(row.change);
  if (!row.priorClose || !row.priorDate) return null;

  const missingDay = findMissingPreviousDay(reference.calendar, reference.symbolCountsByDate, row.date);
  if (missingDay && row.priorDate < missingDay) return null;

  const splits = reference.splitsBySymbol.get(row.symbol) ?? [];
  return new Big(row.close).minus(adjustPriceForSplits(row.priorClose, splits, row.priorDate, row.date));
}

export function buildQuote(row: PriceRow, reference: ReferenceData): CalculatedQuote {
  const change = calculateChange(row, reference);
  const changePct = calculateChangePercent(row.close, change);
  return {
    exactChangePct: changePct && changePct.toNumber(),
    quote: {
      symbol: row.symbol,
      last: Number(row.close),
      change: change && roundDecimal(change, 6).toNumber(),
      changePct: changePct && roundDecimal(changePct, 2).toNumber(),
      volume: Number(row.volume),
      value: Number(row.value ?? new Big(row.close).times(row.volume)),
      valueEstimated: row.value === null,
      high: toNullableNumber(row.high),
      low: toNullableNumber(row.low),
      signs: reference.securities.findSecurity(row.symbol)?.signs ?? [],
      asOf: toBangkokIsoString(row.asOf),
    },
  };
}
