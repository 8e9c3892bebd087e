import { RefreshRequestSchema, SessionRequestSchema, SessionSchema } from '@tonkla/domain/schemas/session';

import { createSession, deleteExpiredSessions, deleteSessionByToken, refreshSession } from './queries';
import type { ServerContext } from '../../context';
import { createUnauthorizedError } from '../../http/apiError';
import { getBearerToken } from '../../http/request';
import type { Feature, RouteScope } from '../feature';
import { consumeAuthorizationCode } from '../identity/authorizationCodes';

function registerSessionRoutes(app: RouteScope, context: ServerContext): void {
  const response = { 200: SessionSchema };

  app.post('/session', { schema: { body: SessionRequestSchema, response } }, async ({ body }) => {
    const userId = await consumeAuthorizationCode(context, body.code, body.codeVerifier);
    if (!userId) throw createUnauthorizedError();
    return createSession(context, userId, body.deviceName);
  });

  app.post('/session/refresh', { schema: { body: RefreshRequestSchema, response } }, async ({ body }) => {
    const session = await refreshSession(context, body.refreshToken);
    if (!session) throw createUnauthorizedError();
    return session;
  });

  // A phone that signed out offline no longer has an access token, so it sends the refresh token.
  app.delete('/session', { schema: { body: RefreshRequestSchema.partial().nullish() } }, async (request, reply) => {
    const token = request.body?.refreshToken ?? getBearerToken(request);
    if (!token) throw createUnauthorizedError();
    await deleteSessionByToken(context.db, token);
    return reply.code(204).send();
  });
}

export function createSessionsFeature(context: ServerContext): Feature {
  return {
    registerPublicRoutes: (app) => registerSessionRoutes(app, context),
    tasks: { deleteExpiredSessions: () => deleteExpiredSessions(context) },
    crontab: ['17 * * * * deleteExpiredSessions'],
  };
}
