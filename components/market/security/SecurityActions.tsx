import { getBangkokDate } from '@tonkla/domain/bangkokTime';
import { calculateTrailingYield, isCashDividend } from '@tonkla/domain/corporateActions';
import { formatPercent } from '@tonkla/domain/numberFormat';
import type { CorporateAction } from '@tonkla/domain/schemas/corporateActions';
import type { Quote } from '@tonkla/domain/schemas/market';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ActionRow from '@/components/market/calendar/ActionRow';
import DetailRow from '@/components/ui/DetailRow';
import EmptyState from '@/components/ui/EmptyState';
import PreviewSection from '@/components/ui/PreviewSection';
import RowGroup from '@/components/ui/RowGroup';
import Section from '@/components/ui/Section';
import { useSecurityActions } from '@/hooks/useCorporateActions';
import { useNow } from '@/hooks/useNow';
import { mapResource } from '@/hooks/useResource';

const DIVIDEND_PREVIEW_COUNT = 4;

interface SecurityActionsProps {
  symbol: string;
  quote: Quote | null | undefined;
}

/** The coming corporate actions and the record of past dividends. */
export default function SecurityActions({ symbol, quote }: SecurityActionsProps) {
  const { t } = useTranslation();
  const today = getBangkokDate(useNow());
  const actions = useSecurityActions(symbol);
  const [isRecordExpanded, setIsRecordExpanded] = useState(false);

  const pastDividends = (actions.data ?? [])
    .filter((action) => isCashDividend(action) && action.exDate < today)
    .reverse();
  const shownDividends = isRecordExpanded ? pastDividends : pastDividends.slice(0, DIVIDEND_PREVIEW_COUNT);
  const renderAction = (action: CorporateAction): ReactElement => <ActionRow key={action.id} action={action} />;

  return (
    <>
      <PreviewSection
        title={t('security.upcomingActions')}
        query={mapResource(actions, (allActions) => allActions.filter((action) => action.exDate >= today))}
        empty={<EmptyState icon="calendar" message={t('security.noUpcomingActions')} />}
        renderItem={renderAction}
      />
      {pastDividends.length > 0 && (
        <Section
          title={t('security.dividendRecord')}
          onAction={shownDividends.length < pastDividends.length ? () => setIsRecordExpanded(true) : undefined}
        >
          <RowGroup>
            <DetailRow
              label={t('security.trailingYield')}
              value={formatPercent(quote && calculateTrailingYield(actions.data ?? [], quote))}
            />
            {shownDividends.map(renderAction)}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
