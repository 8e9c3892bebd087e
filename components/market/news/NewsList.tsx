import type { NewsItem } from '@tonkla/domain/schemas/news';

import EmptyState from '@/components/ui/EmptyState';
import LongList from '@/components/ui/LongList';
import type { ListResource } from '@/hooks/usePagedResource';

import NewsRow from './NewsRow';

interface NewsListProps {
  news: ListResource<NewsItem>;
  emptyMessage: string;
}

export default function NewsList({ news, emptyMessage }: NewsListProps) {
  return (
    <LongList
      query={news}
      getKey={(item) => item.id}
      renderItem={(item) => <NewsRow item={item} />}
      empty={<EmptyState icon="news" message={emptyMessage} />}
    />
  );
}
