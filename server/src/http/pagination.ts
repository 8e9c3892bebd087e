import { InstantSchema, type Page } from '@tonkla/domain/schemas/common';

import { createInvalidInputError } from './apiError';

/** The last item of a page in a list that is ordered by time and then id, both descending. */
interface KeysetCursor {
  time: string;
  id: string;
}

export function parseOffsetCursor(cursor = '0'): number {
  if (!/^\d{1,9}$/.test(cursor)) throw createInvalidInputError('cursor');
  return Number(cursor);
}

/** `items` starts at `offset` and holds more than `limit` entries if another page follows. */
export function createOffsetPage<Item>(items: Item[], offset: number, limit: number): Page<Item> {
  return { items: items.slice(0, limit), nextCursor: items.length > limit ? String(offset + limit) : null };
}

export function parseKeysetCursor(cursor: string): KeysetCursor {
  const [time = '', ...idParts] = Buffer.from(cursor, 'base64url').toString().split(' ');
  if (!InstantSchema.safeParse(time).success) throw createInvalidInputError('cursor');
  return { time, id: idParts.join(' ') };
}

/** `items` holds more than `limit` entries if another page follows. */
export function createKeysetPage<Item extends { id: string }>(
  items: Item[],
  limit: number,
  getTime: (item: Item) => string,
): Page<Item> {
  const lastItem = items.length > limit ? items[limit - 1] : undefined;
  const nextCursor = lastItem ? Buffer.from(`${getTime(lastItem)} ${lastItem.id}`).toString('base64url') : null;
  return { items: items.slice(0, limit), nextCursor };
}
