import { createPageSchema } from '@tonkla/domain/schemas/common';
import {
  InboxItemSchema,
  InboxQuerySchema,
  MarkReadSchema,
  NotificationPrefsSchema,
  PushTokenSchema,
  UnreadCountSchema,
} from '@tonkla/domain/schemas/notifications';

import type { ServerContext } from '../../context';
import { getRequestLanguage } from '../../http/request';
import type { Feature, RouteScope } from '../feature';
import { deliverPushes } from './deliverPushes';
import { countUnread, deleteOldNotifications, listInbox, markRead } from './inbox';
import { deletePushToken, listNotificationPrefs, saveNotificationPrefs, savePushToken } from './settings';

function registerInboxRoutes(member: RouteScope, { db }: ServerContext): void {
  member.get(
    '/me/notifications',
    { schema: { querystring: InboxQuerySchema, response: { 200: createPageSchema(InboxItemSchema) } } },
    (request) => listInbox(db, request.userId, getRequestLanguage(request), request.query),
  );

  member.get('/me/notifications/unread', { schema: { response: { 200: UnreadCountSchema } } }, async (request) => ({
    unreadCount: await countUnread(db, request.userId),
  }));

  member.post('/me/notifications/read', { schema: { body: MarkReadSchema } }, async (request, reply) => {
    await markRead(db, request.userId, request.body);
    return reply.code(204).send();
  });
}

function registerSettingsRoutes(member: RouteScope, { db }: ServerContext): void {
  const response = { 200: NotificationPrefsSchema };
  member.get('/me/notification-prefs', { schema: { response } }, (request) =>
    listNotificationPrefs(db, request.userId),
  );

  member.put('/me/notification-prefs', { schema: { body: NotificationPrefsSchema, response } }, async (request) => {
    await saveNotificationPrefs(db, request.userId, request.body);
    return listNotificationPrefs(db, request.userId);
  });

  member.put('/me/push-token', { schema: { body: PushTokenSchema } }, async (request, reply) => {
    await savePushToken(db, request.sessionId, request.body.token);
    return reply.code(204).send();
  });

  member.delete('/me/push-token', async (request, reply) => {
    await deletePushToken(db, request.sessionId);
    return reply.code(204).send();
  });
}

export function createNotificationsFeature(context: ServerContext): Feature {
  return {
    registerMemberRoutes(member) {
      registerInboxRoutes(member, context);
      registerSettingsRoutes(member, context);
    },
    tasks: {
      deliverPushes: () => deliverPushes(context),
      deleteOldNotifications: () => deleteOldNotifications(context),
    },
    // A job that a crashed worker holds stays locked for hours, so the outbox is also swept every minute.
    crontab: ['* * * * * deliverPushes', '10 19 * * * deleteOldNotifications ?fill=1d'],
  };
}
