import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import SupportForm from '@/components/more/SupportForm';
import ScrollScreen from '@/components/ui/ScrollScreen';

export default function NewSupportRequestScreen() {
  const { t } = useTranslation();
  const { subject } = useLocalSearchParams<{ subject?: string }>();
  return (
    <ScrollScreen title={t('support.write')} isMemberOnly>
      <SupportForm initialSubject={subject} />
    </ScrollScreen>
  );
}
