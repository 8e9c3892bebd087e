import type { ContentRecord, PlaylistRecord, TopicRecord } from '@tonkla/domain/schemas/content';

import { EX_DATE_ARTICLE, TAX_CREDIT_ARTICLE } from './articles';
import { getInstantFromNow, getInstantFromToday } from './dates';

const VIDEO_DURATION_SEC = 24;

export const TOPICS: TopicRecord[] = [
  { id: 'basics', name: { th: 'พื้นฐานการลงทุน', en: 'Investing basics' } },
  { id: 'dividends', name: { th: 'หุ้นปันผล', en: 'Dividends' } },
  { id: 'tax', name: { th: 'ภาษี', en: 'Tax' } },
  { id: 'planning', name: { th: 'วางแผนการเงิน', en: 'Financial planning' } },
  { id: 'results', name: { th: 'ผลประกอบการ', en: 'Company results' } },
  { id: 'outlook', name: { th: 'ภาวะตลาด', en: 'Market outlook' } },
];

export const PLAYLISTS: PlaylistRecord[] = [
  {
    id: 'start',
    sortOrder: 0,
    title: { th: 'เริ่มต้นที่นี่', en: 'Start here' },
    contentIds: ['compounding', 'diversification', 'first-portfolio'],
  },
  {
    id: 'income',
    sortOrder: 1,
    title: { th: 'สร้างรายได้จากปันผล', en: 'Living on dividends' },
    contentIds: ['dividend-dates', 'ex-dates', 'tax-credit'],
  },
  {
    id: 'season',
    sortOrder: 2,
    title: { th: 'ฤดูประกาศงบ', en: 'Results season' },
    contentIds: ['ruame-call', 'navab-call'],
  },
];

export function createContent(mediaUrl: string): Partial<ContentRecord>[] {
  const describeVideo = (name: string): { mediaUrl: string; durationSec: number } => ({
    mediaUrl: `${mediaUrl}/${name}.mp4`,
    durationSec: VIDEO_DURATION_SEC,
  });
  const streamUrl = `${mediaUrl}/stream/index.m3u8`;

  const records: (Partial<ContentRecord> & { picture: string })[] = [
    {
      id: 'market-today',
      type: 'live',
      picture: 'candles',
      topics: ['outlook'],
      title: { th: 'เกาะติดตลาดวันนี้', en: 'The market today' },
      mediaUrl: streamUrl,
      startsAt: getInstantFromNow(-0.5),
      durationSec: 86_400,
    },
    {
      id: 'ask-a-planner',
      type: 'live',
      picture: 'seedling',
      topics: ['planning'],
      title: { th: 'ถามสดกับนักวางแผนการเงิน', en: 'Ask a financial planner' },
      mediaUrl: streamUrl,
      startsAt: getInstantFromToday(2, '19:00'),
    },
    {
      id: 'first-portfolio',
      type: 'course',
      picture: 'seedling',
      topics: ['basics', 'planning'],
      title: { th: 'สร้างพอร์ตแรกของคุณ', en: 'Build your first portfolio' },
      body: {
        th: 'สามบทเรียนสั้น ๆ สำหรับผู้ที่ไม่เคยลงทุนมาก่อน',
        en: 'Three short lessons for people who have never invested.',
      },
      lessons: [
        { id: 'time', title: { th: 'ให้เวลาทำงาน', en: 'Let time do the work' }, ...describeVideo('compounding') },
        { id: 'risk', title: { th: 'กระจายความเสี่ยง', en: 'Spread your risk' }, ...describeVideo('diversification') },
        { id: 'income', title: { th: 'รับเงินปันผลครั้งแรก', en: 'Your first dividend' }, ...describeVideo('dividends') },
      ],
    },
    {
      id: 'compounding',
      type: 'clip',
      picture: 'bars',
      topics: ['basics'],
      title: { th: 'พลังของผลตอบแทนทบต้น', en: 'How compounding grows your savings' },
      ...describeVideo('compounding'),
    },
    {
      id: 'ex-dates',
      type: 'article',
      picture: 'calendar',
      topics: ['dividends', 'basics'],
      title: { th: 'XD คืออะไร และต้องซื้อวันไหน', en: 'What XD means, and when to buy' },
      body: EX_DATE_ARTICLE,
    },
    {
      id: 'ruame-call',
      type: 'earningsCall',
      picture: 'trend',
      symbol: 'RUAME',
      topics: ['results'],
      title: { th: 'ร่วมใจ พลังงาน แถลงผลประกอบการ', en: 'Ruamjai Energy: quarterly results' },
      ...describeVideo('results'),
    },
    {
      id: 'diversification',
      type: 'clip',
      picture: 'donut',
      topics: ['basics', 'planning'],
      title: { th: 'ทำไมต้องกระจายการลงทุน', en: 'Why not to own just one share' },
      ...describeVideo('diversification'),
    },
    {
      id: 'dividend-dates',
      type: 'clip',
      picture: 'coins',
      topics: ['dividends'],
      title: { th: 'เส้นทางของเงินปันผล', en: 'A dividend, from announcement to bank' },
      ...describeVideo('dividends'),
    },
    {
      id: 'tax-credit',
      type: 'article',
      picture: 'coins',
      topics: ['tax', 'dividends'],
      title: { th: 'ขอคืนภาษีด้วยเครดิตภาษีเงินปันผล', en: 'Get tax back with the dividend credit' },
      body: TAX_CREDIT_ARTICLE,
    },
    {
      id: 'navab-call',
      type: 'earningsCall',
      picture: 'bars',
      symbol: 'NAVAB',
      topics: ['results'],
      title: { th: 'นวรัตน์ แบงก์ แถลงผลประกอบการ', en: 'Navarat Bank: quarterly results' },
      ...describeVideo('results'),
    },
  ];
  return records.map(({ picture, ...record }, index) => ({
    ...record,
    thumbnailUrl: `${mediaUrl}/${picture}.webp`,
    publishedAt: getInstantFromNow(-30 - 20 * index),
  }));
}
