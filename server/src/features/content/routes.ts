import { createPageSchema, IdParamsSchema } from '@tonkla/domain/schemas/common';
import {
  ContentQuerySchema,
  ContentRecordSchema,
  ContentSchema,
  ContentSummarySchema,
  PlaylistDetailSchema,
  PlaylistRecordSchema,
  PlaylistSchema,
  TopicRecordSchema,
  TopicSchema,
} from '@tonkla/domain/schemas/content';
import { z } from 'zod';

import { listPlaylists } from './playlists';
import { announceContent, withdrawFollowTarget, writeContent, writePlaylists, writeTopics } from './publishing';
import { getContent, listContent, listTopics } from './queries';
import type { ServerContext } from '../../context';
import { deleteById } from '../../db/deleteById';
import { createNotFoundError } from '../../http/apiError';
import { getRequestLanguage } from '../../http/request';
import type { Feature, RouteScope } from '../feature';
import { registerOfficeKind } from '../office/officeKind';

function registerPublicRoutes(app: RouteScope, context: ServerContext): void {
  app.get(
    '/content',
    { schema: { querystring: ContentQuerySchema, response: { 200: createPageSchema(ContentSummarySchema) } } },
    (request) => listContent(context, request.query, getRequestLanguage(request)),
  );
  app.get('/content/:id', { schema: { params: IdParamsSchema, response: { 200: ContentSchema } } }, (request) =>
    getContent(context, request.params.id, getRequestLanguage(request)),
  );
  app.get('/topics', { schema: { response: { 200: z.array(TopicSchema) } } }, (request) =>
    listTopics(context.db, getRequestLanguage(request)),
  );
  app.get('/playlists', { schema: { response: { 200: z.array(PlaylistSchema) } } }, (request) =>
    listPlaylists(context, getRequestLanguage(request)),
  );
  app.get(
    '/playlists/:id',
    { schema: { params: IdParamsSchema, response: { 200: PlaylistDetailSchema } } },
    async (request) => {
      const [playlist] = await listPlaylists(context, getRequestLanguage(request), request.params.id);
      if (!playlist) throw createNotFoundError();
      return playlist;
    },
  );
}

function registerOfficeRoutes(office: RouteScope, context: ServerContext): void {
  registerOfficeKind(office, context, {
    kind: 'content',
    recordSchema: ContentRecordSchema,
    write: (transaction, records) => writeContent(context, transaction, records),
    withdrawById: (transaction, targetId) => withdrawFollowTarget(transaction, { targetType: 'content', targetId }),
  });
  registerOfficeKind(office, context, {
    kind: 'topics',
    recordSchema: TopicRecordSchema,
    write: writeTopics,
    withdrawById: (transaction, targetId) => withdrawFollowTarget(transaction, { targetType: 'topic', targetId }),
  });
  registerOfficeKind(office, context, {
    kind: 'playlists',
    recordSchema: PlaylistRecordSchema,
    write: writePlaylists,
    withdrawById: (transaction, id) => deleteById(transaction, 'playlists', id),
  });
}

export function createContentFeature(context: ServerContext): Feature {
  return {
    registerPublicRoutes: (app) => registerPublicRoutes(app, context),
    registerOfficeRoutes: (office) => registerOfficeRoutes(office, context),
    tasks: { announceContent: () => announceContent(context) },
    crontab: ['* * * * * announceContent'],
  };
}
