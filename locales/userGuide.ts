import type { Translations } from '@tonkla/domain/language';

/** Markdown. It ships with the app, so it can be read offline. */
export const USER_GUIDE: Translations = {
  en: `## Sign in

Tap **Sign in with member account** and enter your e-mail address. We send an 8-digit code that works once, for 10 minutes. Use the address that the exchange has for you, or your holdings will not be found.

As a visitor you can use Market, Watch, the calculators and Demo Trading.

## Follow a security

In **Market**, open Prices, search by symbol or name, and tap the star on the security's page. It appears on **Me** with its news. You can follow up to 100.

Prices refresh every 15 seconds while the market is open. At other times, pull down to refresh. Every time shown is Bangkok time.

## See your holdings

Open **My Wealth** in Service and give your consent. The total adds up what each source last reported, so it can differ from today's prices. Its date is that of the oldest report. Tap the eye to hide amounts.

## Never miss a dividend

To get a dividend, buy before its **XD** date. The calendar in Market shows these dates, and we remind you the day before for securities that you follow.

**Income calendar** shows what was paid and what is announced. **Dividend tax** estimates whether including your dividends in your tax return brings money back.

## Join a seminar

Register under **Events**. If it is full, join the waitlist: a freed seat goes to the first in line. You can cancel until 24 hours before the start.

## Practise first

**Demo Trading** gives you 1,000,000 virtual baht. Buy in lots of 100 shares at the last price, without fees. The account stays on this phone only.

## Without a connection

What you opened before stays readable, under a "Last updated" banner. Follows are sent when you are back online. Video and registration need a connection.

## Get help

Write to us from **Support** in More. Our reply arrives under the bell.`,

  th: `## เข้าสู่ระบบ

แตะ **เข้าสู่ระบบด้วยบัญชีสมาชิก** แล้วกรอกอีเมล เราจะส่งรหัส 8 หลักที่ใช้ได้ครั้งเดียวภายใน 10 นาที โปรดใช้อีเมลที่ให้ไว้กับตลาดหลักทรัพย์ เพื่อให้ระบบพบหลักทรัพย์ที่คุณถือครอง

ผู้เยี่ยมชมใช้เมนูตลาด รับชม เครื่องคำนวณ และซื้อขายจำลองได้

## ติดตามหลักทรัพย์

ในเมนู **ตลาด** เลือก ราคา ค้นหาด้วยชื่อย่อหรือชื่อบริษัท แล้วแตะรูปดาวในหน้าหลักทรัพย์ รายการจะแสดงในเมนู **ฉัน** พร้อมข่าวที่เกี่ยวข้อง ติดตามได้สูงสุด 100 หลักทรัพย์

ราคาจะอัปเดตทุก 15 วินาทีขณะตลาดเปิด นอกเวลาดังกล่าวให้ดึงหน้าจอลงเพื่อรีเฟรช เวลาที่แสดงเป็นเวลาประเทศไทยทั้งหมด

## ดูหลักทรัพย์ที่ถือครอง

เปิด **พอร์ตของฉัน** ในเมนูบริการแล้วให้ความยินยอม มูลค่ารวมมาจากรายงานล่าสุดของแต่ละแหล่งข้อมูล จึงอาจต่างจากราคาวันนี้ วันที่ที่แสดงคือวันของรายงานที่เก่าที่สุด แตะรูปดวงตาเพื่อซ่อนจำนวนเงิน

## ไม่พลาดเงินปันผล

ต้องซื้อก่อนวันขึ้นเครื่องหมาย **XD** จึงจะได้รับเงินปันผล ดูวันดังกล่าวได้จากปฏิทินในเมนูตลาด และเราจะเตือนล่วงหน้า 1 วันสำหรับหลักทรัพย์ที่คุณติดตาม

**ปฏิทินรายได้** แสดงเงินที่ได้รับแล้วและที่ประกาศจ่าย ส่วน **ภาษีเงินปันผล** ช่วยประมาณว่าการนำเงินปันผลไปรวมคำนวณภาษีจะได้เงินคืนหรือไม่

## เข้าร่วมสัมมนา

ลงทะเบียนได้ที่ **กิจกรรม** หากที่นั่งเต็ม ให้ลงชื่อสำรอง ที่นั่งที่ว่างลงจะเป็นของผู้ที่อยู่ลำดับแรก ยกเลิกได้ก่อนเริ่มกิจกรรมอย่างน้อย 24 ชั่วโมง

## ฝึกก่อนลงทุนจริง

**ซื้อขายจำลอง** มีเงินจำลองให้ 1,000,000 บาท ซื้อขั้นต่ำ 100 หุ้นและเพิ่มทีละ 100 หุ้นที่ราคาล่าสุด ไม่มีค่าธรรมเนียม ข้อมูลเก็บอยู่ในเครื่องนี้เท่านั้น

## เมื่อไม่มีอินเทอร์เน็ต

หน้าที่เคยเปิดยังอ่านได้ โดยมีแถบแจ้งเวลาอัปเดตล่าสุด รายการที่ติดตามจะอัปเดตเมื่อกลับมาออนไลน์ ส่วนวิดีโอและการลงทะเบียนต้องใช้อินเทอร์เน็ต

## ขอความช่วยเหลือ

ส่งข้อความได้ที่ **ติดต่อเจ้าหน้าที่** ในเมนูเพิ่มเติม เราจะแจ้งคำตอบผ่านไอคอนกระดิ่ง`,
};
