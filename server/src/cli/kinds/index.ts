import { actionsKind, fxKind, holidaysKind, pricesKind, quotesKind } from './market';
import { holderRegistrationsKind, holdingsKind, membersKind, paymentsKind } from './members';
import { contentKind, directoryKind, eventsKind, newsKind, playlistsKind, topicsKind } from './publications';
import { securitiesKind } from './securities';
import { tradingHoursKind } from './tradingHours';

/** Each key is also the kind's path under `/office`. */
export const IMPORT_KINDS = {
  securities: securitiesKind,
  prices: pricesKind,
  quotes: quotesKind,
  actions: actionsKind,
  holidays: holidaysKind,
  'trading-hours': tradingHoursKind,
  fx: fxKind,
  news: newsKind,
  events: eventsKind,
  content: contentKind,
  playlists: playlistsKind,
  topics: topicsKind,
  directory: directoryKind,
  members: membersKind,
  holdings: holdingsKind,
  payments: paymentsKind,
  'holder-registrations': holderRegistrationsKind,
};

export type ImportKindName = keyof typeof IMPORT_KINDS;
