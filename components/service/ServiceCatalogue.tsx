import { useTranslation } from 'react-i18next';

import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import { SERVICES, SERVICE_GROUPS, SERVICE_KEYS } from '@/constants/services';
import { useOpenService } from '@/hooks/useOpenService';

const GROUP_TONES = { investments: 'accent', activities: 'info', tools: 'up' } as const;

export default function ServiceCatalogue() {
  const { t } = useTranslation();
  const openService = useOpenService();
  return SERVICE_GROUPS.map((group) => (
    <RowGroup key={group} title={t(`serviceGroups.${group}`)}>
      {SERVICE_KEYS.filter((serviceKey) => SERVICES[serviceKey].group === group).map((serviceKey) => (
        <ListRow
          key={serviceKey}
          icon={SERVICES[serviceKey].icon}
          tone={GROUP_TONES[group]}
          title={t(`services.${serviceKey}.name`)}
          subtitle={t(`services.${serviceKey}.summary`)}
          onPress={() => openService(serviceKey)}
        />
      ))}
    </RowGroup>
  ));
}
