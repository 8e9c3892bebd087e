import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import manifest from '../../package.json' with { type: 'json' };
import type { Config } from '../config';
import { createRateLimitError } from './apiError';

/** Per client address and process. A seminar hall or a mobile carrier puts thousands of people behind one address. */
const MAX_REQUESTS_PER_MINUTE = 30_000;

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/** Many HTTP clients send a JSON content type on a DELETE or POST without a body, which Fastify rejects. */
function allowEmptyJsonBody(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

/** Even a public URL can reveal a watchlist, so no response is cacheable unless its route says so. */
function disableCachingByDefault(app: FastifyInstance): void {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
}

/** A server for phones alone has no web origin, and is spared the hook. */
async function allowWebOrigins(app: FastifyInstance, redirectUris: string[]): Promise<void> {
  const origins = redirectUris.filter((uri) => /^https?:/.test(uri)).map((uri) => new URL(uri).origin);
  if (origins.length === 0) return;
  await app.register(cors, {
    origin: origins,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
}

export async function registerHttpPlugins(app: FastifyInstance, config: Config): Promise<void> {
  allowEmptyJsonBody(app);
  disableCachingByDefault(app);
  await allowWebOrigins(app, config.REDIRECT_URIS);
  await app.register(rateLimit, {
    max: MAX_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { ttl }) => createRateLimitError(ttl),
  });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Tonkla API', version: manifest.version },
      servers: [{ url: config.PUBLIC_URL }],
      components: {
        securitySchemes: {
          accessToken: { type: 'http', scheme: 'bearer' },
          officeKey: { type: 'http', scheme: 'bearer' },
        },
      },
    },
    transform: jsonSchemaTransform,
  });
}
