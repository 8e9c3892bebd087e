import { router, type Href } from 'expo-router';

/** A screen that a deep link opened may have nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every pushed screen and shows a tab. */
export function returnToTab(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}

export function openSecurity(symbol: string): void {
  router.push({ pathname: '/security/[symbol]', params: { symbol } });
}

export function openPriceAlertForm(symbol: string): void {
  router.push({ pathname: '/security/[symbol]/alert', params: { symbol } });
}

export function openOrderTicket(symbol: string): void {
  router.push({ pathname: '/demo/order/[symbol]', params: { symbol } });
}

export function openContent(id: string, playlistId?: string): void {
  router.push({ pathname: '/content/[id]', params: playlistId ? { id, playlistId } : { id } });
}

export function openNewsItem(id: string): void {
  router.push({ pathname: '/news/[id]', params: { id } });
}

export function openEvent(id: string): void {
  router.push({ pathname: '/event/[id]', params: { id } });
}

/** `payment` names the payment in the form. */
export function openReissueRequest(payment: string): void {
  router.push({ pathname: '/holder/request', params: { type: 'paymentReissue', payment } });
}

export function openSupportForm(subject?: string): void {
  router.push({ pathname: '/support/new', params: subject ? { subject } : {} });
}

export function openMarketSegment(segment: 'prices' | 'news' | 'calendar'): void {
  returnToTab({ pathname: '/market', params: { segment } });
}

/** Opens a notification's screen. Anything but a route of this app is ignored. */
export function openNotificationPath(path: string): void {
  if (/^\/\w/.test(path)) router.push(path as Href);
}
