export const deletionRequestMail = {
  subject: { th: 'ได้รับคำขอลบข้อมูลส่วนบุคคลแล้ว', en: 'We received your data deletion request' },
  text: {
    th: 'เราได้รับคำขอลบข้อมูลของคุณในต้นกล้า และนำคุณออกจากระบบทุกอุปกรณ์แล้ว\n\nหากเปลี่ยนใจหรือไม่ได้เป็นผู้ส่งคำขอ โปรดเข้าสู่ระบบอีกครั้งและยกเลิกคำขอก่อนที่เจ้าหน้าที่จะดำเนินการ\n',
    en: 'We received your request to delete your Tonkla data, and have signed you out on every device.\n\nIf you change your mind, or did not ask for this, sign in again and withdraw the request before our staff carry it out.\n',
  },
};
