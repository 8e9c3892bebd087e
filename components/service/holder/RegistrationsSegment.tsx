import { formatDate } from '@tonkla/domain/dateFormat';
import { formatExact } from '@tonkla/domain/numberFormat';
import type { HolderRegistration } from '@tonkla/domain/schemas/holder';
import { shortenCompanyName } from '@tonkla/domain/securities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '@/components/ui/EmptyState';
import ListRow from '@/components/ui/ListRow';
import LongList from '@/components/ui/LongList';
import TrailingFigure from '@/components/ui/TrailingFigure';
import { useHolderRegistrations } from '@/hooks/useHolder';
import { useAmountMask, useLanguage } from '@/hooks/useSettings';

export default function RegistrationsSegment() {
  const { t } = useTranslation();
  const language = useLanguage();
  const maskAmount = useAmountMask();

  function renderRegistration({ symbol, name, units, holderNumber, registeredOn }: HolderRegistration): ReactElement {
    const details = [
      name !== symbol && shortenCompanyName(name),
      holderNumber && t('holder.number', { holderNumber }),
      registeredOn && t('holder.since', { date: formatDate(registeredOn, language) }),
    ];
    return (
      <ListRow
        icon="holder"
        title={symbol}
        subtitle={details.filter(Boolean).join('\n')}
        trailing={<TrailingFigure value={maskAmount(formatExact(units))} caption={t('wealth.units')} />}
      />
    );
  }

  return (
    <LongList
      query={useHolderRegistrations()}
      getKey={(registration) => registration.id}
      renderItem={renderRegistration}
      empty={<EmptyState icon="holder" message={t('holder.noRegistrations')} />}
    />
  );
}
