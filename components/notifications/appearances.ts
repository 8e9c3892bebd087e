import type { NotificationKind } from '@tonkla/domain/schemas/notifications';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';

export const NOTIFICATION_APPEARANCES: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  alerts: { icon: 'warning', tone: 'warning' },
  watchlistNews: { icon: 'news', tone: 'info' },
  events: { icon: 'ticket', tone: 'accent' },
  content: { icon: 'watch', tone: 'accent' },
  xdReminder: { icon: 'calendar', tone: 'up' },
  eventCancellation: { icon: 'ticket', tone: 'down' },
  priceAlert: { icon: 'target', tone: 'accent' },
  reply: { icon: 'message', tone: 'info' },
};
