import Big from 'big.js';

import { sumDecimals, type DecimalInput } from './decimal';

export interface Purchase {
  quantity: DecimalInput;
  price: DecimalInput;
}

interface AverageCost {
  totalQuantity: Big;
  totalCost: Big;
  averageCost: Big;
}

/** Returns the annual yield as a percentage. `price` must be above zero. */
export function calculateDividendYield(
  amountPerShare: DecimalInput,
  paymentsPerYear: DecimalInput,
  price: DecimalInput,
): Big {
  return new Big(amountPerShare).times(paymentsPerYear).times(100).div(price);
}

/** The quantities of `purchases` must add up to more than zero. */
export function calculateAverageCost(purchases: readonly Purchase[]): AverageCost {
  const totalQuantity = sumDecimals(purchases.map((purchase) => purchase.quantity));
  const totalCost = sumDecimals(purchases.map(({ quantity, price }) => new Big(quantity).times(price)));
  return { totalQuantity, totalCost, averageCost: totalCost.div(totalQuantity) };
}

export function convertCurrency(amount: DecimalInput, rate: DecimalInput): Big {
  return new Big(amount).times(rate);
}
