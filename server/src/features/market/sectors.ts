import type { Translations } from '@tonkla/domain/language';

interface SectorNames {
  sectorTh: string | null;
  sectorEn: string | null;
}

/**
 * Maps each sector name, Thai or English, to both of its names. The two company lists never state the pairing, and a
 * company can change sector between them, so the pair that most companies share wins.
 */
export function pairSectorNames(securities: SectorNames[]): Map<string, Translations> {
  const candidatesByKey = new Map<string, { names: Translations; companyCount: number }>();
  for (const { sectorTh, sectorEn } of securities) {
    if (!sectorTh || !sectorEn) continue;
    const key = JSON.stringify([sectorTh, sectorEn]);
    const companyCount = (candidatesByKey.get(key)?.companyCount ?? 0) + 1;
    candidatesByKey.set(key, { names: { th: sectorTh, en: sectorEn }, companyCount });
  }

  const pairsByName = new Map<string, Translations>();
  const candidates = [...candidatesByKey.values()].sort((left, right) => right.companyCount - left.companyCount);
  for (const { names } of candidates) {
    if (pairsByName.has(names.th) || pairsByName.has(names.en)) continue;
    pairsByName.set(names.th, names).set(names.en, names);
  }
  return pairsByName;
}
