import type { Translations } from '@tonkla/domain/language';

export const commonMessages = {
  invalidInput: (detail: string): Translations => ({
    th: `ข้อมูลไม่ถูกต้อง (${detail})`,
    en: `Some of the information is not valid (${detail}).`,
  }),
  bodyTooLarge: { th: 'ข้อมูลที่ส่งมีขนาดใหญ่เกินไป', en: 'The request is too large.' },
  signInRequired: { th: 'กรุณาเข้าสู่ระบบอีกครั้ง', en: 'Please sign in again.' },
  officeKeyRequired: { th: 'OFFICE_KEY ไม่ถูกต้อง', en: 'OFFICE_KEY is missing or incorrect.' },
  notFound: { th: 'ไม่พบข้อมูลที่ต้องการ', en: 'We could not find that.' },
  rateLimited: (minuteCount: number): Translations => ({
    th: `ทำรายการบ่อยเกินไป กรุณาลองอีกครั้งใน ${minuteCount} นาที`,
    en: `Too many attempts. Try again in ${minuteCount} ${minuteCount === 1 ? 'minute' : 'minutes'}.`,
  }),
  serverError: {
    th: 'ระบบขัดข้องชั่วคราว กรุณาลองอีกครั้ง',
    en: 'Something went wrong on our side. Please try again.',
  },
};
