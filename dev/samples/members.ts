import { roundDecimal } from '@tonkla/domain/decimal';
import type { HolderRegistrationRecord, PaymentRecord } from '@tonkla/domain/schemas/holder';
import type { HoldingRecord } from '@tonkla/domain/schemas/wealth';

import { FEATURED_COMPANIES } from './companies';
import { createFeaturedDividends } from './corporateActions';
import { getDateFromToday, getInstantFromToday } from './dates';

export const INVESTOR = {
  memberId: 'M100001',
  email: 'malee@tonkla.example',
  name: 'Malee Suksawat',
  displayName: 'Malee',
  phone: '081 000 0001',
};
export const NEW_MEMBER = { memberId: 'M100002', email: 'new@tonkla.example', name: 'Niran Chaiyo' };

const UNITS_BY_SYMBOL: Record<string, number> = { RUAME: 6000, NAVAB: 1200, ARUNF: 4500, THART: 500, PLOYH: 3000 };
const { memberId } = INVESTOR;

export function createHoldings(): HoldingRecord[] {
  const commonFields = { memberId, asOf: getInstantFromToday(-1, '17:30') };
  const shares = FEATURED_COMPANIES.flatMap(({ symbol, price }): HoldingRecord[] => {
    const units = UNITS_BY_SYMBOL[symbol];
    return units
      ? [
          {
            ...commonFields,
            symbol,
            assetClass: 'equity',
            units,
            marketValue: Math.round(units * price),
            source: 'Depository',
          },
        ]
      : [];
  });
  return [
    ...shares,
    {
      ...commonFields,
      symbol: 'SB32A',
      name: { th: 'พันธบัตรออมทรัพย์ อายุ 7 ปี', en: '7-year savings bond' },
      assetClass: 'bond',
      units: 250,
      marketValue: 254_312.5,
      source: 'Bond registrar',
    },
    {
      ...commonFields,
      symbol: 'RUAME29A',
      name: { th: 'หุ้นกู้ร่วมใจ พลังงาน', en: 'Ruamjai Energy debenture' },
      assetClass: 'debenture',
      units: 150,
      marketValue: 151_845,
      source: 'Depository',
    },
    {
      ...commonFields,
      symbol: 'NAVA-RMF',
      name: { th: 'กองทุนนวรัตน์เพื่อการเลี้ยงชีพ', en: 'Navarat Retirement Fund' },
      assetClass: 'taxFund',
      units: 12_480.3712,
      marketValue: 186_394.34,
      source: 'Fund registrar',
    },
  ];
}

export function createHolderRegistrations(): HolderRegistrationRecord[] {
  return Object.entries(UNITS_BY_SYMBOL).map(([symbol, units], index) => ({
    memberId,
    symbol,
    units,
    holderNumber: String(4_000_218_730 + index * 1117),
    registeredOn: getDateFromToday(-900 - 140 * index),
  }));
}

export function createPayments(): PaymentRecord[] {
  const dividendPayments = createFeaturedDividends().flatMap(
    ({ symbol, paymentDate, amountPerShare }): PaymentRecord[] => {
      const units = UNITS_BY_SYMBOL[symbol];
      if (!units || paymentDate > getDateFromToday(0)) return [];
      const gross = roundDecimal(units * amountPerShare, 2);
      const corporateTaxRate = symbol === 'PLOYH' ? null : 20;
      return [
        {
          memberId,
          symbol,
          type: 'dividend',
          payDate: paymentDate,
          gross: gross.toNumber(),
          taxWithheld: gross.div(10).toNumber(),
          corporateTaxRate,
        },
      ];
    },
  );
  const interestPayments = [-2, -185].map((dayOffset): PaymentRecord => ({
    memberId,
    symbol: 'SB32A',
    type: 'interest',
    payDate: getDateFromToday(dayOffset),
    gross: 3750,
    taxWithheld: 562.5,
  }));
  return [...dividendPayments, ...interestPayments];
}
