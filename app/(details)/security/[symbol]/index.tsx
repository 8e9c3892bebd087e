import FollowStar from '@/components/market/security/FollowStar';
import SecurityDetail from '@/components/market/security/SecurityDetail';
import ListSkeleton from '@/components/ui/ListSkeleton';
import QueryScreen from '@/components/ui/QueryScreen';
import { useSecurity } from '@/hooks/useMarket';
import { useQuote } from '@/hooks/useQuotes';
import { useSymbolParam } from '@/hooks/useRouteParams';

export default function SecurityScreen() {
  const symbol = useSymbolParam();
  const security = useSecurity(symbol);
  const quote = useQuote(symbol);
  return (
    <QueryScreen
      title={symbol}
      query={security}
      actions={security.data && <FollowStar security={security.data} />}
      skeleton={<ListSkeleton heroHeight={320} rowCount={3} />}
    >
      {(data) => <SecurityDetail security={data} quote={quote} />}
    </QueryScreen>
  );
}
