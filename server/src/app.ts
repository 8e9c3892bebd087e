import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import type { ServerContext } from './context';
import type { Feature } from './features/feature';
import { createNotFoundError } from './http/apiError';
import { handleError } from './http/errorHandler';
import { registerHttpPlugins } from './http/plugins';
import { requireMember, requireOfficeKey } from './http/scopes';
import { compileSerializer } from './http/serializer';

const MAX_BODY_BYTES = 64 * 1024;

/** An id of 100 Thai characters takes 900 when it is percent-encoded. */
const MAX_PATH_PARAMETER_LENGTH = 1000;

/** Builds the HTTP application without listening. */
export async function buildApp(context: ServerContext, features: Feature[]): Promise<FastifyInstance> {
  const { config } = context;
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    // Only errors are logged, one line each, so a logger per request would be wasted work.
    childLoggerFactory: (logger) => logger,
    bodyLimit: MAX_BODY_BYTES,
    routerOptions: { maxParamLength: MAX_PATH_PARAMETER_LENGTH },
    trustProxy: config.TRUST_PROXY.length > 0 && config.TRUST_PROXY,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw createNotFoundError();
  });
  app.addHook('onClose', () => Promise.all(features.map((feature) => feature.close?.())));
  await registerHttpPlugins(app, config);

  await app.register(async (scope) => {
    for (const feature of features) feature.registerPublicRoutes?.(scope);
  });
  await app.register(async (member) => {
    requireMember(member, context);
    for (const feature of features) feature.registerMemberRoutes?.(member);
  });
  await app.register(
    async (office) => {
      requireOfficeKey(office, context);
      for (const feature of features) feature.registerOfficeRoutes?.(office);
    },
    { prefix: '/office' },
  );
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());

  return app;
}
