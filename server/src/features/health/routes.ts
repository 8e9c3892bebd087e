import type { ServerContext } from '../../context';
import { ApiError } from '../../http/apiError';
import { commonMessages } from '../../locales/common';
import type { Feature } from '../feature';

export function createHealthFeature({ pool }: ServerContext): Feature {
  return {
    registerPublicRoutes(app) {
      app.get('/health', { config: { rateLimit: false } }, (_request, reply) => reply.code(204).send());

      app.get('/ready', async (_request, reply) => {
        await pool.query('SELECT 1').catch(() => {
          throw new ApiError(503, 'database_unavailable', commonMessages.serverError);
        });
        return reply.code(204).send();
      });
    },
  };
}
