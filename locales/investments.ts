export const investmentsMessages = {
  wealth: {
    total: { en: 'Total investment value', th: 'มูลค่าการลงทุนรวม' },
    link: { en: 'Link holdings', th: 'เชื่อมข้อมูลหลักทรัพย์' },
    linkInvitation: {
      en: 'See your shares, bonds, debentures and tax funds in one total.',
      th: 'ดูหุ้น พันธบัตร หุ้นกู้ และกองทุนลดหย่อนภาษีรวมในที่เดียว',
    },
    open: { en: 'Open My Wealth', th: 'เปิดพอร์ตของฉัน' },
    consentTitle: { en: 'See everything you hold', th: 'ดูทุกการลงทุนในที่เดียว' },
    consentMessage: {
      en: 'We need your consent to show the holdings registered in your name.',
      th: 'เราขอความยินยอมเพื่อแสดงหลักทรัพย์ที่ถือครองในชื่อของคุณ',
    },
    terms: {
      sources: {
        title: { en: 'From official sources', th: 'จากแหล่งข้อมูลทางการ' },
        detail: {
          en: 'Units and values reported by the depository, registrars and fund managers.',
          th: 'จำนวนและมูลค่าตามที่ศูนย์รับฝากหลักทรัพย์ นายทะเบียน และบริษัทจัดการกองทุนรายงาน',
        },
      },
      privacy: {
        title: { en: 'Shown only to you', th: 'แสดงให้คุณเห็นเท่านั้น' },
        detail: { en: 'We share nothing with third parties.', th: 'เราไม่เปิดเผยข้อมูลต่อบุคคลภายนอก' },
      },
      revocable: {
        title: { en: 'Yours to withdraw', th: 'ถอนความยินยอมได้ทุกเมื่อ' },
        detail: {
          en: 'Revoke your consent at any time, and the holdings leave this phone.',
          th: 'เมื่อถอนความยินยอม ข้อมูลจะถูกลบออกจากเครื่องนี้',
        },
      },
    },
    grantConsent: { en: 'I consent', th: 'ยินยอม' },
    revoke: { en: 'Revoke consent', th: 'ถอนความยินยอม' },
    revokeTitle: { en: 'Revoke your consent?', th: 'ถอนความยินยอม?' },
    revokeMessage: {
      en: 'Your holdings are hidden until you consent again. What you own does not change.',
      th: 'เราจะซ่อนข้อมูลจนกว่าคุณจะยินยอมอีกครั้ง โดยไม่กระทบหลักทรัพย์ที่คุณถือครอง',
    },
    empty: {
      en: 'No source has reported holdings for your e-mail address. If you hold securities, contact us.',
      th: 'ยังไม่มีข้อมูลหลักทรัพย์ที่ตรงกับอีเมลของคุณ หากคุณถือครองหลักทรัพย์อยู่ โปรดติดต่อเรา',
    },
    holdings: { en: 'Holdings', th: 'หลักทรัพย์ที่ถือครอง' },
    holdingUnit_one: { en: 'holding', th: 'รายการ' },
    holdingUnit_other: { en: 'holdings', th: 'รายการ' },
    holdingMissing: { en: 'This holding is no longer in your portfolio.', th: 'ไม่มีรายการนี้ในพอร์ตของคุณแล้ว' },
    assetClass: { en: 'Asset class', th: 'ประเภทสินทรัพย์' },
    assetClasses: {
      equity: { en: 'Equity', th: 'หุ้นสามัญ' },
      bond: { en: 'Bond', th: 'พันธบัตร' },
      debenture: { en: 'Debenture', th: 'หุ้นกู้' },
      taxFund: { en: 'Tax-benefit fund', th: 'กองทุนลดหย่อนภาษี' },
    },
    units: { en: 'Units', th: 'จำนวนหน่วย' },
    unitValue: { en: 'Value per unit (THB)', th: 'มูลค่าต่อหน่วย (บาท)' },
    portfolioShare: { en: 'Share of your portfolio', th: 'สัดส่วนในพอร์ต' },
    source: { en: 'Source', th: 'แหล่งข้อมูล' },
  },
  holder: {
    segments: {
      registrations: { en: 'Registrations', th: 'ทะเบียนผู้ถือหุ้น' },
      payments: { en: 'Payments', th: 'สิทธิประโยชน์' },
      requests: { en: 'Requests', th: 'คำขอ' },
    },
    number: { en: 'Holder no. {{holderNumber}}', th: 'เลขทะเบียน {{holderNumber}}' },
    since: { en: 'Since {{date}}', th: 'ตั้งแต่ {{date}}' },
    noRegistrations: {
      en: 'The depository has no registration in your name.',
      th: 'ศูนย์รับฝากหลักทรัพย์ยังไม่มีทะเบียนในชื่อของคุณ',
    },
    noPayments: { en: 'Dividends and interest paid to you will appear here.', th: 'เงินปันผลและดอกเบี้ยที่คุณได้รับจะแสดงที่นี่' },
    noRequests: { en: 'You have not made a request yet.', th: 'คุณยังไม่เคยส่งคำขอ' },
    paymentTypes: {
      dividend: { en: 'Dividend', th: 'เงินปันผล' },
      interest: { en: 'Interest', th: 'ดอกเบี้ย' },
    },
    gross: { en: 'Gross {{amount}}', th: 'ก่อนหักภาษี {{amount}}' },
    taxWithheld: { en: 'Tax withheld {{amount}}', th: 'ภาษีหัก ณ ที่จ่าย {{amount}}' },
    net: { en: 'Net', th: 'สุทธิ' },
    newRequest: { en: 'New request', th: 'ส่งคำขอใหม่' },
    invalidPostcode: { en: 'Enter the 5 digits of the postcode.', th: 'กรุณากรอกรหัสไปรษณีย์ 5 หลัก' },
    invalidAccountNumber: {
      en: 'Enter the 10 to 15 digits of the account number.',
      th: 'กรุณากรอกเลขที่บัญชี 10 ถึง 15 หลัก',
    },
    accountNameHint: { en: 'The account must be in the shareholder’s name.', th: 'ต้องเป็นบัญชีในชื่อของผู้ถือหุ้น' },
    paymentHint: {
      en: 'The symbol and the pay date, as shown under Payments.',
      th: 'ระบุชื่อย่อหลักทรัพย์และวันที่จ่าย ตามที่แสดงในสิทธิประโยชน์',
    },
  },
  income: {
    received: { en: 'Received after tax', th: 'ได้รับแล้วหลังหักภาษี' },
    expected: { en: 'Still to come: about {{amount}}', th: 'คาดว่าจะได้รับอีก {{amount}}' },
    paid: { en: 'Paid', th: 'จ่ายแล้ว' },
    estimate: { en: 'Estimate', th: 'ประมาณการ' },
    datePending: { en: 'pay date to be announced', th: 'รอประกาศวันจ่าย' },
    lastDayToBuy: { en: 'Last day to buy {{date}}', th: 'ซื้อได้ถึง {{date}}' },
    empty: { en: 'Nothing has been paid or announced for the selected year.', th: 'ยังไม่มีรายได้หรือการประกาศจ่ายในปีที่เลือก' },
    note: {
      en: 'An estimate is the announced dividend on the units you hold now, less {{rate}}% tax.',
      th: 'ประมาณการจากเงินปันผลที่ประกาศและจำนวนที่คุณถือครองขณะนี้ หลังหักภาษี {{rate}}%',
    },
  },
  tax: {
    gross: { en: 'Gross dividends', th: 'เงินปันผลก่อนหักภาษี' },
    withheld: { en: 'Tax withheld', th: 'ภาษีหัก ณ ที่จ่าย' },
    credit: { en: 'Tax credit', th: 'เครดิตภาษีเงินปันผล' },
    security: { en: 'Security', th: 'หลักทรัพย์' },
    remark: { en: 'Note', th: 'หมายเหตุ' },
    total: { en: 'Total', th: 'รวม' },
    bySecurity: { en: 'By security', th: 'แยกตามหลักทรัพย์' },
    unknownRate: { en: 'Rate unknown: no credit', th: 'ไม่ทราบอัตราภาษี จึงไม่มีเครดิต' },
    question: { en: 'Should you include them in your tax return?', th: 'ควรนำเงินปันผลไปรวมคำนวณภาษีหรือไม่?' },
    otherIncome: { en: 'Your other net income that year', th: 'เงินได้สุทธิอื่นของคุณในปีนั้น' },
    otherIncomeHint: {
      en: 'After expenses and allowances. It never leaves this phone.',
      th: 'หลังหักค่าใช้จ่ายและค่าลดหย่อน ข้อมูลนี้จะไม่ถูกส่งออกจากเครื่อง',
    },
    verdicts: {
      up: {
        en: 'Including the dividends in your return brings back about {{amount}}.',
        th: 'หากนำเงินปันผลไปรวมคำนวณภาษี คุณจะได้คืนประมาณ {{amount}}',
      },
      down: {
        en: 'Including the dividends in your return would cost about {{amount}} more.',
        th: 'หากนำเงินปันผลไปรวมคำนวณภาษี คุณจะต้องจ่ายเพิ่มประมาณ {{amount}}',
      },
      neutral: {
        en: 'Including the dividends in your return makes no difference.',
        th: 'จะนำเงินปันผลไปรวมคำนวณภาษีหรือไม่ก็ได้ผลเท่ากัน',
      },
    },
    exportPdf: { en: 'Export PDF', th: 'ส่งออก PDF' },
    exportCsv: { en: 'Export CSV', th: 'ส่งออก CSV' },
    reportTitle: { en: 'Dividend tax summary {{year}}', th: 'สรุปภาษีเงินปันผล ปี {{year}}' },
    disclaimer: {
      en: 'This is an estimate for a Thai resident who includes all of the year’s dividends in their return, using the {{year}} tax bands. File from your withholding tax certificates.',
      th: 'เป็นประมาณการสำหรับผู้มีถิ่นที่อยู่ในไทยที่นำเงินปันผลทั้งปีไปรวมคำนวณภาษี ตามอัตราภาษีปี {{year}} โปรดใช้หนังสือรับรองการหักภาษี ณ ที่จ่ายในการยื่นจริง',
    },
    empty: { en: 'Your summary appears after your first dividend is paid.', th: 'สรุปภาษีจะแสดงเมื่อคุณได้รับเงินปันผลครั้งแรก' },
  },
  priceAlerts: {
    open: { en: 'Price alert', th: 'เตือนราคา' },
    newTitle: { en: 'Alert for {{symbol}}', th: 'เตือนราคา {{symbol}}' },
    condition: { en: 'Condition', th: 'เงื่อนไข' },
    directions: {
      above: { en: 'Rises to', th: 'ขึ้นถึง' },
      below: { en: 'Falls to', th: 'ลงถึง' },
    },
    descriptions: {
      above: { en: '{{symbol}} at or above {{price}}', th: '{{symbol}} ขึ้นถึง {{price}}' },
      below: { en: '{{symbol}} at or below {{price}}', th: '{{symbol}} ลงถึง {{price}}' },
    },
    target: { en: 'Target price', th: 'ราคาเป้าหมาย' },
    firesOnce: { en: 'We notify you once, when the price gets there.', th: 'เราจะแจ้งเตือนครั้งเดียวเมื่อราคาถึงเป้าหมาย' },
    appearsInInbox: {
      en: 'When the price gets there, the alert appears once under the bell in the app.',
      th: 'เมื่อราคาถึงเป้าหมาย รายการเตือนจะแสดงครั้งเดียวที่ไอคอนกระดิ่งในแอป',
    },
    alreadyReached: {
      above: { en: 'Choose a target above the last price.', th: 'กรุณาตั้งเป้าหมายให้สูงกว่าราคาล่าสุด' },
      below: { en: 'Choose a target below the last price.', th: 'กรุณาตั้งเป้าหมายให้ต่ำกว่าราคาล่าสุด' },
    },
    create: { en: 'Set alert', th: 'ตั้งเตือน' },
    waiting: { en: 'Waiting', th: 'รอราคาถึงเป้าหมาย' },
    reachedAt: { en: 'Reached {{time}}', th: 'ถึงเป้าหมายเมื่อ {{time}}' },
    count: { en: '{{waitingCount}} of {{limit}} alerts in use', th: 'ใช้แล้ว {{waitingCount}} จาก {{limit}} รายการ' },
    empty: { en: 'Open a security and tap Price alert.', th: 'เปิดหน้าหลักทรัพย์แล้วแตะ เตือนราคา' },
  },
};
