import Big from 'big.js';

import { roundDecimal } from './decimal';

export const MISSING_FIGURE = '–';
const MINUS_SIGN = '−';

export type Figure = number | Big | null | undefined;
export type Direction = 'up' | 'down' | 'neutral';

function isPresent(value: Figure): value is number | Big {
  return typeof value === 'number' ? Number.isFinite(value) : value !== null && value !== undefined;
}

export function formatDecimal(value: Figure, decimalPlaces: number): string {
  if (!isPresent(value)) return MISSING_FIGURE;
  const rounded = roundDecimal(value, decimalPlaces);
  const [integerDigits = '', fractionDigits] = rounded.abs().toFixed(decimalPlaces).split('.');
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, ',');
  const sign = rounded.lt(0) ? MINUS_SIGN : '';
  return fractionDigits ? `${sign}${groupedDigits}.${fractionDigits}` : `${sign}${groupedDigits}`;
}

/** Formats a price or a baht amount. */
export function formatAmount(value: Figure): string {
  return formatDecimal(value, 2);
}

export function formatBaht(value: Figure): string {
  return formatAmount(value).replace(/\d/, '฿$&');
}

export function formatInteger(value: Figure): string {
  return formatDecimal(value, 0);
}

/** Keeps every decimal place of `value`: for dividends per share, fund units and exchange rates. */
export function formatExact(value: Figure, minimumDecimalPlaces = 0): string {
  if (!isPresent(value)) return MISSING_FIGURE;
  const [, fractionDigits = ''] = new Big(value).toFixed().split('.');
  return formatDecimal(value, Math.max(fractionDigits.length, minimumDecimalPlaces));
}

export function formatMillions(value: Figure): string {
  return isPresent(value) ? formatAmount(new Big(value).div(1_000_000)) : MISSING_FIGURE;
}

/** Returns the direction of `value` as displayed, so a figure that rounds to 0.00 is neutral. */
export function getDirection(value: Figure): Direction {
  if (!isPresent(value)) return 'neutral';
  const rounded = roundDecimal(value, 2);
  if (rounded.eq(0)) return 'neutral';
  return rounded.gt(0) ? 'up' : 'down';
}

export function formatSignedAmount(value: Figure): string {
  return getDirection(value) === 'up' ? `+${formatAmount(value)}` : formatAmount(value);
}

export function formatPercent(value: Figure): string {
  return isPresent(value) ? `${formatAmount(value)}%` : MISSING_FIGURE;
}

export function formatSignedPercent(value: Figure): string {
  return isPresent(value) ? `${formatSignedAmount(value)}%` : MISSING_FIGURE;
}
