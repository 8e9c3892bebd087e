import { useTranslation } from 'react-i18next';

import Markdown from '@/components/ui/Markdown';
import ScrollScreen from '@/components/ui/ScrollScreen';
import { useLanguage } from '@/hooks/useSettings';
import { USER_GUIDE } from '@/locales/userGuide';

export default function GuideScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('more.guide')}>
      <Markdown>{USER_GUIDE[useLanguage()]}</Markdown>
    </ScrollScreen>
  );
}
