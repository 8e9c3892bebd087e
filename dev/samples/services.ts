import type { DirectoryRecord } from '@tonkla/domain/schemas/directory';
import type { EventRecord } from '@tonkla/domain/schemas/events';
import type { FxRate } from '@tonkla/domain/schemas/fx';

import { getDateFromToday, getInstantFromNow, getInstantFromToday } from './dates';

const AGENDA = {
  th: 'แนวคิดพื้นฐานและตัวอย่างจริง (50 นาที)\nฝึกปฏิบัติกับพอร์ตจำลอง (40 นาที)\nถาม-ตอบกับวิทยากร (30 นาที)',
  en: 'The ideas, with real examples (50 minutes)\nPractice on a demo account (40 minutes)\nQuestions and answers (30 minutes)',
};
const AUDITORIUM = { th: 'หอประชุมชั้น 7 อาคารตลาดหลักทรัพย์', en: 'Auditorium, 7th floor, Exchange Building' };

export const FULL_EVENT = { id: 'statements', capacity: 50 };

export function createEvents(): Partial<EventRecord>[] {
  const scheduleEvent = (dayOffset: number): Partial<EventRecord> => ({
    agenda: AGENDA,
    startsAt: getInstantFromToday(dayOffset, '13:30'),
    endsAt: getInstantFromToday(dayOffset, '15:30'),
  });
  const online = { online: true, link: 'https://meet.tonkla.example/seminar' };
  return [
    {
      id: 'outlook',
      title: { th: 'มองตลาดสัปดาห์หน้า', en: 'The week ahead in the market' },
      ...online,
      capacity: 500,
      agenda: AGENDA,
      startsAt: getInstantFromNow(12),
      endsAt: getInstantFromNow(14),
    },
    {
      id: 'first-steps',
      title: { th: 'ก้าวแรกสู่การลงทุนในหุ้น', en: 'Your first steps in the stock market' },
      location: AUDITORIUM,
      capacity: 120,
      ...scheduleEvent(5),
    },
    {
      ...FULL_EVENT,
      title: { th: 'อ่านงบการเงินใน 2 ชั่วโมง', en: 'Read a financial statement in two hours' },
      location: AUDITORIUM,
      ...scheduleEvent(9),
    },
    {
      id: 'tax-planning',
      title: { th: 'วางแผนภาษีสำหรับนักลงทุนหุ้นปันผล', en: 'Tax planning for dividend investors' },
      ...online,
      capacity: 300,
      ...scheduleEvent(16),
    },
    {
      id: 'retirement',
      title: { th: 'จัดพอร์ตเพื่อวัยเกษียณ', en: 'Build a portfolio for retirement' },
      location: { th: 'ศูนย์การเรียนรู้ เชียงใหม่', en: 'Learning Centre, Chiang Mai' },
      capacity: 80,
      ...scheduleEvent(30),
    },
  ];
}

export function createFxRates(): FxRate[] {
  const ratesPerEuro = {
    THB: 37.842,
    USD: 1.1652,
    JPY: 178.4,
    GBP: 0.8714,
    CNY: 8.2436,
    SGD: 1.4988,
    AUD: 1.7215,
    HKD: 9.0874,
    KRW: 1688.52,
    MYR: 4.7631,
  };
  return Object.entries(ratesPerEuro).map(([quote, rate]) => ({
    base: 'EUR',
    quote,
    rate,
    date: getDateFromToday(-1),
  }));
}

const PARTNERS = [
  { id: 'sailom', name: 'Sailom Trade', description: { th: 'ซื้อขายหุ้นและอนุพันธ์', en: 'Trade shares and derivatives' } },
  {
    id: 'navarat',
    name: 'Navarat Funds',
    description: { th: 'กองทุนรวมและกองทุนลดหย่อนภาษี', en: 'Mutual and tax-benefit funds' },
  },
  {
    id: 'buathong',
    name: 'Buathong Bonds',
    description: { th: 'จองซื้อพันธบัตรและหุ้นกู้', en: 'Subscribe to bonds and debentures' },
  },
  { id: 'daonuea', name: 'Daonuea Plan', description: { th: 'วางแผนลงทุนรายเดือน', en: 'Plan monthly investments' } },
];

export function createDirectory(): DirectoryRecord[] {
  const partnerApps = PARTNERS.map((partner, sortOrder): DirectoryRecord => ({
    ...partner,
    kind: 'partnerApp',
    name: { en: partner.name },
    sortOrder,
    url: `${partner.id}-sample://home`,
    appStoreUrl: `https://apps.tonkla.example/ios/${partner.id}`,
    playStoreUrl: `https://apps.tonkla.example/android/${partner.id}`,
  }));
  return [
    ...partnerApps,
    {
      id: 'website',
      kind: 'channel',
      sortOrder: 0,
      url: 'https://www.tonkla.example',
      name: { th: 'เว็บไซต์', en: 'Website' },
      description: { en: 'www.tonkla.example' },
    },
    {
      id: 'library',
      kind: 'channel',
      sortOrder: 1,
      url: 'https://library.tonkla.example',
      name: { th: 'ห้องสมุดนักลงทุน', en: 'Investor library' },
      description: { th: 'หนังสือและงานวิจัย', en: 'Books and research' },
    },
    {
      id: 'contact',
      kind: 'channel',
      sortOrder: 2,
      url: 'mailto:contact@tonkla.example',
      name: { th: 'ศูนย์บริการข้อมูล', en: 'Contact centre' },
      description: { en: 'contact@tonkla.example' },
    },
    { id: 'wifi', kind: 'wifi', sortOrder: 0, name: { en: 'Exchange-Guest' } },
  ];
}
