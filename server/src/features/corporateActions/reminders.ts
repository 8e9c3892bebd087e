import { addCalendarDays, getBangkokDate, type CalendarDate } from '@tonkla/domain/bangkokTime';
import {
  describeExDate,
  EX_DATE_REMINDER_SEPARATOR,
  EX_DATE_REMINDER_TITLE,
  getReminderDates,
  getReminderPath,
  REMINDER_LOOKAHEAD_DAYS,
} from '@tonkla/domain/exDateReminders';
import type { CorporateAction } from '@tonkla/domain/schemas/corporateActions';
import type { TradingCalendar } from '@tonkla/domain/tradingCalendar';
import { sql, type RawBuilder } from 'kysely';

import { listCorporateActions } from './queries';
import type { ServerContext } from '../../context';
import { acquireAdvisoryLock } from '../../db/advisoryLock';
import type { Database } from '../../db/connection';
import { createRecordset } from '../../db/recordset';
import { loadTradingCalendar } from '../market/queries';
import { createNotificationsFromQuery } from '../notifications/createNotifications';

async function listDueActions(
  db: Database,
  calendar: TradingCalendar,
  today: CalendarDate,
): Promise<CorporateAction[]> {
  const actions = await listCorporateActions(db, { from: today, to: addCalendarDays(today, REMINDER_LOOKAHEAD_DAYS) });
  return actions.filter((action) => getReminderDates(calendar, action.exDate).includes(today));
}

/** Selects one row per member who has reminders on, with the followed `actions` not yet sent to them today. */
function selectPendingReminders(
  actions: CorporateAction[],
  calendar: TradingCalendar,
  today: CalendarDate,
): RawBuilder<unknown> {
  const rows = actions.map((action, index) => ({
    index,
    id: action.id,
    symbol: action.symbol,
    th: describeExDate(action, calendar, 'th'),
    en: describeExDate(action, calendar, 'en'),
    path: getReminderPath(action.exDate),
  }));
  return sql`
    SELECT watch_items.user_id, array_agg(input.id) AS action_ids, min(input.path) AS path,
      jsonb_build_object(
        'th', string_agg(input.th, ${EX_DATE_REMINDER_SEPARATOR} ORDER BY input.index),
        'en', string_agg(input.en, ${EX_DATE_REMINDER_SEPARATOR} ORDER BY input.index)
      ) AS body
    FROM ${createRecordset(rows, { index: 'integer', id: 'text', symbol: 'text', th: 'text', en: 'text', path: 'text' })}
    JOIN watch_items USING (symbol)
    LEFT JOIN sent_ex_date_reminders sent ON sent.user_id = watch_items.user_id AND sent.sent_on = ${today}
    LEFT JOIN notification_prefs pref ON pref.user_id = watch_items.user_id AND pref.category = 'xdReminder'
    WHERE pref.enabled IS NOT false AND (sent.user_id IS NULL OR input.id <> ALL(sent.action_ids))
    GROUP BY watch_items.user_id`;
}

/** Sends each member one message with their upcoming ex-dates. A later run that day tells only of additions. */
export async function sendExDateReminders(context: ServerContext): Promise<void> {
  const today = getBangkokDate(context.clock.now());
  await context.db.deleteFrom('sentExDateReminders').where('sentOn', '<', today).execute();
  const calendar = await loadTradingCalendar(context.db);
  const actions = await listDueActions(context.db, calendar, today);
  if (actions.length === 0) return;

  await context.db.transaction().execute(async (transaction) => {
    await acquireAdvisoryLock(transaction, 'ex-date-reminders');
    // The next two statements must see the same rows, even if a member follows a symbol between them.
    await sql`
      CREATE TEMPORARY TABLE pending_reminders (user_id uuid, action_ids text[], path text, body jsonb)
      ON COMMIT DROP`.execute(transaction);
    await sql`INSERT INTO pending_reminders ${selectPendingReminders(actions, calendar, today)}`.execute(transaction);

    const selection = sql`
      SELECT user_id, 'xdReminder', ${`ex-date:${today}:`} || action_ids[1], ${EX_DATE_REMINDER_TITLE}::jsonb, body, path
      FROM pending_reminders`;
    await createNotificationsFromQuery(context, transaction, selection);
    await sql`
      INSERT INTO sent_ex_date_reminders AS sent (sent_on, user_id, action_ids)
      SELECT ${today}, user_id, action_ids FROM pending_reminders
      ON CONFLICT (user_id, sent_on) DO UPDATE SET action_ids = sent.action_ids || excluded.action_ids`.execute(
      transaction,
    );
  });
}
