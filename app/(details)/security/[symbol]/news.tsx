import { useTranslation } from 'react-i18next';

import NewsList from '@/components/market/news/NewsList';
import Screen from '@/components/ui/Screen';
import { useNews } from '@/hooks/useNews';
import { useSymbolParam } from '@/hooks/useRouteParams';

export default function CompanyNewsScreen() {
  const { t } = useTranslation();
  const symbol = useSymbolParam();
  const news = useNews({ symbols: [symbol] });
  return (
    <Screen title={t('security.newsOf', { symbol })} isRefreshable>
      <NewsList news={news} emptyMessage={t('security.noNews')} />
    </Screen>
  );
}
