import { hash } from 'node:crypto';

import type { FastifyReply } from 'fastify';

/** A serialized response body with its ETag. */
export interface TaggedJson {
  json: Buffer;
  etag: string;
}

export function createTaggedJson(value: object): TaggedJson {
  const json = Buffer.from(JSON.stringify(value));
  return { json, etag: `"${hash('sha1', json, 'base64url')}"` };
}

const CLOSING_BRACKET = Buffer.from(']');

/** Encodes `value` with a leading comma, for `joinJsonElements`. */
export function encodeJsonElement(value: object): Buffer {
  return Buffer.from(`,${JSON.stringify(value)}`);
}

/** Builds a JSON array by copying bytes. The opening bracket replaces the first comma. */
export function joinJsonElements(elements: Buffer[]): Buffer {
  if (elements.length === 0) return Buffer.from('[]');
  return Buffer.concat([...elements, CLOSING_BRACKET]).fill('[', 0, 1);
}

/** Sends 304 if the client already has this body. The substring test also accepts a tag that a proxy weakened. */
export function sendTaggedJson(reply: FastifyReply, { json, etag }: TaggedJson): void {
  reply.header('etag', etag);
  if (reply.request.headers['if-none-match']?.includes(etag)) reply.code(304).send();
  else reply.type('application/json; charset=utf-8').send(json);
}
