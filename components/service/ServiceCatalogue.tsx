import { useTranslation } from 'react-i18next';

import { SERVICE_GROUPS, SERVICE_KEYS, SERVICES } from '@/constants/services';

import ServiceLinks from './ServiceLinks';

export default function ServiceCatalogue() {
  const { t } = useTranslation();

  return SERVICE_GROUPS.map((group) => (
    <ServiceLinks
      key={group}
      title={t(`serviceGroups.${group}`)}
      serviceKeys={SERVICE_KEYS.filter((serviceKey) => SERVICES[serviceKey].group === group)}
    />
  ));
}
