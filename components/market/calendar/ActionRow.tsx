import { getActionMark } from '@tonkla/domain/corporateActions';
import { formatDate } from '@tonkla/domain/dateFormat';
import { roundDecimal } from '@tonkla/domain/decimal';
import { formatExact } from '@tonkla/domain/numberFormat';
import type { CorporateAction } from '@tonkla/domain/schemas/corporateActions';
import { useTranslation } from 'react-i18next';

import ListRow from '@/components/ui/ListRow';
import TrailingFigure from '@/components/ui/TrailingFigure';
import { useLanguage } from '@/hooks/useSettings';

import ActionMarkTile from './ActionMarkTile';

interface ActionRowProps {
  action: CorporateAction;
  title: string;
  onPress?(): void;
}

/** Shows a factor of 10 as `1 : 10`, and of 0.1 as `10 : 1`. */
function formatSplitRatio(splitFactor: number): string {
  return splitFactor >= 1 ? `1 : ${formatExact(splitFactor)}` : `${formatExact(roundDecimal(1 / splitFactor, 2))} : 1`;
}

export default function ActionRow({ action, title, onPress }: ActionRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const mark = getActionMark(action);
  const { amountPerShare, paymentDate, splitFactor } = action;
  const details = [
    t(`calendar.marks.${mark}.name`),
    splitFactor ? formatSplitRatio(splitFactor) : action.ratio,
    paymentDate && t('calendar.paidOn', { date: formatDate(paymentDate, language) }),
  ];
  return (
    <ListRow
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<ActionMarkTile mark={mark} />}
      trailing={
        amountPerShare === null ? undefined : (
          <TrailingFigure value={formatExact(amountPerShare, 2)} caption={t('units.bahtPerShare')} />
        )
      }
      onPress={onPress}
    />
  );
}
