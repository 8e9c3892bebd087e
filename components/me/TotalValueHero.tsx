import { formatDateTime } from '@tonkla/domain/dateFormat';
import { formatBaht } from '@tonkla/domain/numberFormat';
import type { Portfolio } from '@tonkla/domain/schemas/wealth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import AmountHero from '@/components/ui/AmountHero';
import Column from '@/components/ui/Column';
import HeroPill from '@/components/ui/HeroPill';
import IconButton from '@/components/ui/IconButton';
import Row from '@/components/ui/Row';
import { useAmountMask, useLanguage } from '@/hooks/useSettings';

import HideAmountsButton from './HideAmountsButton';

interface TotalValueHeroProps {
  portfolio: Portfolio;
  /** Controls beside the one that hides amounts. */
  actions?: ReactNode;
  onOpen?(): void;
}

export default function TotalValueHero({ portfolio: { total, asOf }, actions, onOpen }: TotalValueHeroProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const maskAmount = useAmountMask();
  return (
    <AmountHero
      label={t('wealth.total')}
      amount={maskAmount(formatBaht(total))}
      actions={
        <Row gap="xs">
          <HideAmountsButton />
          {actions}
        </Row>
      }
    >
      <Row isSpread>
        <Column isFlexible>
          {asOf !== null && <HeroPill label={t('common.asOf', { time: formatDateTime(asOf, language) })} />}
        </Column>
        {onOpen && <IconButton variant="hero" icon="arrow-right" label={t('wealth.open')} onPress={onOpen} />}
      </Row>
    </AmountHero>
  );
}
