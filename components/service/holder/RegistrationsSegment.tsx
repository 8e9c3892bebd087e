import { formatDate } from '@tonkla/domain/dateFormat';
import { formatExact } from '@tonkla/domain/numberFormat';
import type { HolderRegistration } from '@tonkla/domain/schemas/holder';
import { shortenCompanyName } from '@tonkla/domain/securities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '@/components/ui/EmptyState';
import FigureRow from '@/components/ui/FigureRow';
import IconTile from '@/components/ui/IconTile';
import LongList from '@/components/ui/LongList';
import { useHolderRegistrations } from '@/hooks/useHolder';
import { useAmountMask, useLanguage } from '@/hooks/useSettings';
import { openSupportForm } from '@/utils/navigation';

export default function RegistrationsSegment() {
  const { t } = useTranslation();
  const language = useLanguage();
  const maskAmount = useAmountMask();

  function renderRegistration({ symbol, name, units, holderNumber, registeredOn }: HolderRegistration): ReactElement {
    return (
      <FigureRow
        leading={<IconTile icon="holder" />}
        title={symbol}
        value={t('units.units', { amount: maskAmount(formatExact(units)) })}
        lines={[
          name !== symbol && { label: shortenCompanyName(name) },
          holderNumber !== null && { label: t('holder.number'), value: holderNumber },
          registeredOn !== null && { label: t('holder.since'), value: formatDate(registeredOn, language) },
        ]}
      />
    );
  }

  return (
    <LongList
      query={useHolderRegistrations()}
      getKey={(registration) => registration.id}
      renderItem={renderRegistration}
      empty={
        <EmptyState
          icon="holder"
          message={t('holder.noRegistrations')}
          actionLabel={t('support.write')}
          onAction={openSupportForm}
        />
      }
    />
  );
}
