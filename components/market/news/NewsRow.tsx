import { formatDateTime } from '@tonkla/domain/dateFormat';
import type { NewsItem } from '@tonkla/domain/schemas/news';
import { useTranslation } from 'react-i18next';

import Caption from '@/components/ui/Caption';
import Chip from '@/components/ui/Chip';
import ListRow from '@/components/ui/ListRow';
import Row from '@/components/ui/Row';
import { useLanguage } from '@/hooks/useSettings';
import { openNewsItem } from '@/utils/navigation';

import { SEVERITY_APPEARANCES } from './severity';

const MAX_SYMBOL_COUNT = 3;

interface NewsRowProps {
  item: NewsItem;
}

export default function NewsRow({ item }: NewsRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <ListRow title={item.title} lineLimit={3} onPress={() => openNewsItem(item.id)}>
      <Row gap="xs" isWrapping>
        {item.kind === 'alert' && (
          <Chip {...SEVERITY_APPEARANCES[item.severity]} label={t(`news.severities.${item.severity}`)} />
        )}
        {item.symbols.slice(0, MAX_SYMBOL_COUNT).map((symbol) => (
          <Chip key={symbol} tone="accent" label={symbol} />
        ))}
        <Caption>{formatDateTime(item.publishedAt, language)}</Caption>
      </Row>
    </ListRow>
  );
}
