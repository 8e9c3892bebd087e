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
  onSelect(symbol: string): void;
}

export default function SecurityFinder({ onSelect }: SecurityFinderProps) {
  const { t } = useTranslation();
  const { text, setText, query } = useSearchText();
  const [sectorId, setSectorId] = useState(ALL_SECTORS);
  const sectors = useSectors().data ?? [];
  const securities = useSecuritySearch(query, sectorId);

  function clearFilters(): void {
    setText('');
    setSectorId(ALL_SECTORS);
  }

  const empty =
    query || sectorId ? (
      <EmptyState
        icon="search"
        message={t('market.noMatches')}
        actionLabel={t('common.showAll')}
        onAction={clearFilters}
      />
    ) : (
      <EmptyState icon="market" message={t('market.noPrices')} />
    );

  return (
    <>
      <Toolbar>
        <SearchField label={t('market.search')} value={text} onChangeText={setText} />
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
