import type { Instant } from '@tonkla/domain/bangkokTime';
import { formatDateTime } from '@tonkla/domain/dateFormat';
import { CANCEL_CUTOFF_HOURS } from '@tonkla/domain/events';
import { createTranslations, localizeText, type LocalizedText, type Translations } from '@tonkla/domain/language';

export const eventMessages = {
  eventFull: { th: 'ที่นั่งเต็มแล้ว คุณลงชื่อในรายชื่อสำรองได้', en: 'This event is full. You can join the waitlist.' },
  eventClosed: { th: 'กิจกรรมนี้ปิดรับลงทะเบียนแล้ว', en: 'Registration for this event is closed.' },
  eventCancelled: { th: 'กิจกรรมนี้ถูกยกเลิกแล้ว', en: 'This event has been cancelled.' },
  cancellationTooLate: {
    th: `ยกเลิกไม่ได้แล้ว ต้องยกเลิกก่อนเริ่มกิจกรรมอย่างน้อย ${CANCEL_CUTOFF_HOURS} ชั่วโมง`,
    en: `It is too late to cancel. You can cancel until ${CANCEL_CUTOFF_HOURS} hours before the event starts.`,
  },
};

export const eventNoticeTitles = {
  seatWon: { th: 'คุณได้ที่นั่งแล้ว', en: 'You have a seat' },
  reminder: { th: 'กิจกรรมของคุณเริ่มพรุ่งนี้', en: 'Your event is tomorrow' },
  rescheduled: { th: 'กิจกรรมเปลี่ยนเวลา', en: 'Your event has a new time' },
  cancelled: { th: 'กิจกรรมถูกยกเลิก', en: 'Event cancelled' },
};

export function describeEvent(title: LocalizedText, startsAt: Instant): Translations {
  return createTranslations((language) => `${localizeText(title, language)} · ${formatDateTime(startsAt, language)}`);
}

export function composeCancellationText(eventDescription: Translations): Translations {
  return {
    th: `ขออภัย กิจกรรมต่อไปนี้ถูกยกเลิก\n\n${eventDescription.th}\n\nเรายกเลิกการลงทะเบียนให้แล้ว คุณไม่ต้องดำเนินการใด ๆ\n`,
    en: `We are sorry: this event has been cancelled.\n\n${eventDescription.en}\n\nYour registration is cancelled too, so there is nothing you need to do.\n`,
  };
}
