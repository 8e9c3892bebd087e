import { useTranslation } from 'react-i18next';

import ListSkeleton from '@/components/ui/ListSkeleton';
import QueryScreen from '@/components/ui/QueryScreen';
import ContentDetail from '@/components/watch/detail/ContentDetail';
import { useContentSummary } from '@/hooks/useContent';
import { useIdParam } from '@/hooks/useRouteParams';

export default function ContentScreen() {
  const { t } = useTranslation();
  const content = useContentSummary(useIdParam());
  return (
    <QueryScreen
      title={content.data ? t(`watch.types.${content.data.type}`) : t('tabs.watch')}
      query={content}
      skeleton={<ListSkeleton heroHeight={196} rowCount={2} />}
    >
      {(data) => <ContentDetail content={data} />}
    </QueryScreen>
  );
}
