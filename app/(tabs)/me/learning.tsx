import { useTranslation } from 'react-i18next';

import EmptyLearning from '@/components/me/EmptyLearning';
import LongList from '@/components/ui/LongList';
import Screen from '@/components/ui/Screen';
import ContentRow from '@/components/watch/ContentRow';
import { useFollowedContent } from '@/hooks/useLearning';

export default function LearningScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('me.learning')} isRefreshable isMemberOnly>
      <LongList
        query={useFollowedContent()}
        getKey={(content) => content.id}
        renderItem={(content) => <ContentRow content={content} />}
        empty={<EmptyLearning />}
      />
    </Screen>
  );
}
