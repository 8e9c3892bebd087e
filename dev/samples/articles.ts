export const EX_DATE_ARTICLE = {
  en: `A company pays its dividend to whoever is on its register on one chosen day. The **XD** mark tells you when it is too late to get on that register.

## Three dates to know

1. **Last day to buy:** the trading day before XD.
2. **Ex-date (XD):** buyers no longer get the dividend. You may sell and still receive it.
3. **Pay date:** the money reaches your bank, less 10% tax.

## Why the price falls

On the ex-date a share usually opens lower by about the dividend, because that cash is leaving the company.

> Buying the day before XD and selling the day after is not free money.

Read more in the [investor library](https://library.tonkla.example/dividends).`,
  th: `บริษัทจ่ายเงินปันผลให้ผู้ที่มีชื่อในทะเบียน ณ วันที่กำหนด เครื่องหมาย **XD** บอกว่าการซื้อตั้งแต่วันนั้นจะไม่ทันรอบนี้แล้ว

## สามวันที่ควรรู้

1. **วันสุดท้ายที่ซื้อได้** คือวันทำการก่อนวัน XD
2. **วัน XD** ผู้ซื้อจะไม่ได้เงินปันผล ส่วนผู้ขายยังได้รับ
3. **วันจ่าย** เงินเข้าบัญชีหลังหักภาษี 10%

## ทำไมราคาจึงลดลง

ในวัน XD ราคามักเปิดต่ำลงใกล้เคียงกับเงินปันผล เพราะเงินสดส่วนนั้นกำลังออกจากบริษัท

> การซื้อก่อนวัน XD แล้วขายทันทีจึงไม่ใช่กำไรที่ได้มาฟรี

อ่านต่อได้ที่ [ห้องสมุดนักลงทุน](https://library.tonkla.example/dividends)`,
};

export const TAX_CREDIT_ARTICLE = {
  en: `A dividend comes from profit on which the company has already paid tax. The dividend tax credit lets you count that tax as your own.

## An example

You receive 80 baht from a company that pays 20% tax. It earned 100 baht to pay you, so your credit is **20 baht**. If your own tax rate is below 28%, declaring the dividend brings money back.`,
  th: `เงินปันผลมาจากกำไรที่บริษัทเสียภาษีไปแล้ว เครดิตภาษีเงินปันผลให้คุณนับภาษีส่วนนั้นเป็นภาษีที่คุณจ่ายเอง

## ตัวอย่าง

คุณได้เงินปันผล 80 บาทจากบริษัทที่เสียภาษี 20% แปลว่าบริษัทมีกำไร 100 บาท เครดิตของคุณจึงเท่ากับ **20 บาท** หากอัตราภาษีของคุณต่ำกว่า 28% การยื่นภาษีจะทำให้ได้เงินคืน`,
};
