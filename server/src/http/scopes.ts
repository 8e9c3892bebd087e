import { timingSafeEqual } from 'node:crypto';

import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../context';
import { findActiveSession } from '../features/sessions/queries';
import { commonMessages } from '../locales/common';
import { hashToken } from '../secrets';
import { ApiError, createUnauthorizedError } from './apiError';
import { getBearerToken } from './request';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set in the member scope only. */
    userId: string;
    /** Set in the member scope only. */
    sessionId: string;
  }
}

function documentSecurityScheme(scope: FastifyInstance, schemeName: string): void {
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ [schemeName]: [] }] };
  });
}

/** Makes every route of `scope` require a member's access token. */
export function requireMember(scope: FastifyInstance, context: ServerContext): void {
  documentSecurityScheme(scope, 'accessToken');
  scope.decorateRequest('userId', '');
  scope.decorateRequest('sessionId', '');
  scope.addHook('onRequest', async (request) => {
    const accessToken = getBearerToken(request);
    const session = accessToken && (await findActiveSession(context, accessToken));
    if (!session) throw createUnauthorizedError();
    request.userId = session.userId;
    request.sessionId = session.id;
  });
}

/** Makes every route of `scope` require OFFICE_KEY. The check runs before the body is read. */
export function requireOfficeKey(scope: FastifyInstance, { config }: ServerContext): void {
  documentSecurityScheme(scope, 'officeKey');
  const expectedDigest = Buffer.from(hashToken(config.OFFICE_KEY));
  scope.addHook('onRequest', async (request) => {
    const actualDigest = Buffer.from(hashToken(getBearerToken(request) ?? ''));
    if (!timingSafeEqual(actualDigest, expectedDigest)) {
      throw new ApiError(401, 'unauthorized', commonMessages.officeKeyRequired);
    }
  });
}
