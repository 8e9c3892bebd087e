import { useTranslation } from 'react-i18next';

import TabScreen from '@/components/app/TabScreen';
import CalendarPanel from '@/components/market/calendar/CalendarPanel';
import NewsSegment from '@/components/market/news/NewsSegment';
import OverviewSegment from '@/components/market/overview/OverviewSegment';
import SecurityFinder from '@/components/market/prices/SecurityFinder';
import RankingsSegment from '@/components/market/RankingsSegment';
import Segments from '@/components/ui/Segments';
import Toolbar from '@/components/ui/Toolbar';
import { useSegmentParam } from '@/hooks/useRouteParams';
import { openSecurity } from '@/utils/navigation';

const SEGMENTS = ['overview', 'prices', 'top', 'news', 'alerts', 'calendar'] as const;

export default function MarketScreen() {
  const { t } = useTranslation();
  const [segment, setSegment] = useSegmentParam(SEGMENTS);
  return (
    <TabScreen title={t('tabs.market')} isRefreshable>
      <Toolbar>
        <Segments
          label={t('tabs.market')}
          values={SEGMENTS}
          selected={segment}
          getLabel={(value) => t(`market.segments.${value}`)}
          onSelect={setSegment}
        />
      </Toolbar>
      {segment === 'overview' && <OverviewSegment />}
      {segment === 'prices' && <SecurityFinder onSelect={openSecurity} />}
      {segment === 'top' && <RankingsSegment />}
      {segment === 'news' && <NewsSegment kind="news" />}
      {segment === 'alerts' && <NewsSegment kind="alert" />}
      {segment === 'calendar' && <CalendarPanel />}
    </TabScreen>
  );
}
