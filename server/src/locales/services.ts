import { MAX_FOLLOW_COUNT } from '@tonkla/domain/schemas/learning';
import { MAX_PRICE_ALERT_COUNT } from '@tonkla/domain/schemas/priceAlerts';
import { MAX_SHORTCUT_COUNT } from '@tonkla/domain/schemas/shortcuts';

export const serviceMessages = {
  holderServiceUnavailable: { th: 'บัญชีนี้ไม่สามารถใช้บริการนี้ได้', en: 'Service unavailable for this account' },
  rateUnavailable: { th: 'ยังไม่มีอัตราแลกเปลี่ยนของคู่สกุลเงินนี้', en: 'There is no rate for these currencies yet.' },
  tooManyShortcuts: {
    th: `เพิ่มเมนูลัดได้สูงสุด ${MAX_SHORTCUT_COUNT} รายการ`,
    en: `You can pin up to ${MAX_SHORTCUT_COUNT} shortcuts.`,
  },
  duplicateShortcut: { th: 'บริการนี้อยู่ในเมนูลัดแล้ว', en: 'That service is already a shortcut.' },
  tooManyFollows: {
    th: `ติดตามได้สูงสุด ${MAX_FOLLOW_COUNT} รายการ กรุณาเลิกติดตามบางรายการก่อน`,
    en: `You can follow up to ${MAX_FOLLOW_COUNT} items. Unfollow one first.`,
  },
  tooManyPriceAlerts: {
    th: `ตั้งเตือนราคาได้สูงสุด ${MAX_PRICE_ALERT_COUNT} รายการ กรุณาลบบางรายการก่อน`,
    en: `You can have up to ${MAX_PRICE_ALERT_COUNT} price alerts. Remove one first.`,
  },
};
