import { ContentRecordSchema, PlaylistRecordSchema, TopicRecordSchema } from '@tonkla/domain/schemas/content';
import { DirectoryRecordSchema } from '@tonkla/domain/schemas/directory';
import { EventRecordSchema } from '@tonkla/domain/schemas/events';
import { NewsRecordSchema } from '@tonkla/domain/schemas/news';

import { type ImportKind, SYMBOL_COLUMN } from './importKind';
import type { Column } from '../table/columns';

const ID_COLUMN: Column = { type: 'text', required: true, aliases: ['รหัส'] };
const TITLE_COLUMN: Column = {
  type: 'localizedText',
  required: true,
  aliases: ['title', 'name', 'ชื่อเรื่อง', 'ชื่อกิจกรรม', 'หัวข้อข่าว', 'หัวข้อ', 'ชื่อ'],
};
const BODY_COLUMN: Column = { type: 'localizedText', aliases: ['description', 'เนื้อหา', 'รายละเอียด'] };
const PUBLISHED_AT_COLUMN: Column = { type: 'instant', required: true, aliases: ['date', 'วันที่เผยแพร่', 'วันที่'] };
const STARTS_AT_COLUMN: Column = { type: 'instant', aliases: ['start', 'เริ่ม', 'เวลาเริ่ม', 'วันที่เริ่ม'] };
const ENDS_AT_COLUMN: Column = { type: 'instant', aliases: ['end', 'สิ้นสุด', 'เวลาสิ้นสุด', 'วันที่สิ้นสุด'] };

export const newsKind: ImportKind = {
  schema: NewsRecordSchema,
  columns: {
    id: ID_COLUMN,
    title: TITLE_COLUMN,
    body: BODY_COLUMN,
    symbols: { type: 'list', aliases: ['symbol', 'หลักทรัพย์'] },
    publishedAt: PUBLISHED_AT_COLUMN,
    kind: { type: 'text', aliases: ['type', 'ประเภท'], choices: { news: ['ข่าว'], alert: ['แจ้งเตือน'] } },
    severity: { type: 'text', aliases: ['ระดับ'], choices: { info: [], warning: ['คำเตือน'], halt: ['หยุดการซื้อขาย'] } },
    endsAt: ENDS_AT_COLUMN,
  },
};

export const eventsKind: ImportKind = {
  schema: EventRecordSchema,
  columns: {
    id: ID_COLUMN,
    title: TITLE_COLUMN,
    startsAt: { ...STARTS_AT_COLUMN, required: true },
    endsAt: { ...ENDS_AT_COLUMN, required: true },
    location: { type: 'localizedText', aliases: ['venue', 'สถานที่'] },
    online: { type: 'boolean', aliases: ['ออนไลน์'] },
    capacity: { type: 'number', required: true, aliases: ['seats', 'จำนวนที่นั่ง'] },
    status: {
      type: 'text',
      aliases: ['สถานะ'],
      choices: { open: ['full', 'เปิด'], closed: ['ปิด'], cancelled: ['canceled', 'ยกเลิก'] },
    },
    agenda: { type: 'localizedText', aliases: ['กำหนดการ'] },
    link: { type: 'text', aliases: ['url', 'ลิงก์'] },
  },
};

export const contentKind: ImportKind = {
  schema: ContentRecordSchema,
  columns: {
    id: ID_COLUMN,
    type: {
      type: 'text',
      required: true,
      aliases: ['ประเภท'],
      choices: { live: ['ถ่ายทอดสด'], clip: ['คลิป'], course: ['หลักสูตร'], earningsCall: [], article: ['บทความ'] },
    },
    title: TITLE_COLUMN,
    body: BODY_COLUMN,
    topics: { type: 'list', aliases: ['รหัสหัวข้อ'] },
    symbol: { ...SYMBOL_COLUMN, required: false },
    durationSec: { type: 'number' },
    mediaUrl: { type: 'text', aliases: ['ลิงก์วิดีโอ'] },
    thumbnailUrl: { type: 'text' },
    lessons: { type: 'list' },
    startsAt: STARTS_AT_COLUMN,
    publishedAt: PUBLISHED_AT_COLUMN,
  },
};

export const playlistsKind: ImportKind = {
  schema: PlaylistRecordSchema,
  columns: {
    id: ID_COLUMN,
    title: TITLE_COLUMN,
    contentIds: { type: 'list', required: true, aliases: ['รหัสเนื้อหา'] },
    sortOrder: { type: 'number' },
  },
};

export const topicsKind: ImportKind = { schema: TopicRecordSchema, columns: { id: ID_COLUMN, name: TITLE_COLUMN } };

export const directoryKind: ImportKind = {
  schema: DirectoryRecordSchema,
  columns: {
    id: ID_COLUMN,
    kind: {
      type: 'text',
      required: true,
      aliases: ['type', 'ประเภท'],
      choices: { partnerApp: ['partner', 'แอปพันธมิตร'], channel: ['ช่องทาง'], wifi: [] },
    },
    name: TITLE_COLUMN,
    description: BODY_COLUMN,
    url: { type: 'text', aliases: ['deep link', 'link', 'ลิงก์'] },
    appStoreUrl: { type: 'text' },
    playStoreUrl: { type: 'text' },
    logoUrl: { type: 'text' },
    sortOrder: { type: 'number' },
  },
};
