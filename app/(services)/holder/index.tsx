import { useTranslation } from 'react-i18next';

import PaymentsSegment from '@/components/service/holder/PaymentsSegment';
import RegistrationsSegment from '@/components/service/holder/RegistrationsSegment';
import RequestsSegment from '@/components/service/holder/RequestsSegment';
import Screen from '@/components/ui/Screen';
import Segments from '@/components/ui/Segments';
import Toolbar from '@/components/ui/Toolbar';
import { useSegmentParam } from '@/hooks/useRouteParams';

const SEGMENTS = ['registrations', 'payments', 'requests'] as const;

export default function HolderScreen() {
  const { t } = useTranslation();
  const [segment, setSegment] = useSegmentParam(SEGMENTS);
  return (
    <Screen title={t('services.holder.name')} isRefreshable isMemberOnly>
      <Toolbar>
        <Segments
          label={t('services.holder.name')}
          values={SEGMENTS}
          selected={segment}
          getLabel={(value) => t(`holder.segments.${value}`)}
          onSelect={setSegment}
        />
      </Toolbar>
      {segment === 'registrations' && <RegistrationsSegment />}
      {segment === 'payments' && <PaymentsSegment />}
      {segment === 'requests' && <RequestsSegment />}
    </Screen>
  );
}
