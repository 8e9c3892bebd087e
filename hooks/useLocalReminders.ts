import { addCalendarDays, getBangkokDate } from '@tonkla/domain/bangkokTime';
import { REMINDER_LOOKAHEAD_DAYS, planReminders } from '@tonkla/domain/exDateReminders';
import { useEffect } from 'react';

import { fetchCorporateActions } from '@/api/market';
import { useServices } from '@/services/context';
import { ignoreError } from '@/utils/ignoreError';

import { useTradingCalendar } from './useMarket';
import { useNotificationPermission } from './useNotificationPermission';
import { useNotificationPrefs } from './useNotifications';
import { useResource } from './useResource';
import { useLanguage } from './useSettings';
import { useWatchlist } from './useWatchlist';

/** Without a push gateway, keeps the phone's own schedule of ex-date reminders in step with the watchlist. */
export function useLocalReminders(): void {
  const { platform, stores } = useServices();
  const language = useLanguage();
  const calendar = useTradingCalendar();
  const permission = useNotificationPermission();
  const isEnabled = useNotificationPrefs().data?.find((pref) => pref.category === 'xdReminder')?.enabled;
  const followedSymbols = useWatchlist()
    .data?.map((security) => security.symbol)
    .join();

  // The whole market's actions, so that a star tapped offline still gets its reminder.
  const actions = useResource({
    key: ['upcomingActions'],
    fetchData(http) {
      const today = getBangkokDate(new Date());
      return fetchCorporateActions(http, { from: today, to: addCalendarDays(today, REMINDER_LOOKAHEAD_DAYS) });
    },
    meta: { isBackground: true },
  }).data;

  useEffect(() => {
    if (permission !== 'granted' || !actions || followedSymbols === undefined || isEnabled === undefined) return;
    const symbols = isEnabled ? followedSymbols.split(',') : [];
    const followedActions = actions.filter((action) => symbols.includes(action.symbol));
    const previousTimes = stores.reminders.getState().deliveryTimes;
    const plan = planReminders(followedActions, calendar, language, new Date(), previousTimes);
    stores.reminders.setState({ deliveryTimes: plan.deliveryTimes });
    platform.notifications.replaceSchedule(plan.notifications).catch(ignoreError);
  }, [actions, calendar, followedSymbols, isEnabled, language, permission, platform, stores]);
}
