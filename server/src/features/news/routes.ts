import { createPageSchema, IdParamsSchema } from '@tonkla/domain/schemas/common';
import { NewsItemSchema, NewsQuerySchema, NewsRecordSchema } from '@tonkla/domain/schemas/news';

import type { ServerContext } from '../../context';
import { getRequestLanguage } from '../../http/request';
import type { Feature } from '../feature';
import { announceNews, writeNews } from './publishing';
import { getNewsItem, listNews } from './queries';
import { withdrawPublication } from '../notifications/publications';
import { registerOfficeKind } from '../office/officeKind';

export function createNewsFeature(context: ServerContext): Feature {
  return {
    registerPublicRoutes(app) {
      app.get(
        '/news',
        { schema: { querystring: NewsQuerySchema, response: { 200: createPageSchema(NewsItemSchema) } } },
        (request) => listNews(context, request.query, getRequestLanguage(request)),
      );
      app.get('/news/:id', { schema: { params: IdParamsSchema, response: { 200: NewsItemSchema } } }, (request) =>
        getNewsItem(context, request.params.id, getRequestLanguage(request)),
      );
    },
    registerOfficeRoutes(office) {
      registerOfficeKind(office, context, {
        kind: 'news',
        recordSchema: NewsRecordSchema,
        write: (transaction, records) => writeNews(context, transaction, records),
        withdrawById: (transaction, id) => withdrawPublication(transaction, 'news', id),
      });
    },
    tasks: { announceNews: () => announceNews(context) },
    crontab: ['* * * * * announceNews'],
  };
}
