import { describe, expect, test } from 'vitest';

import {
  formatAmount,
  formatExact,
  formatInteger,
  formatMillions,
  formatSignedAmount,
  formatSignedPercent,
  getDirection,
} from './numberFormat';
import { calculateChangePercent } from './quotes';

describe('percentage change', () => {
  test.each([
    [50.25, 0.5, '+1.01%'],
    [1.83, 0.23, '+14.38%'],
    [7.75, -0.25, '−3.13%'],
    [1399.99, -0.01, '0.00%'],
    [5, 5, '–'],
    [5, null, '–'],
  ])('last %s with change %s shows %s', (last, change, expected) => {
    expect(formatSignedPercent(calculateChangePercent(last, change))).toBe(expected);
  });
});

test.each([
  [1.005, '1.01'],
  [-1.005, '−1.01'],
  [1234567.891, '1,234,567.89'],
  [-0.004, '0.00'],
])('formatAmount rounds %s half away from zero to %s', (value, expected) => {
  expect(formatAmount(value)).toBe(expected);
});

test.each([null, undefined, NaN, Infinity])('the missing figure %s is a dash', (value) => {
  expect(formatSignedAmount(value)).toBe('–');
});

test('a volume above 2^32 keeps every digit', () => {
  expect(formatInteger(10_493_641_484)).toBe('10,493,641,484');
});

test.each([
  [0.1425, '0.1425'],
  [4, '4.00'],
  [12345.678901, '12,345.678901'],
])('formatExact keeps the decimal places of %s', (value, expected) => {
  expect(formatExact(value, 2)).toBe(expected);
});

test('formatMillions scales a traded value', () => {
  expect(formatMillions(5_047_090_313)).toBe('5,047.09');
});

test('a change that rounds to 0.00 is neutral', () => {
  expect(getDirection(-0.004)).toBe('neutral');
});
