import { useTranslation } from 'react-i18next';

import DeletionRequestPanel from '@/components/more/DeletionRequestPanel';
import ScrollScreen from '@/components/ui/ScrollScreen';

export default function DeletionScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('deletion.title')} isMemberOnly>
      <DeletionRequestPanel />
    </ScrollScreen>
  );
}
