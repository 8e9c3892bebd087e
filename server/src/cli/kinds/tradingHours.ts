import { TradingSessionSchema } from '@tonkla/domain/schemas/market';

import type { ImportKind } from './importKind';
import { getCellText, parseChoice } from '../table/columns';
import { FileError } from '../table/fileError';

const WEEKDAY_CHOICES = {
  1: ['mon', 'monday', 'จันทร์', 'วันจันทร์'],
  2: ['tue', 'tuesday', 'อังคาร', 'วันอังคาร'],
  3: ['wed', 'wednesday', 'พุธ', 'วันพุธ'],
  4: ['thu', 'thursday', 'พฤหัสบดี', 'วันพฤหัสบดี'],
  5: ['fri', 'friday', 'ศุกร์', 'วันศุกร์'],
  6: ['sat', 'saturday', 'เสาร์', 'วันเสาร์'],
  7: ['sun', 'sunday', 'อาทิตย์', 'วันอาทิตย์'],
};

/** Parses one weekday, or a range such as `Mon-Fri`. */
function parseWeekdays(text: string): number[] {
  const [first = 1, last = first] = text.split(/[-–]/).map((name) => Number(parseChoice(name, WEEKDAY_CHOICES)));
  if (last < first) throw new FileError(`weekday: The range "${text}" must run from Monday towards Sunday`);
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

export const tradingHoursKind: ImportKind = {
  schema: TradingSessionSchema,
  columns: {
    weekday: { type: 'text', aliases: ['weekdays', 'day', 'days', 'วัน'] },
    opensAt: { type: 'time', required: true, aliases: ['open', 'opens', 'start', 'from', 'เปิด', 'เวลาเปิด'] },
    closesAt: { type: 'time', required: true, aliases: ['close', 'closes', 'end', 'to', 'ปิด', 'เวลาปิด'] },
  },
  toRecords: (fields) =>
    parseWeekdays(getCellText(fields.weekday ?? 'Mon-Fri')).map((weekday) => ({ ...fields, weekday })),
};
