import { createPageSchema } from '@tonkla/domain/schemas/common';
import {
  HistoryQuerySchema,
  MarketQuerySchema,
  MarketStatSchema,
  MarketStatusSchema,
  PricePointSchema,
  QuoteSchema,
  QuotesQuerySchema,
  SectorSchema,
  SecuritiesQuerySchema,
  SecuritySchema,
  SymbolParamsSchema,
  TopRankSchema,
  TopRanksQuerySchema,
  TradingScheduleSchema,
} from '@tonkla/domain/schemas/market';
import { isIndexSymbol } from '@tonkla/domain/securities';
import { getMarketStatus } from '@tonkla/domain/tradingCalendar';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import { localizeColumn } from '../../db/json';
import { createNotFoundError } from '../../http/apiError';
import { createOffsetPage, parseOffsetCursor } from '../../http/pagination';
import { getRequestLanguage } from '../../http/request';
import type { Feature, RouteScope } from '../feature';
import { deleteStaleIntradayPrices, listPricePoints } from './history';
import type { MarketCache } from './marketCache';
import { registerMarketOfficeRoutes } from './officeRoutes';
import { sendTaggedJson } from './taggedJson';

function registerPolledRoutes(app: RouteScope, cache: MarketCache): void {
  // Answering these routes from memory costs less than counting their requests would.
  const config = { rateLimit: false } as const;

  app.get(
    '/quotes',
    { config, schema: { querystring: QuotesQuerySchema, response: { 200: z.array(QuoteSchema) } } },
    ({ query }, reply) => sendTaggedJson(reply, cache.getState().getQuotesJson(new Set(query.symbols))),
  );
  app.get(
    '/market/stat',
    { config, schema: { querystring: MarketQuerySchema, response: { 200: MarketStatSchema } } },
    ({ query }, reply) => sendTaggedJson(reply, cache.getState().getStatJson(query.market)),
  );
  app.get(
    '/market/top',
    { config, schema: { querystring: TopRanksQuerySchema, response: { 200: z.array(TopRankSchema) } } },
    ({ query }, reply) => sendTaggedJson(reply, cache.getState().getRanksJson(query.market, query.category)),
  );
}

function registerScheduleRoutes(app: RouteScope, { clock }: ServerContext, cache: MarketCache): void {
  app.get('/market/status', { schema: { response: { 200: MarketStatusSchema } } }, () =>
    getMarketStatus(cache.getState().reference.calendar, clock.now()),
  );

  app.get('/market/schedule', { schema: { response: { 200: TradingScheduleSchema } } }, (request) => {
    const { sessions, holidays } = cache.getState().reference.calendar;
    const language = getRequestLanguage(request);
    return {
      sessions: [...sessions],
      holidays: holidays.map(({ date, description }) => ({ date, description: localizeColumn(description, language) })),
    };
  });
}

function registerSecurityRoutes(app: RouteScope, { db }: ServerContext, cache: MarketCache): void {
  app.get(
    '/securities',
    { schema: { querystring: SecuritiesQuerySchema, response: { 200: createPageSchema(SecuritySchema) } } },
    (request) => {
      const { q = '', sector, limit, cursor } = request.query;
      const matches = cache.getState().reference.securities.searchSecurities(q, sector, getRequestLanguage(request));
      const offset = parseOffsetCursor(cursor);
      return createOffsetPage(matches.slice(offset), offset, limit);
    },
  );

  app.get(
    '/securities/:symbol',
    { schema: { params: SymbolParamsSchema, response: { 200: SecuritySchema } } },
    (request) => {
      const { securities } = cache.getState().reference;
      const security = securities.findSecurity(request.params.symbol, getRequestLanguage(request));
      if (!security) throw createNotFoundError();
      return security;
    },
  );

  app.get('/sectors', { schema: { response: { 200: z.array(SectorSchema) } } }, (request) =>
    cache.getState().reference.securities.listSectors(getRequestLanguage(request)),
  );

  app.get(
    '/history',
    { schema: { querystring: HistoryQuerySchema, response: { 200: z.array(PricePointSchema) } } },
    ({ query: { symbol, range } }) => {
      const market = cache.getState();
      if (!isIndexSymbol(symbol) && !market.reference.securities.findSecurity(symbol)) throw createNotFoundError();
      return listPricePoints(db, market, symbol, range);
    },
  );
}

export function createMarketFeature(context: ServerContext, cache: MarketCache): Feature {
  return {
    registerPublicRoutes(app) {
      registerPolledRoutes(app, cache);
      registerScheduleRoutes(app, context, cache);
      registerSecurityRoutes(app, context, cache);
    },
    registerOfficeRoutes: (office) => registerMarketOfficeRoutes(office, context, cache),
    tasks: { deleteStaleIntradayPrices: () => deleteStaleIntradayPrices(context.db) },
    crontab: ['0 19 * * * deleteStaleIntradayPrices ?fill=1d'],
    close: cache.close,
  };
}
