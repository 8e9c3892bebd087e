import { deriveFxRate } from '@tonkla/domain/fx';
import { CurrencyPairSchema, FxRateRecordSchema, FxRateSchema } from '@tonkla/domain/schemas/fx';
import { z } from 'zod';

import { listCurrencies, listLatestRates, withdrawFxRates, writeFxRates } from './queries';
import type { ServerContext } from '../../context';
import { ApiError } from '../../http/apiError';
import { serviceMessages } from '../../locales/services';
import type { Feature } from '../feature';
import { registerOfficeKind } from '../office/officeKind';

export function createFxFeature(context: ServerContext): Feature {
  return {
    registerPublicRoutes(app) {
      app.get(
        '/fx',
        { schema: { querystring: CurrencyPairSchema, response: { 200: FxRateSchema } } },
        async (request) => {
          const rate = deriveFxRate(await listLatestRates(context.db, request.query), request.query);
          if (!rate) throw new ApiError(404, 'rate_unavailable', serviceMessages.rateUnavailable);
          return rate;
        },
      );

      app.get('/fx/currencies', { schema: { response: { 200: z.array(z.string()) } } }, () =>
        listCurrencies(context.db),
      );
    },
    registerOfficeRoutes(office) {
      registerOfficeKind(office, context, {
        kind: 'fx',
        recordSchema: FxRateRecordSchema,
        write: (transaction, records) => writeFxRates(transaction, records, context.clock.now()),
        withdrawRecords: withdrawFxRates,
      });
    },
  };
}
