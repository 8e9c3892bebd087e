import type { CalendarDate } from '@tonkla/domain/bangkokTime';
import { formatDate, formatDatePattern } from '@tonkla/domain/dateFormat';
import { sumNetIncome } from '@tonkla/domain/income';
import { formatBaht } from '@tonkla/domain/numberFormat';
import type { IncomeEntry } from '@tonkla/domain/schemas/holder';
import { useTranslation } from 'react-i18next';

import Column from '@/components/ui/Column';
import GroupHeading from '@/components/ui/GroupHeading';
import ListRow from '@/components/ui/ListRow';
import Row from '@/components/ui/Row';
import RowGroup from '@/components/ui/RowGroup';
import Text from '@/components/ui/Text';
import TrailingFigure from '@/components/ui/TrailingFigure';
import { useAmountMask, useLanguage } from '@/hooks/useSettings';

interface IncomeMonthProps {
  /** The month's first day. */
  month: CalendarDate;
  entries: IncomeEntry[];
}

export default function IncomeMonth({ month, entries }: IncomeMonthProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const maskAmount = useAmountMask();

  function describeEntry({ type, payDate, lastDayToBuy }: IncomeEntry): string {
    const payment = `${t(`holder.paymentTypes.${type}`)} · ${payDate ? formatDate(payDate, language) : t('income.datePending')}`;
    return lastDayToBuy
      ? `${payment}\n${t('income.lastDayToBuy', { date: formatDate(lastDayToBuy, language) })}`
      : payment;
  }

  return (
    <Column gap="sm">
      <Row isSpread>
        <GroupHeading title={formatDatePattern(month, 'MMMM yyyy', language)} />
        <Text variant="bodyStrong">
          {entries.some((entry) => entry.isEstimate) && '~'}
          {maskAmount(formatBaht(sumNetIncome(entries)))}
        </Text>
      </Row>
      <RowGroup>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            icon={entry.isEstimate ? 'clock' : 'coins'}
            tone={entry.isEstimate ? 'warning' : 'up'}
            title={entry.symbol}
            subtitle={describeEntry(entry)}
            trailing={
              <TrailingFigure
                value={maskAmount(formatBaht(entry.net))}
                caption={t(entry.isEstimate ? 'income.estimate' : 'income.paid')}
                captionTone={entry.isEstimate ? 'warning' : 'up'}
              />
            }
          />
        ))}
      </RowGroup>
    </Column>
  );
}
