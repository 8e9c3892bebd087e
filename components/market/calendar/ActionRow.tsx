import { getBangkokDate } from '@tonkla/domain/bangkokTime';
import { findLastDayToBuy, getActionMark } from '@tonkla/domain/corporateActions';
import { formatDate, formatDatePattern } from '@tonkla/domain/dateFormat';
import { roundDecimal } from '@tonkla/domain/decimal';
import { formatExact } from '@tonkla/domain/numberFormat';
import type { CorporateAction } from '@tonkla/domain/schemas/corporateActions';
import { useTranslation } from 'react-i18next';

import FigureRow from '@/components/ui/FigureRow';
import { useTradingCalendar } from '@/hooks/useMarket';
import { useNow } from '@/hooks/useNow';
import { useLanguage } from '@/hooks/useSettings';
import { openSecurity } from '@/utils/navigation';

import ActionMarkTile from './ActionMarkTile';

interface ActionRowProps {
  action: CorporateAction;
  /** For a list of several securities, in which each row is titled by its symbol and opens it. */
  isLinked?: boolean;
}

export default function ActionRow({ action, isLinked = false }: ActionRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const calendar = useTradingCalendar();
  const today = getBangkokDate(useNow());
  const { symbol, exDate, amountPerShare, paymentDate, ratio, splitFactor } = action;
  const mark = getActionMark(action);
  const name = t(`calendar.marks.${mark}.name`);
  const amount =
    amountPerShare === null ? undefined : t('units.bahtPerShare', { amount: formatExact(amountPerShare, 2) });
  const lastDayToBuy = exDate > today ? findLastDayToBuy(action, calendar) : null;

  function describeSplit(factor: number): string {
    const [oldCount, newCount] = factor >= 1 ? [1, factor] : [roundDecimal(1 / factor, 2), 1];
    return t('calendar.splitRatio', { oldCount: formatExact(oldCount), newCount: formatExact(newCount) });
  }

  return (
    <FigureRow
      leading={<ActionMarkTile mark={mark} />}
      title={isLinked ? symbol : name}
      // The amount of a rights offering is paid by the shareholder, and must not look like income.
      value={mark === 'XR' ? undefined : amount}
      lines={[
        isLinked && { label: name },
        splitFactor !== null && { label: describeSplit(splitFactor) },
        splitFactor === null && ratio !== null && { label: t('calendar.ratio'), value: ratio },
        mark === 'XR' && amount !== undefined && { label: t('calendar.subscriptionPrice'), value: amount },
        lastDayToBuy !== null && {
          label: t('calendar.lastDayToBuy'),
          value:
            lastDayToBuy === today
              ? t('calendar.today', { date: formatDatePattern(today, 'd MMM', language) })
              : formatDate(lastDayToBuy, language),
          tone: 'accent',
        },
        !isLinked && { label: t('calendar.exDate'), value: formatDate(exDate, language) },
        paymentDate !== null && { label: t('calendar.payDate'), value: formatDate(paymentDate, language) },
      ]}
      onPress={isLinked ? () => openSecurity(symbol) : undefined}
    />
  );
}
