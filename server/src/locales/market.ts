import { MAX_WATCHLIST_SIZE } from '@tonkla/domain/schemas/watchlist';

export const marketMessages = {
  noKnownSymbol: {
    th: 'ไม่มีรายการใดตรงกับหลักทรัพย์ในระบบ กรุณานำเข้ารายชื่อหลักทรัพย์ก่อน',
    en: 'No record has a known symbol. Import the securities first.',
  },
  watchlistFull: {
    th: `ติดตามได้สูงสุด ${MAX_WATCHLIST_SIZE} หลักทรัพย์ กรุณาเลิกติดตามบางรายการก่อน`,
    en: `Your watchlist is full at ${MAX_WATCHLIST_SIZE} securities. Unfollow one first.`,
  },
};
