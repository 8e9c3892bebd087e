import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import PreviewSection from '@/components/ui/PreviewSection';
import ContentRow from '@/components/watch/ContentRow';
import { useFollowedContent } from '@/hooks/useLearning';

import EmptyLearning from './EmptyLearning';

export default function LearningSection() {
  const { t } = useTranslation();
  return (
    <PreviewSection
      title={t('me.learning')}
      query={useFollowedContent()}
      maxItemCount={3}
      empty={<EmptyLearning />}
      renderItem={(content) => <ContentRow key={content.id} content={content} />}
      onSeeAll={() => router.push('/me/learning')}
    />
  );
}
