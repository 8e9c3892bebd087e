import { formatDateTime } from '@tonkla/domain/dateFormat';
import type { NewsItem } from '@tonkla/domain/schemas/news';
import { useTranslation } from 'react-i18next';

import RelatedSecurities from '@/components/market/RelatedSecurities';
import Chip from '@/components/ui/Chip';
import Column from '@/components/ui/Column';
import Notice from '@/components/ui/Notice';
import Text from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { useLanguage } from '@/hooks/useSettings';

import { SEVERITY_APPEARANCES } from './severity';

interface NewsArticleProps {
  item: NewsItem;
}

export default function NewsArticle({ item }: NewsArticleProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  return (
    <>
      <Column gap="sm" align="flex-start">
        {item.kind === 'alert' && (
          <Chip {...SEVERITY_APPEARANCES[item.severity]} label={t(`news.severities.${item.severity}`)} />
        )}
        <Text role="heading" aria-level={2} variant="headline" selectable>
          {item.title}
        </Text>
        <Text color="secondaryText">{formatDateTime(item.publishedAt, language)}</Text>
      </Column>
      {item.endsAt !== null && (
        <Notice
          icon="clock"
          tone="neutral"
          title={t(new Date(item.endsAt) > now ? 'news.appliesUntil' : 'news.endedAt', {
            time: formatDateTime(item.endsAt, language),
          })}
        />
      )}
      {item.body !== '' && (
        <Text variant="paragraph" selectable>
          {item.body}
        </Text>
      )}
      {item.symbols.length > 0 && <RelatedSecurities symbols={item.symbols} />}
    </>
  );
}
