import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import NewsRow from '@/components/market/news/NewsRow';
import EmptyState from '@/components/ui/EmptyState';
import PreviewSection from '@/components/ui/PreviewSection';
import RowGroup from '@/components/ui/RowGroup';
import Section from '@/components/ui/Section';
import ContentRow from '@/components/watch/ContentRow';
import { useContentFeed } from '@/hooks/useContent';
import { useNews } from '@/hooks/useNews';

const PREVIEW_COUNT = 3;

interface CompanyNewsProps {
  symbol: string;
}

/** A company's latest news and earnings calls. */
export default function CompanyNews({ symbol }: CompanyNewsProps) {
  const { t } = useTranslation();
  const news = useNews({ symbols: [symbol], limit: PREVIEW_COUNT });
  const calls = useContentFeed({ symbol, type: 'earningsCall' }).data ?? [];
  return (
    <>
      <PreviewSection
        title={t('security.news')}
        query={news}
        empty={<EmptyState icon="news" message={t('security.noNews')} />}
        renderItem={(item) => <NewsRow key={item.id} item={item} />}
        onSeeAll={() => router.push({ pathname: '/security/[symbol]/news', params: { symbol } })}
      />
      {calls.length > 0 && (
        <Section title={t('security.earningsCalls')}>
          <RowGroup>
            {calls.slice(0, PREVIEW_COUNT).map((content) => (
              <ContentRow key={content.id} content={content} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
