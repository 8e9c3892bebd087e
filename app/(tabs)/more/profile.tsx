import { useTranslation } from 'react-i18next';

import ProfileForm from '@/components/more/ProfileForm';
import QueryScreen from '@/components/ui/QueryScreen';
import { useUser } from '@/hooks/useAccount';

export default function ProfileScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('profile.title')} query={useUser({ isBackground: false })} isMemberOnly>
      {(user) => <ProfileForm user={user} />}
    </QueryScreen>
  );
}
