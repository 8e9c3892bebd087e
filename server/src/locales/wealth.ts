export const wealthMessages = {
  consentRequired: {
    th: 'กรุณาให้ความยินยอมก่อนดูหลักทรัพย์ที่ถือครอง',
    en: 'Give your consent to see your holdings.',
  },
};
