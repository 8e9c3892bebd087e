import { z } from 'zod';

import { createTextSchema, InstantSchema, PageQuerySchema } from './common';

export const NOTIFICATION_CATEGORIES = ['alerts', 'watchlistNews', 'events', 'content', 'xdReminder'] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

const NotificationIdSchema = z.string().regex(/^\d{1,18}$/, 'Expected a notification id');

export const InboxItemSchema = z.object({
  id: NotificationIdSchema,
  /** The kinds beyond the categories cannot be turned off. */
  kind: z.enum([...NOTIFICATION_CATEGORIES, 'eventCancellation', 'priceAlert', 'reply']),
  title: z.string(),
  body: z.string(),
  path: z.string(),
  createdAt: InstantSchema,
  isRead: z.boolean(),
});
export type InboxItem = z.infer<typeof InboxItemSchema>;
export type NotificationKind = InboxItem['kind'];

export const InboxQuerySchema = PageQuerySchema.extend({ cursor: NotificationIdSchema.optional() });

export const UnreadCountSchema = z.object({ unreadCount: z.int() });

/** Marks one notification, or all up to the newest that the member has seen. */
export const MarkReadSchema = z.union([
  z.object({ id: NotificationIdSchema }),
  z.object({ throughId: NotificationIdSchema }),
]);
export type MarkRead = z.infer<typeof MarkReadSchema>;

export const NotificationPrefsSchema = z
  .array(z.object({ category: z.enum(NOTIFICATION_CATEGORIES), enabled: z.boolean() }))
  .refine((prefs) => new Set(prefs.map((pref) => pref.category)).size === prefs.length, 'Duplicate category');
export type NotificationPrefs = z.infer<typeof NotificationPrefsSchema>;

export const PushTokenSchema = z.object({ token: createTextSchema(500) });
