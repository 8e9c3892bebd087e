import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import { useMemberGuard } from '@/hooks/useSession';

export default function MoreMenu() {
  const { t } = useTranslation();
  const guardMember = useMemberGuard();
  const openAsMember = (href: Href): void => guardMember(() => router.push(href));
  return (
    <>
      <RowGroup title={t('more.account')}>
        <ListRow icon="me" title={t('profile.title')} onPress={() => openAsMember('/more/profile')} />
        <ListRow
          icon="bell"
          title={t('notifications.settings')}
          onPress={() => openAsMember('/more/notification-settings')}
        />
        <ListRow icon="shield" title={t('privacy.title')} onPress={() => openAsMember('/more/privacy')} />
        <ListRow icon="delete" title={t('deletion.title')} onPress={() => openAsMember('/more/deletion')} />
      </RowGroup>
      <RowGroup title={t('more.help')}>
        <ListRow icon="book" tone="info" title={t('more.guide')} onPress={() => router.push('/more/guide')} />
        <ListRow icon="support" tone="info" title={t('support.title')} onPress={() => openAsMember('/support')} />
        <ListRow icon="wifi" tone="info" title={t('wifi.title')} onPress={() => router.push('/more/wifi')} />
        <ListRow icon="channels" tone="info" title={t('more.channels')} onPress={() => router.push('/more/channels')} />
        <ListRow
          icon="document"
          tone="info"
          title={t('more.privacyNotice')}
          onPress={() => router.push('/more/privacy-notice')}
        />
      </RowGroup>
    </>
  );
}
