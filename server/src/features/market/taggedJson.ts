import { hash } from 'node:crypto';

import type { FastifyReply } from 'fastify';

import { sendJsonText } from '../../http/serializer';

/** A serialized response body with its ETag. */
export interface TaggedJson {
  json: string;
  etag: string;
}

export function createTaggedJson(value: object): TaggedJson {
  const json = JSON.stringify(value);
  return { json, etag: `"${hash('sha1', json, 'base64url')}"` };
}

/** Sends 304 if the client already has this body. The substring test also accepts a tag that a proxy weakened. */
export function sendTaggedJson(reply: FastifyReply, { json, etag }: TaggedJson): void {
  reply.header('etag', etag);
  if (reply.request.headers['if-none-match']?.includes(etag)) reply.code(304).send();
  else sendJsonText(reply, json);
}
