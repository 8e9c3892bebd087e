import { getBangkokDate } from '@tonkla/domain/bangkokTime';
import { getStreamState } from '@tonkla/domain/content';
import { formatDate, formatDateTime } from '@tonkla/domain/dateFormat';
import type { Language } from '@tonkla/domain/language';
import type { ContentSummary } from '@tonkla/domain/schemas/content';
import type { TFunction } from 'i18next';

/** Returns when a stream starts, or when other content was published. */
export function describeSchedule(content: ContentSummary, now: Date, language: Language, t: TFunction): string {
  const time = content.startsAt ?? content.publishedAt;
  const streamState = getStreamState(content, now);
  if (streamState === 'onDemand') return formatDate(getBangkokDate(time), language);
  return t(streamState === 'live' ? 'watch.liveSince' : 'watch.startsAt', { time: formatDateTime(time, language) });
}
