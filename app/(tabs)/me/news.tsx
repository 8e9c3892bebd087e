import { useTranslation } from 'react-i18next';

import NewsList from '@/components/market/news/NewsList';
import Screen from '@/components/ui/Screen';
import { useFollowedNews } from '@/hooks/useNews';

export default function FollowedNewsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('me.followedNews')} isRefreshable isMemberOnly>
      <NewsList news={useFollowedNews()} emptyMessage={t('me.emptyNews')} />
    </Screen>
  );
}
