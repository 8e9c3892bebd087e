import type { ExchangeEvent } from '@tonkla/domain/schemas/events';
import type { TFunction } from 'i18next';

export function describeVenue({ location, online }: ExchangeEvent, t: TFunction): string {
  return [location, online && t('events.online')].filter(Boolean).join(' · ') || t('events.venuePending');
}
