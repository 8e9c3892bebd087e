import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SERVICES, type ServiceKey } from '@/constants/services';

import { useMemberGuard } from './useSession';

export function useOpenService(): (serviceKey: ServiceKey) => void {
  const { t } = useTranslation();
  const guardMember = useMemberGuard();

  return (serviceKey) => {
    const { href, isMemberOnly } = SERVICES[serviceKey];
    const openScreen = (): void => router.push(href);
    if (isMemberOnly) guardMember(openScreen, { title: t(`services.${serviceKey}.name`), onPress: openScreen });
    else openScreen();
  };
}
