import { useTranslation } from 'react-i18next';

import EventDetail from '@/components/service/events/EventDetail';
import ListSkeleton from '@/components/ui/ListSkeleton';
import QueryScreen from '@/components/ui/QueryScreen';
import { useExchangeEvent } from '@/hooks/useEvents';
import { useIdParam } from '@/hooks/useRouteParams';

export default function EventScreen() {
  const { t } = useTranslation();
  const event = useExchangeEvent(useIdParam());
  return (
    <QueryScreen title={t('events.detailTitle')} query={event} skeleton={<ListSkeleton heroHeight={72} rowCount={3} />}>
      {(data) => <EventDetail event={data} />}
    </QueryScreen>
  );
}
