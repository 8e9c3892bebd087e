import { detectLanguage } from '@tonkla/domain/language';
import { SecurityRecordSchema } from '@tonkla/domain/schemas/marketRecords';

import { SYMBOL_COLUMN, type ImportKind } from './importKind';

/** The company lists have no type column. */
const FUND_NAME_PATTERN = /^(กองทุนรวม|ทรัสต์)|\b(FUND|REIT|INVESTMENT TRUST)\b(?!.*\b(COMPANY|PCL)\b)/i;

function parseSigns(signs: unknown): unknown {
  if (signs === undefined) return [];
  return typeof signs === 'string' ? signs.toUpperCase().split(/[\s,;|]+/) : signs;
}

export const securitiesKind: ImportKind = {
  schema: SecurityRecordSchema,
  columns: {
    symbol: SYMBOL_COLUMN,
    name: { type: 'text', aliases: ['company', 'company name', 'security name', 'บริษัท', 'ชื่อบริษัท', 'ชื่อ'] },
    nameTh: { type: 'text', aliases: ['thai name', 'ชื่อไทย', 'ชื่อภาษาไทย'] },
    nameEn: { type: 'text', aliases: ['english name', 'ชื่ออังกฤษ', 'ชื่อภาษาอังกฤษ'] },
    market: { type: 'text', aliases: ['ตลาด'], choices: { main: ['SET'], alt: ['mai'] } },
    industry: { type: 'text', aliases: ['industry group', 'กลุ่มอุตสาหกรรม'] },
    sector: { type: 'localizedText', aliases: ['หมวดธุรกิจ'] },
    type: {
      type: 'text',
      aliases: ['ประเภท'],
      choices: { stock: ['share', 'equity', 'หุ้น', 'หุ้นสามัญ'], bond: ['พันธบัตร'], debenture: ['หุ้นกู้'], fund: ['กองทุน'] },
    },
    signs: { type: 'text', aliases: ['sign', 'เครื่องหมาย'] },
    delisted: { type: 'boolean', aliases: ['เพิกถอน'] },
  },
  toRecords({ name, industry, ...record }) {
    if (typeof name === 'string') {
      record[detectLanguage(name) === 'th' ? 'nameTh' : 'nameEn'] ??= name.replace(/\s+/g, ' ');
      if (FUND_NAME_PATTERN.test(name)) record.type ??= 'fund';
    }
    // The alternative market has industry groups but no sectors.
    if (record.market === 'alt') record.sector = industry ?? record.sector;
    // An empty cell lifts the signs, whereas a file without the column leaves them.
    if ('signs' in record) record.signs = parseSigns(record.signs);
    return [record];
  },
};
