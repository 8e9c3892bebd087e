import { useTranslation } from 'react-i18next';

import Markdown from '@/components/ui/Markdown';
import ScrollScreen from '@/components/ui/ScrollScreen';
import { useLanguage } from '@/hooks/useSettings';
import { PRIVACY_NOTICE } from '@/locales/privacyNotice';

export default function PrivacyNoticeScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('more.privacyNotice')}>
      <Markdown>{PRIVACY_NOTICE[useLanguage()]}</Markdown>
    </ScrollScreen>
  );
}
