import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import LanguagePill from '@/components/app/LanguagePill';
import SignInActions from '@/components/auth/SignInActions';
import SignInIntroduction from '@/components/auth/SignInIntroduction';
import IconButton from '@/components/ui/IconButton';
import ScreenFrame from '@/components/ui/ScreenFrame';
import TitleBar from '@/components/ui/TitleBar';
import { goBack } from '@/utils/navigation';

export default function SignInScreen() {
  const { t } = useTranslation();
  const cancelButton = router.canGoBack() && <IconButton icon="x" label={t('common.cancel')} onPress={goBack} />;
  return (
    <ScreenFrame header={<TitleBar title={t('auth.signIn')} leading={cancelButton} trailing={<LanguagePill />} />}>
      <SignInIntroduction />
      <SignInActions />
    </ScreenFrame>
  );
}
