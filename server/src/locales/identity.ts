import type { Language } from '@tonkla/domain/language';

import type { MailMessage } from '../mail/mailer';

export const identityMessages = {
  invalidLink: {
    th: 'ลิงก์เข้าสู่ระบบนี้ใช้ไม่ได้ กรุณากลับไปที่แอปต้นกล้าแล้วเริ่มใหม่',
    en: 'This sign-in link is not valid. Go back to Tonkla and start again.',
  },
  invalidEmail: {
    th: 'กรุณากรอกอีเมลให้ถูกต้อง เช่น name@example.com',
    en: 'Enter an e-mail address such as name@example.com.',
  },
  incorrectCode: {
    th: 'รหัสไม่ถูกต้องหรือหมดอายุแล้ว กรุณาตรวจสอบอีกครั้งหรือขอรหัสใหม่',
    en: 'That code is wrong or has expired. Check it, or ask for a new one.',
  },
  mailUnavailable: {
    th: 'ขณะนี้ส่งอีเมลไม่ได้ กรุณาลองอีกครั้งในอีกสักครู่',
    en: 'We cannot send e-mail right now. Please try again in a few minutes.',
  },
};

const englishPageText = {
  appName: 'Tonkla',
  emailTitle: 'Sign in to your member account',
  emailIntroduction:
    'We will send you a one-time code. To see your holdings, use the address that the exchange has for you.',
  emailLabel: 'E-mail',
  sendCode: 'Send code',
  newMemberNote: 'New here? The same steps create your account.',
  codeTitle: 'Check your inbox',
  codeIntroduction: 'We sent an 8-digit code to',
  codeLabel: 'Code',
  signIn: 'Sign in',
  resendCode: 'Send a new one',
  changeEmail: 'Use another address',
  errorTitle: 'We could not sign you in',
};

export const identityPageText: Record<Language, typeof englishPageText> = {
  en: englishPageText,
  th: {
    appName: 'ต้นกล้า',
    emailTitle: 'เข้าสู่ระบบด้วยบัญชีสมาชิก',
    emailIntroduction: 'เราจะส่งรหัสแบบใช้ครั้งเดียวให้คุณ หากต้องการดูหลักทรัพย์ที่ถือครอง โปรดใช้อีเมลที่ให้ไว้กับตลาดหลักทรัพย์',
    emailLabel: 'อีเมล',
    sendCode: 'ส่งรหัส',
    newMemberNote: 'ยังไม่มีบัญชี? ขั้นตอนเดียวกันนี้จะสร้างบัญชีให้คุณ',
    codeTitle: 'ตรวจสอบอีเมลของคุณ',
    codeIntroduction: 'เราส่งรหัส 8 หลักไปที่',
    codeLabel: 'รหัสยืนยัน',
    signIn: 'เข้าสู่ระบบ',
    resendCode: 'ขอรหัสใหม่',
    changeEmail: 'ใช้อีเมลอื่น',
    errorTitle: 'เข้าสู่ระบบไม่สำเร็จ',
  },
};

export const signInMail: Record<Language, (code: string, lifetimeMinutes: number) => Omit<MailMessage, 'to'>> = {
  en: (code, lifetimeMinutes) => ({
    subject: 'Your Tonkla sign-in code',
    text: `Your sign-in code is ${code}\n\nIt works once, for ${lifetimeMinutes} minutes. Do not share it: our staff will never ask for it.\nIf you did not try to sign in, you can ignore this message.\n`,
  }),
  th: (code, lifetimeMinutes) => ({
    subject: 'รหัสเข้าสู่ระบบต้นกล้า',
    text: `รหัสเข้าสู่ระบบของคุณคือ ${code}\n\nรหัสนี้ใช้ได้ครั้งเดียวภายใน ${lifetimeMinutes} นาที โปรดอย่าบอกผู้อื่น เจ้าหน้าที่จะไม่ขอรหัสจากคุณ\nหากคุณไม่ได้ขอเข้าสู่ระบบ ไม่ต้องดำเนินการใด ๆ\n`,
  }),
};
