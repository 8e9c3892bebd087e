import { useTranslation } from 'react-i18next';

import NewsArticle from '@/components/market/news/NewsArticle';
import ListSkeleton from '@/components/ui/ListSkeleton';
import QueryScreen from '@/components/ui/QueryScreen';
import { useNewsItem } from '@/hooks/useNews';
import { useIdParam } from '@/hooks/useRouteParams';

export default function NewsScreen() {
  const { t } = useTranslation();
  const item = useNewsItem(useIdParam());
  return (
    <QueryScreen
      title={t(`news.titles.${item.data?.kind ?? 'news'}`)}
      query={item}
      skeleton={<ListSkeleton heroHeight={200} rowCount={1} />}
    >
      {(data) => <NewsArticle item={data} />}
    </QueryScreen>
  );
}
