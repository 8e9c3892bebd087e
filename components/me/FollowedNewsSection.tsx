import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import NewsRow from '@/components/market/news/NewsRow';
import EmptyState from '@/components/ui/EmptyState';
import PreviewSection from '@/components/ui/PreviewSection';
import { useFollowedNews } from '@/hooks/useNews';
import { openMarketSegment } from '@/utils/navigation';

const PREVIEW_COUNT = 3;

export default function FollowedNewsSection() {
  const { t } = useTranslation();
  return (
    <PreviewSection
      title={t('me.followedNews')}
      query={useFollowedNews(PREVIEW_COUNT)}
      empty={
        <EmptyState
          icon="news"
          message={t('me.emptyNews')}
          actionLabel={t('me.readMarketNews')}
          onAction={() => openMarketSegment('news')}
        />
      }
      renderItem={(item) => <NewsRow key={item.id} item={item} />}
      onSeeAll={() => router.push('/me/news')}
    />
  );
}
