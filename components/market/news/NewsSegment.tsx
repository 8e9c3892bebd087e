import type { NewsKind } from '@tonkla/domain/schemas/news';
import { useTranslation } from 'react-i18next';

import { useNews } from '@/hooks/useNews';

import NewsList from './NewsList';

interface NewsSegmentProps {
  kind: NewsKind;
}

export default function NewsSegment({ kind }: NewsSegmentProps) {
  const { t } = useTranslation();
  return <NewsList news={useNews({ kind })} emptyMessage={t(`news.empty.${kind}`)} />;
}
