import type { Translations } from '@tonkla/domain/language';

/** Markdown. It ships with the app, so it can be read offline. */
export const PRIVACY_NOTICE: Translations = {
  en: `## What we collect

- **Your account:** e-mail address, name, phone number, language, and the model of each signed-in device.
- **Your investments:** holdings and changes in them, shareholder registrations and payments that official sources report to the exchange.
- **What you do here:** follows, shortcuts, price alerts, learning progress, event registrations and requests.

A visitor has no account. Your demo trading, and the income that you type for the tax estimate, never leave your phone.

## Why

Only to provide these services to you. We show your holdings only while you consent. We share nothing with third parties, and the app has no advertising or analytics.

## How it is protected

Data is encrypted between your phone and our server. The copy of your account data on this phone is encrypted too, is kept out of backups, and is removed when you sign out.

## How long we keep it

A sign-in lasts up to 30 days, and notifications are kept for 90. The rest is kept until you ask us to delete it.

## Your rights

- **See it:** Download my data, under Privacy and security.
- **Correct it:** edit your profile, or write to Support.
- **Revoke consent:** at the foot of My Wealth.
- **Delete it:** Request data deletion, in More. We then keep only a one-way code of your member ID, so that your data is not imported again.

For any question about your data, write to Support.`,

  th: `## ข้อมูลที่เราเก็บ

- **บัญชีของคุณ** ได้แก่ อีเมล ชื่อ หมายเลขโทรศัพท์ ภาษา และรุ่นของอุปกรณ์ที่เข้าสู่ระบบ
- **การลงทุนของคุณ** ได้แก่ หลักทรัพย์ที่ถือครองและการเปลี่ยนแปลง ทะเบียนผู้ถือหุ้น และสิทธิประโยชน์ที่แหล่งข้อมูลทางการรายงานต่อตลาดหลักทรัพย์
- **การใช้งานของคุณ** ได้แก่ รายการที่ติดตาม เมนูลัด การเตือนราคา ความคืบหน้าการเรียน การลงทะเบียนกิจกรรม และคำขอ

ผู้เยี่ยมชมไม่มีบัญชี ข้อมูลซื้อขายจำลองและเงินได้ที่กรอกเพื่อประมาณภาษีจะไม่ถูกส่งออกจากเครื่องของคุณ

## วัตถุประสงค์

เพื่อให้บริการเหล่านี้แก่คุณเท่านั้น เราแสดงหลักทรัพย์ที่ถือครองเฉพาะเมื่อคุณยินยอม เราไม่เปิดเผยข้อมูลต่อบุคคลภายนอก และแอปไม่มีโฆษณาหรือระบบติดตามพฤติกรรม

## การรักษาความปลอดภัย

ข้อมูลถูกเข้ารหัสระหว่างเครื่องของคุณกับเซิร์ฟเวอร์ สำเนาข้อมูลบัญชีในเครื่องก็ถูกเข้ารหัส ไม่ถูกรวมในข้อมูลสำรอง และถูกลบเมื่อคุณออกจากระบบ

## ระยะเวลาจัดเก็บ

การเข้าสู่ระบบมีอายุไม่เกิน 30 วัน การแจ้งเตือนเก็บไว้ 90 วัน ข้อมูลอื่นเก็บไว้จนกว่าคุณจะขอให้ลบ

## สิทธิของคุณ

- **ขอดูข้อมูล** ได้ที่ ดาวน์โหลดข้อมูลของฉัน ในหน้าข้อมูลและความปลอดภัย
- **แก้ไขข้อมูล** ได้ที่โปรไฟล์ หรือติดต่อเจ้าหน้าที่
- **ถอนความยินยอม** ได้ที่ด้านล่างของหน้าพอร์ตของฉัน
- **ขอลบข้อมูล** ได้ในเมนูเพิ่มเติม เราจะเก็บเพียงรหัสสมาชิกในรูปแบบที่แปลงกลับไม่ได้ เพื่อไม่ให้ข้อมูลของคุณถูกนำเข้าอีก

หากมีคำถามเกี่ยวกับข้อมูลของคุณ โปรดติดต่อเจ้าหน้าที่`,
};
