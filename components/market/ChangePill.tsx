import { formatSignedAmount, formatSignedPercent, getDirection } from '@tonkla/domain/numberFormat';
import type { Quote } from '@tonkla/domain/schemas/market';

import Chip from '@/components/ui/Chip';

type ChangePillProps = Pick<Quote, 'change' | 'changePct'>;

export default function ChangePill({ change, changePct }: ChangePillProps) {
  const percentage = changePct === null ? '' : ` (${formatSignedPercent(changePct)})`;
  return <Chip tone={getDirection(change)} label={formatSignedAmount(change) + percentage} />;
}
