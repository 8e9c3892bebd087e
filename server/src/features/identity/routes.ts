import formbody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import { EmailSchema } from '@tonkla/domain/schemas/common';
import { AuthorizationRequestSchema, type AuthorizationRequest } from '@tonkla/domain/schemas/session';
import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { createAuthorizationCode } from './authorizationCodes';
import { deleteExpiredSignInData } from './cleanup';
import { registerFontRoutes, sendIdentityPage, type IdentityPage } from './pages';
import { createSignInCodes } from './signInCodes';
import type { ServerContext } from '../../context';
import { ApiError } from '../../http/apiError';
import { toApiError } from '../../http/errorHandler';
import { createHourlyLimit } from '../../http/hourlyLimit';
import { getRequestLanguage } from '../../http/request';
import { identityMessages } from '../../locales/identity';
import type { Feature, RouteScope } from '../feature';
import { findOrCreateUser } from '../members/queries';

const MAX_REQUESTS_PER_CALLER_PER_HOUR = 2000;

const EmailFormSchema = AuthorizationRequestSchema.extend({ email: z.string() });
const CodeFormSchema = AuthorizationRequestSchema.extend({ email: EmailSchema, code: z.string() });

function createInvalidLinkError(): ApiError {
  return new ApiError(400, 'invalid_sign_in_link', identityMessages.invalidLink);
}

function parseEmail(typedEmail: string): string {
  const { data: email } = EmailSchema.safeParse(typedEmail);
  if (!email) throw new ApiError(422, 'invalid_email', identityMessages.invalidEmail);
  return email;
}

/** Browsers apply `form-action` to the redirect that follows a submission. A custom scheme has no origin. */
function toFormActionSource(redirectUri: string): string {
  const { origin, protocol } = new URL(redirectUri);
  return origin === 'null' ? protocol : origin;
}

async function registerIdentityRoutes(app: RouteScope, context: ServerContext): Promise<void> {
  const { REDIRECT_URIS } = context.config;
  const signInCodes = createSignInCodes(context);
  const callerLimit = createHourlyLimit(context, 'sign-in-caller', MAX_REQUESTS_PER_CALLER_PER_HOUR);

  await app.register(formbody);
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        formAction: ["'self'", ...REDIRECT_URIS.map(toFormActionSource)],
        scriptSrc: ["'none'"],
        upgradeInsecureRequests: null,
      },
    },
    // With this header, the window that opened the page sees it as closed and cancels the sign-in.
    crossOriginOpenerPolicy: false,
  });
  app.setErrorHandler<FastifyError>((error, request, reply) =>
    sendIdentityPage(reply, {
      template: 'error',
      language: getRequestLanguage(request),
      error: error.validation ? createInvalidLinkError() : toApiError(error, request),
    }),
  );
  registerFontRoutes(app);

  /** Throws unless the redirect URI is registered, so no page can lead anywhere else. */
  function preparePage(request: FastifyRequest, authorization: AuthorizationRequest): Omit<IdentityPage, 'template'> {
    if (!REDIRECT_URIS.includes(authorization.redirect_uri)) throw createInvalidLinkError();
    return { authorization, language: authorization.lang ?? getRequestLanguage(request) };
  }

  app.get('/identity', { schema: { querystring: AuthorizationRequestSchema } }, (request, reply) =>
    sendIdentityPage(reply, { ...preparePage(request, request.query), template: 'emailForm' }),
  );

  app.post('/identity/email', { schema: { body: EmailFormSchema } }, async (request, reply) => {
    const { email: typedEmail, ...authorization } = request.body;
    const page = preparePage(request, authorization);
    try {
      await callerLimit.consume(request.ip);
      const email = parseEmail(typedEmail);
      await signInCodes.sendCode(email, page.language);
      return sendIdentityPage(reply, { ...page, template: 'codeForm', email });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return sendIdentityPage(reply, { ...page, template: 'emailForm', email: typedEmail, error });
    }
  });

  app.post('/identity/code', { schema: { body: CodeFormSchema } }, async (request, reply) => {
    const { email, code, ...authorization } = request.body;
    const page = preparePage(request, authorization);
    try {
      await callerLimit.consume(request.ip);
      await signInCodes.verifyCode(email, code);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return sendIdentityPage(reply, { ...page, template: 'codeForm', email, code, error });
    }

    const userId = await findOrCreateUser(context, email, page.language);
    const redirectUrl = new URL(authorization.redirect_uri);
    redirectUrl.searchParams.set('code', await createAuthorizationCode(context, userId, authorization.code_challenge));
    redirectUrl.searchParams.set('state', authorization.state);
    return reply.redirect(redirectUrl.href, 303);
  });
}

export function createIdentityFeature(context: ServerContext): Feature {
  return {
    registerPublicRoutes(app) {
      app.register((scope) => registerIdentityRoutes(scope, context));
    },
    tasks: { deleteExpiredSignInData: () => deleteExpiredSignInData(context) },
    crontab: ['23 * * * * deleteExpiredSignInData'],
  };
}
