import type { CalendarDate } from '@tonkla/domain/bangkokTime';
import { formatDatePattern } from '@tonkla/domain/dateFormat';
import { sumNetIncome } from '@tonkla/domain/income';
import { formatBaht } from '@tonkla/domain/numberFormat';
import type { IncomeEntry } from '@tonkla/domain/schemas/holder';

import Column from '@/components/ui/Column';
import GroupHeading from '@/components/ui/GroupHeading';
import Row from '@/components/ui/Row';
import RowGroup from '@/components/ui/RowGroup';
import Text from '@/components/ui/Text';
import { useAmountMask, useLanguage } from '@/hooks/useSettings';

import IncomeRow from './IncomeRow';

interface IncomeMonthProps {
  /** The month's first day. */
  month: CalendarDate;
  entries: IncomeEntry[];
}

export default function IncomeMonth({ month, entries }: IncomeMonthProps) {
  const language = useLanguage();
  const maskAmount = useAmountMask();

  return (
    <Column gap="sm">
      <Row isSpread isWrapping>
        <GroupHeading title={formatDatePattern(month, 'MMMM yyyy', language)} />
        {entries.some((entry) => entry.status !== 'overdue') && (
          <Text variant="bodyStrong">
            {entries.some((entry) => entry.status === 'estimate') && '≈ '}
            {maskAmount(formatBaht(sumNetIncome(entries, 'paid', 'estimate')))}
          </Text>
        )}
      </Row>
      <RowGroup>
        {entries.map((entry) => (
          <IncomeRow key={entry.id} entry={entry} />
        ))}
      </RowGroup>
    </Column>
  );
}
