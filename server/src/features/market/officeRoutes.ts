import { TradingSessionSchema } from '@tonkla/domain/schemas/market';
import {
  HolidayRecordSchema,
  PriceBarRecordSchema,
  QuoteRecordSchema,
  SecurityRecordSchema,
} from '@tonkla/domain/schemas/marketRecords';

import type { ServerContext } from '../../context';
import type { RouteScope } from '../feature';
import type { MarketCache } from './marketCache';
import { withdrawHolidayByDate, withdrawHolidays, writeHolidays, writeTradingSessions } from './writeCalendar';
import { withdrawPriceBars, writePriceBars, writeQuotes } from './writePrices';
import { writeSecurities } from './writeSecurities';
import { registerOfficeKind } from '../office/officeKind';

export function registerMarketOfficeRoutes(office: RouteScope, context: ServerContext, cache: MarketCache): void {
  // The process that accepted a write serves it as soon as it responds.
  const afterCommit = cache.refresh;

  registerOfficeKind(office, context, {
    kind: 'securities',
    recordSchema: SecurityRecordSchema,
    write: writeSecurities,
    afterCommit,
  });
  registerOfficeKind(office, context, {
    kind: 'prices',
    recordSchema: PriceBarRecordSchema,
    write: (transaction, records) => writePriceBars(context, transaction, records),
    withdrawRecords: withdrawPriceBars,
    afterCommit,
  });
  registerOfficeKind(office, context, {
    kind: 'quotes',
    recordSchema: QuoteRecordSchema,
    write: (transaction, records) => writeQuotes(context, transaction, records),
    afterCommit,
  });
  registerOfficeKind(office, context, {
    kind: 'holidays',
    recordSchema: HolidayRecordSchema,
    write: writeHolidays,
    withdrawById: withdrawHolidayByDate,
    withdrawRecords: withdrawHolidays,
    afterCommit,
  });
  registerOfficeKind(office, context, {
    kind: 'trading-hours',
    recordSchema: TradingSessionSchema,
    write: writeTradingSessions,
    afterCommit,
  });
}
