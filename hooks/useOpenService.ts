import { router } from 'expo-router';

import { SERVICES, type ServiceKey } from '@/constants/services';

import { useIsMember } from './useSession';

export function useOpenService(): (serviceKey: ServiceKey) => void {
  const isMember = useIsMember();
  return (serviceKey) => {
    const { href, isMemberOnly } = SERVICES[serviceKey];
    router.push(isMemberOnly && !isMember ? '/sign-in' : href);
  };
}
