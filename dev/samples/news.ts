import { createTranslations, type Translations } from '@tonkla/domain/language';
import type { NewsRecord } from '@tonkla/domain/schemas/news';

import { CAUTIONED_SYMBOL, COMPANIES, FEATURED_COMPANIES, HALTED_SYMBOL } from './companies';
import { getInstantFromNow } from './dates';

const STORIES: Record<'title' | 'body', Translations>[] = [
  {
    title: { th: '{name} กำไรไตรมาสล่าสุดเพิ่มขึ้น {figure}%', en: '{name} quarterly profit rises {figure}%' },
    body: {
      th: '{name} รายงานกำไรสุทธิเพิ่มขึ้น {figure}% จากช่วงเดียวกันของปีก่อน ตามยอดขายที่สูงขึ้นและต้นทุนทางการเงินที่ลดลง\n\nฝ่ายบริหารคงเป้าหมายรายได้ทั้งปี และจะให้รายละเอียดเพิ่มเติมในงานบริษัทจดทะเบียนพบผู้ลงทุน',
      en: '{name} reported a net profit {figure}% above the same quarter last year, on higher sales and lower financing costs.\n\nManagement kept its revenue target for the year and will give more detail in its earnings call.',
    },
  },
  {
    title: { th: '{name} อนุมัติแผนลงทุน {figure}00 ล้านบาท', en: '{name} to invest {figure}00 million baht in expansion' },
    body: {
      th: 'คณะกรรมการ {name} อนุมัติแผนขยายธุรกิจระยะ 3 ปี โดยใช้กระแสเงินสดจากการดำเนินงาน\n\nบริษัทระบุว่าไม่มีแผนเพิ่มทุนและไม่เปลี่ยนนโยบายเงินปันผล',
      en: 'The board of {name} approved a three-year expansion, to be paid for from operating cash flow.\n\nThe company said that it plans no capital increase and no change to its dividend policy.',
    },
  },
  {
    title: {
      th: '{name} เตรียมซื้อหุ้นคืนไม่เกิน {figure}% ของหุ้นทั้งหมด',
      en: '{name} to buy back up to {figure}% of its shares',
    },
    body: {
      th: '{name} จะซื้อหุ้นคืนผ่านตลาดหลักทรัพย์ภายใน 6 เดือนเพื่อบริหารสภาพคล่องส่วนเกิน\n\nบริษัทจะรายงานผลการซื้อคืนทุกวันทำการที่มีรายการ',
      en: '{name} will buy back shares on the exchange over the next six months, using surplus cash.\n\nIt will report its purchases on each day that it trades.',
    },
  },
  {
    title: { th: '{name} แต่งตั้งประธานเจ้าหน้าที่การเงินคนใหม่', en: '{name} appoints a new chief financial officer' },
    body: {
      th: '{name} แจ้งการแต่งตั้งผู้บริหารสูงสุดด้านการเงินจากภายในองค์กร มีผลต้นเดือนหน้า',
      en: '{name} has promoted its financial controller to chief financial officer from the start of next month.',
    },
  },
];

function createAlerts(): NewsRecord[] {
  return [
    {
      id: 'halt',
      kind: 'alert',
      severity: 'halt',
      symbols: [HALTED_SYMBOL],
      publishedAt: getInstantFromNow(-2),
      title: { th: `หยุดการซื้อขาย ${HALTED_SYMBOL} ชั่วคราว`, en: `Trading in ${HALTED_SYMBOL} is halted` },
      body: {
        th: 'ตลาดหลักทรัพย์หยุดการซื้อขายจนกว่าบริษัทจะชี้แจงข่าวการควบรวมกิจการ คำสั่งซื้อขายที่ค้างอยู่สามารถยกเลิกได้',
        en: 'Trading is halted until the company responds to reports of a merger. Open orders can still be cancelled.',
      },
    },
    {
      id: 'caution',
      kind: 'alert',
      severity: 'warning',
      symbols: [CAUTIONED_SYMBOL],
      publishedAt: getInstantFromNow(-50),
      endsAt: getInstantFromNow(-3),
      title: { th: `${CAUTIONED_SYMBOL} มีการซื้อขายผิดปกติ`, en: `Unusual trading in ${CAUTIONED_SYMBOL}` },
      body: {
        th: 'ราคาและปริมาณการซื้อขายเปลี่ยนแปลงมากโดยไม่มีข้อมูลใหม่ โปรดศึกษาข้อมูลของบริษัทก่อนตัดสินใจลงทุน',
        en: 'The price and volume moved sharply without new information. Read the company’s filings before you trade.',
      },
    },
    {
      id: 'maintenance',
      kind: 'alert',
      severity: 'info',
      symbols: [],
      publishedAt: getInstantFromNow(-75),
      title: { th: 'ปรับปรุงระบบบริการผู้ถือหุ้นในคืนวันเสาร์', en: 'Holder services pause on Saturday night' },
      body: {
        th: 'คำขอที่ส่งระหว่าง 22:00 ถึง 02:00 น. จะได้รับการดำเนินการในวันถัดไป',
        en: 'Requests sent between 22:00 and 02:00 are handled the next day.',
      },
    },
  ];
}

export function createNews(): NewsRecord[] {
  const subjects = [...FEATURED_COMPANIES, ...COMPANIES.filter((_, index) => index % 23 === 5), ...FEATURED_COMPANIES];
  const companyNews = subjects.flatMap(({ symbol, name }, index): NewsRecord[] => {
    const story = STORIES[index % STORIES.length];
    if (!story) return [];
    const fillTemplate = (template: Translations): Translations =>
      createTranslations((language) =>
        template[language].replaceAll('{name}', name[language]).replaceAll('{figure}', String(3 + ((index * 5) % 7))),
      );
    return [
      {
        id: `story-${index}`,
        kind: 'news',
        severity: 'info',
        symbols: [symbol],
        publishedAt: getInstantFromNow(-0.6 - 3.7 * index),
        title: fillTemplate(story.title),
        body: fillTemplate(story.body),
      },
    ];
  });
  return [...createAlerts(), ...companyNews];
}
