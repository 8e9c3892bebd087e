import type { Translations } from '@tonkla/domain/language';
import type { HolderRequestType, Ticket } from '@tonkla/domain/schemas/tickets';

import type { MemberMail } from '../mail/mailQueue';

export const replyNoticeTitle = { th: 'เจ้าหน้าที่ตอบกลับแล้ว', en: 'We have replied' };

export function describeReply(reference: string): Translations {
  return { th: `คำขอ ${reference}: แตะเพื่ออ่านคำตอบ`, en: `Request ${reference}: tap to read our reply.` };
}

const HOLDER_REQUEST_NAMES: Record<HolderRequestType, Translations> = {
  addressChange: { th: 'เปลี่ยนที่อยู่', en: 'change your address' },
  bankAccount: { th: 'เปลี่ยนบัญชีรับเงินปันผล', en: 'change the bank account for your dividends' },
  paymentReissue: { th: 'ออกเช็คหรือโอนเงินใหม่', en: 'reissue a payment' },
};

/** A holder request's details, such as a bank account, are never mailed. */
export function composeReceiptMail({ reference, type, details }: Ticket): MemberMail {
  const messageCopy = `${details.subject}\n\n${details.message}`;
  const closing: Translations =
    type === 'support'
      ? { th: `ข้อความของคุณ:\n\n${messageCopy}`, en: `Your message:\n\n${messageCopy}` }
      : {
          th: `หากคุณไม่ได้ขอ${HOLDER_REQUEST_NAMES[type].th} โปรดติดต่อเราทันที`,
          en: `If you did not ask us to ${HOLDER_REQUEST_NAMES[type].en}, contact us at once.`,
        };
  return {
    subject: { th: `ได้รับคำขอ ${reference} แล้ว`, en: `We received your request ${reference}` },
    text: {
      th: `หมายเลขอ้างอิงของคุณคือ ${reference} เราจะตอบกลับในแอปต้นกล้า\n\n${closing.th}\n`,
      en: `Your reference is ${reference}. Our reply will appear in the Tonkla app.\n\n${closing.en}\n`,
    },
  };
}
