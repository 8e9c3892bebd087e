import type { Translations } from '@tonkla/domain/language';
import { formatAmount, formatExact } from '@tonkla/domain/numberFormat';
import type { PriceAlertRequest } from '@tonkla/domain/schemas/priceAlerts';

export const notificationTitles = {
  info: { th: 'ประกาศจากตลาด', en: 'Market alert' },
  warning: { th: 'คำเตือนจากตลาด', en: 'Market warning' },
  halt: { th: 'หยุดการซื้อขาย', en: 'Trading halt' },
  watchlistNews: { th: 'ข่าวหลักทรัพย์ที่คุณติดตาม', en: 'News on your watchlist' },
  content: { th: 'มาใหม่ในหัวข้อที่คุณติดตาม', en: 'New in a topic you follow' },
  priceAlert: { th: 'ราคาถึงเป้าหมายแล้ว', en: 'Price alert' },
};

export function describePriceAlert({ symbol, direction, price }: PriceAlertRequest, lastPrice: number): Translations {
  const [target, last] = [formatExact(price, 2), formatAmount(lastPrice)];
  return direction === 'above'
    ? {
        th: `${symbol} ขึ้นถึง ${target} ราคาล่าสุด ${last}`,
        en: `${symbol} rose to your target of ${target}. Last price: ${last}`,
      }
    : {
        th: `${symbol} ลงถึง ${target} ราคาล่าสุด ${last}`,
        en: `${symbol} fell to your target of ${target}. Last price: ${last}`,
      };
}
