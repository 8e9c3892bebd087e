import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { TaskList } from 'graphile-worker';

/** A Fastify scope whose routes take their validation and types from zod schemas. */
export type RouteScope = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** What a feature contributes to the server. The enclosing scope, not the route, enforces authentication. */
export interface Feature {
  registerPublicRoutes?(app: RouteScope): void;
  registerMemberRoutes?(member: RouteScope): void;
  /** Paths are relative to `/office`. */
  registerOfficeRoutes?(office: RouteScope): void;
  tasks?: TaskList;
  /** graphile-worker crontab lines, in UTC. */
  crontab?: string[];
  close?(): Promise<void>;
}
