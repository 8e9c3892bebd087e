import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Avatar from '@/components/ui/Avatar';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import { useUser } from '@/hooks/useAccount';
import { useIsMember } from '@/hooks/useSession';

export default function AccountCard() {
  const { t } = useTranslation();
  const isMember = useIsMember();
  const user = useUser().data;
  const displayName = user?.displayName ?? t('profile.title');
  return (
    <RowGroup>
      {isMember ? (
        <ListRow
          leading={<Avatar name={displayName} />}
          title={displayName}
          subtitle={user?.email}
          lineLimit={2}
          onPress={() => router.push('/more/profile')}
        />
      ) : (
        <ListRow
          icon="signIn"
          title={t('auth.signIn')}
          subtitle={t('more.visitorHint')}
          onPress={() => router.push('/sign-in')}
        />
      )}
    </RowGroup>
  );
}
