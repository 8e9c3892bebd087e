import { useTranslation } from 'react-i18next';

import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import { type ServiceKey, SERVICES } from '@/constants/services';
import { useOpenService } from '@/hooks/useOpenService';

const GROUP_TONES = { investments: 'accent', activities: 'info', tools: 'up' } as const;

interface ServiceLinksProps {
  title?: string;
  serviceKeys: ServiceKey[];
}

export default function ServiceLinks({ title, serviceKeys }: ServiceLinksProps) {
  const { t } = useTranslation();
  const openService = useOpenService();

  return (
    <RowGroup title={title}>
      {serviceKeys.map((serviceKey) => (
        <ListRow
          key={serviceKey}
          icon={SERVICES[serviceKey].icon}
          tone={GROUP_TONES[SERVICES[serviceKey].group]}
          title={t(`services.${serviceKey}.name`)}
          subtitle={t(`services.${serviceKey}.summary`)}
          onPress={() => openService(serviceKey)}
        />
      ))}
    </RowGroup>
  );
}
