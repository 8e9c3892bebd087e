import type { Language, Translations } from '@tonkla/domain/language';
import type { Sector, Security, TradingSign } from '@tonkla/domain/schemas/market';
import { normalizeSearchText } from '@tonkla/domain/symbols';
import type { Selectable } from 'kysely';

import { pairSectorNames } from './sectors';
import type { Securities } from '../../db/schema';

interface IndexEntry {
  localized: Record<Language, Security>;
  searchSymbol: string;
  searchNames: string[];
}

function createEntry(row: Selectable<Securities>, sector: Translations): IndexEntry {
  const security = {
    symbol: row.symbol,
    nameTh: row.nameTh ?? row.nameEn ?? row.symbol,
    nameEn: row.nameEn ?? row.nameTh ?? row.symbol,
    market: row.market,
    type: row.type,
    signs: row.signs as TradingSign[],
    delisted: row.delisted,
  };
  return {
    localized: { th: { ...security, sector: sector.th }, en: { ...security, sector: sector.en } },
    searchSymbol: normalizeSearchText(security.symbol),
    searchNames: [security.nameTh, security.nameEn].map(normalizeSearchText),
  };
}

/** The securities in memory, for look-up and search. */
export class SecurityIndex {
  private readonly entriesBySymbol = new Map<string, IndexEntry>();
  private readonly listedEntries: IndexEntry[];

  /** `rows` must be sorted by symbol. */
  constructor(rows: Selectable<Securities>[]) {
    const sectorPairs = pairSectorNames(rows);
    for (const row of rows) {
      const sectorName = row.sector ?? '';
      const sector = sectorPairs.get(sectorName) ?? { th: sectorName, en: sectorName };
      this.entriesBySymbol.set(row.symbol, createEntry(row, sector));
    }
    this.listedEntries = [...this.entriesBySymbol.values()].filter((entry) => !entry.localized.en.delisted);
  }

  findSecurity(symbol: string, language: Language = 'en'): Security | undefined {
    return this.entriesBySymbol.get(symbol)?.localized[language];
  }

  listSectors(language: Language): Sector[] {
    const namesById = new Map(
      this.listedEntries.map(({ localized }) => [localized.en.sector, localized[language].sector]),
    );
    namesById.delete('');
    return [...namesById]
      .map(([id, name]) => ({ id, name }))
      .sort((left, right) => left.name.localeCompare(right.name, language));
  }

  /** Orders the listed matches by symbol prefix (so the exact symbol is first), symbol substring, then name. */
  searchSecurities(query: string, sector: string | undefined, language: Language): Security[] {
    const searchText = normalizeSearchText(query);
    const prefixMatches: Security[] = [];
    const symbolMatches: Security[] = [];
    const nameMatches: Security[] = [];
    for (const { localized, searchSymbol, searchNames } of this.listedEntries) {
      if (sector && sector !== localized.en.sector && sector !== localized.th.sector) continue;
      if (searchSymbol.startsWith(searchText)) prefixMatches.push(localized[language]);
      else if (searchSymbol.includes(searchText)) symbolMatches.push(localized[language]);
      else if (searchNames.some((name) => name.includes(searchText))) nameMatches.push(localized[language]);
    }
    return prefixMatches.concat(symbolMatches, nameMatches);
  }
}
