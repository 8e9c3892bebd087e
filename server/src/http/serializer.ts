import buildSerializer, { type Schema } from 'fast-json-stringify';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

/** Compiles a response schema to a serializer, which omits undeclared fields and is faster than parsing with zod. */
export function compileSerializer({ schema }: { schema: z.ZodType }): (body: unknown) => string {
  // OpenAPI 3.0 writes `nullable` where JSON Schema writes `anyOf`, whose branches would each be validated.
  return buildSerializer(z.toJSONSchema(schema, { target: 'openapi-3.0' }) as Schema);
}

/** Sends a body that is already serialized. */
export function sendJsonText(reply: FastifyReply, json: string): void {
  reply.type('application/json; charset=utf-8').send(json);
}
