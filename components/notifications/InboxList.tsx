import { formatDateTime } from '@tonkla/domain/dateFormat';
import type { InboxItem } from '@tonkla/domain/schemas/notifications';
import { useTranslation } from 'react-i18next';

import Caption from '@/components/ui/Caption';
import Chip from '@/components/ui/Chip';
import EmptyState from '@/components/ui/EmptyState';
import ListRow from '@/components/ui/ListRow';
import LongList from '@/components/ui/LongList';
import OnlineButton from '@/components/ui/OnlineButton';
import Row from '@/components/ui/Row';
import { useInbox, useMarkRead, useUnreadCount } from '@/hooks/useNotifications';
import { useLanguage } from '@/hooks/useSettings';
import { ignoreError } from '@/utils/ignoreError';
import { openNotificationPath } from '@/utils/navigation';

import { NOTIFICATION_APPEARANCES } from './appearances';

export default function InboxList() {
  const { t } = useTranslation();
  const language = useLanguage();
  const inbox = useInbox();
  const markAllRead = useMarkRead();
  const markOneRead = useMarkRead(ignoreError);
  const hasUnread = useUnreadCount() > 0;
  const newestId = inbox.data?.[0]?.id;

  function openItem({ id, isRead, path }: InboxItem): void {
    if (!isRead) markOneRead.run({ id });
    openNotificationPath(path);
  }

  return (
    <LongList
      query={inbox}
      getKey={(item) => item.id}
      empty={<EmptyState icon="bell" message={t('notifications.empty')} />}
      header={
        hasUnread &&
        newestId !== undefined && (
          <OnlineButton
            isCompact
            variant="secondary"
            icon="check"
            label={t('notifications.markAllRead')}
            isBusy={markAllRead.isPending}
            onPress={() => markAllRead.run({ throughId: newestId })}
          />
        )
      }
      renderItem={(item) => (
        <ListRow
          {...NOTIFICATION_APPEARANCES[item.kind]}
          title={item.title}
          subtitle={item.body}
          onPress={() => openItem(item)}
        >
          <Row isWrapping>
            {!item.isRead && <Chip tone="accent" label={t('notifications.unread')} />}
            <Caption>{formatDateTime(item.createdAt, language)}</Caption>
          </Row>
        </ListRow>
      )}
    />
  );
}
