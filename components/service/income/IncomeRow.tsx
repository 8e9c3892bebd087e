import { formatDate } from '@tonkla/domain/dateFormat';
import { formatBaht, formatExact } from '@tonkla/domain/numberFormat';
import type { IncomeEntry, IncomeStatus } from '@tonkla/domain/schemas/holder';
import { useTranslation } from 'react-i18next';

import FigureRow from '@/components/ui/FigureRow';
import IconTile from '@/components/ui/IconTile';
import Text from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { useAmountMask, useLanguage } from '@/hooks/useSettings';
import { openReissueRequest, openSecurity } from '@/utils/navigation';

const APPEARANCES: Record<IncomeStatus, { icon: IconName; tone: Tone }> = {
  paid: { icon: 'coins', tone: 'up' },
  estimate: { icon: 'clock', tone: 'warning' },
  overdue: { icon: 'warning', tone: 'down' },
};

interface IncomeRowProps {
  entry: IncomeEntry;
}

export default function IncomeRow({ entry }: IncomeRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const maskAmount = useAmountMask();
  const { symbol, type, status, date, payDate, lastDayToBuy, basis } = entry;
  const appearance = APPEARANCES[status];

  const grossLabel = basis
    ? `${maskAmount(formatExact(basis.units))} × ${formatExact(basis.amountPerShare, 2)}`
    : t(`holder.paymentTypes.${type}`);

  function openEntry(): void {
    if (status === 'overdue') openReissueRequest(`${symbol} ${formatDate(date, language)}`);
    else openSecurity(symbol);
  }

  return (
    <FigureRow
      leading={<IconTile {...appearance} />}
      title={symbol}
      value={maskAmount(formatBaht(entry.net))}
      lines={[
        {
          label: payDate ? formatDate(payDate, language) : t('income.datePending'),
          value: t(`income.statuses.${status}`),
          tone: appearance.tone,
        },
        { label: grossLabel, value: maskAmount(formatBaht(entry.gross)) },
        { label: t('tax.withheld'), value: maskAmount(formatBaht(-entry.taxWithheld)) },
        status !== 'paid' &&
          lastDayToBuy !== null && { label: t('calendar.lastDayToBuy'), value: formatDate(lastDayToBuy, language) },
      ]}
      // An entry without a last day to buy may be of a bond or fund that has no screen.
      onPress={lastDayToBuy === null ? undefined : openEntry}
    >
      {status === 'overdue' && (
        <Text variant="captionStrong" color="accentText">
          {t('income.askDepository')}
        </Text>
      )}
    </FigureRow>
  );
}
