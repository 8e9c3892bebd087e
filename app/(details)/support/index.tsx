import { useTranslation } from 'react-i18next';

import TicketList from '@/components/tickets/TicketList';
import Button from '@/components/ui/Button';
import Screen from '@/components/ui/Screen';
import { useSupportRequests } from '@/hooks/useSupport';
import { openSupportForm } from '@/utils/navigation';

export default function SupportScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('support.title')} isRefreshable isMemberOnly>
      <TicketList
        tickets={useSupportRequests()}
        emptyMessage={t('support.empty')}
        header={<Button icon="edit-3" label={t('support.write')} onPress={openSupportForm} />}
      />
    </Screen>
  );
}
