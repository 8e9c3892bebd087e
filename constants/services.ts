import type { Href } from 'expo-router';

import type { IconName } from './icons';

export const SERVICE_GROUPS = ['investments', 'activities', 'tools'] as const;

interface ServiceDefinition {
  group: (typeof SERVICE_GROUPS)[number];
  href: Href;
  icon: IconName;
  isMemberOnly?: boolean;
}

const CATALOGUE = {
  wealth: { group: 'investments', href: '/wealth', icon: 'wealth', isMemberOnly: true },
  holder: { group: 'investments', href: '/holder', icon: 'holder', isMemberOnly: true },
  income: { group: 'investments', href: '/income', icon: 'coins', isMemberOnly: true },
  dividendTax: { group: 'investments', href: '/dividend-tax', icon: 'tax', isMemberOnly: true },
  priceAlerts: { group: 'investments', href: '/price-alerts', icon: 'target', isMemberOnly: true },
  events: { group: 'activities', href: '/events', icon: 'ticket' },
  demoTrading: { group: 'activities', href: '/demo', icon: 'demo' },
  partnerApps: { group: 'activities', href: '/partners', icon: 'phone' },
  dividendYield: { group: 'tools', href: '/tools/dividend-yield', icon: 'percent' },
  averageCost: { group: 'tools', href: '/tools/average-cost', icon: 'calculator' },
  currency: { group: 'tools', href: '/tools/currency', icon: 'currency' },
} satisfies Record<string, ServiceDefinition>;

/** Members' shortcuts store these keys, so a key must never be renamed. */
export type ServiceKey = keyof typeof CATALOGUE;

export const SERVICES: Record<ServiceKey, ServiceDefinition> = CATALOGUE;
export const SERVICE_KEYS = Object.keys(CATALOGUE) as ServiceKey[];

export function isServiceKey(key: string): key is ServiceKey {
  return SERVICE_KEYS.some((serviceKey) => serviceKey === key);
}
