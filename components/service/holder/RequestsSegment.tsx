import { HOLDER_REQUEST_TYPES, type HolderRequestType } from '@tonkla/domain/schemas/tickets';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { hasStatus } from '@/api/apiError';
import TicketList from '@/components/tickets/TicketList';
import GroupHeading from '@/components/ui/GroupHeading';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import type { IconName } from '@/constants/icons';
import { useHolderRequests } from '@/hooks/useHolder';

const REQUEST_ICONS: Record<HolderRequestType, IconName> = {
  addressChange: 'location',
  bankAccount: 'bank',
  paymentReissue: 'coins',
};

export default function RequestsSegment() {
  const { t } = useTranslation();
  const requests = useHolderRequests();
  const menu = (
    <>
      <RowGroup title={t('holder.newRequest')}>
        {HOLDER_REQUEST_TYPES.map((type) => (
          <ListRow
            key={type}
            icon={REQUEST_ICONS[type]}
            title={t(`tickets.types.${type}`)}
            onPress={() => router.push({ pathname: '/holder/request', params: { type } })}
          />
        ))}
      </RowGroup>
      <GroupHeading title={t('tickets.history')} />
    </>
  );
  return (
    <TicketList
      tickets={requests}
      header={!hasStatus(requests.error, 403) && menu}
      emptyMessage={t('holder.noRequests')}
    />
  );
}
