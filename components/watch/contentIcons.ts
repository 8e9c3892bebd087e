import type { ContentType } from '@tonkla/domain/schemas/content';

import type { IconName } from '@/constants/icons';

export const CONTENT_ICONS: Record<ContentType, IconName> = {
  live: 'live',
  clip: 'watch',
  course: 'course',
  earningsCall: 'microphone',
  article: 'document',
};
