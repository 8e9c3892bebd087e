import { normalizeSearchText } from '@tonkla/domain/symbols';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '@/components/ui/EmptyState';
import SearchField from '@/components/ui/SearchField';
import SelectField from '@/components/ui/SelectField';
import Toolbar from '@/components/ui/Toolbar';
import { useSectors, useSecuritySearch } from '@/hooks/useMarket';
import { useSearchText } from '@/hooks/useSearchText';

import PriceList from './PriceList';

const ALL_SECTORS = '';

interface SecurityFinderProps {
  autoFocus?: boolean;
  onSelect(symbol: string): void;
}

export default function SecurityFinder({ autoFocus, onSelect }: SecurityFinderProps) {
  const { t } = useTranslation();
  const { text, setText, query } = useSearchText();
  const [sectorId, setSectorId] = useState(ALL_SECTORS);
  const sectors = useSectors().data ?? [];
  const securities = useSecuritySearch(query, sectorId);

  const matchingSector = query
    ? sectors.find(({ name }) => normalizeSearchText(name).includes(normalizeSearchText(query)))
    : undefined;

  function widenSearch(): void {
    setText('');
    setSectorId(matchingSector?.id ?? ALL_SECTORS);
  }

  const empty =
    query || sectorId ? (
      <EmptyState
        icon="search"
        message={t('market.noMatches')}
        actionLabel={matchingSector ? t('market.showSector', { name: matchingSector.name }) : t('common.showAll')}
        onAction={widenSearch}
      />
    ) : (
      <EmptyState icon="market" message={t('market.noPrices')} />
    );

  return (
    <>
      <Toolbar>
        <SearchField label={t('market.search')} value={text} onChangeText={setText} autoFocus={autoFocus} />
        <SelectField
          label={t('market.sector')}
          isLabelHidden
          values={[ALL_SECTORS, ...sectors.map((sector) => sector.id)]}
          selected={sectorId}
          getLabel={(id) => sectors.find((sector) => sector.id === id)?.name ?? t('market.allSectors')}
          onSelect={setSectorId}
        />
      </Toolbar>
      {/* The key returns a new result list to its top. */}
      <PriceList key={`${sectorId}:${query}`} securities={securities} empty={empty} onSelect={onSelect} />
    </>
  );
}
