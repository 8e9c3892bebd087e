import type { Language } from './language';
import { INDEX_SYMBOLS, type Security, type TradingSign } from './schemas/market';

const LEGAL_FORM_PATTERN =
  /^(บริษัท|บ\.)\s*|\s*จำกัด\s*\(มหาชน\)$|\s+(PUBLIC\s+(COMPANY|CO\.,?)\s*(LIMITED|LTD)|PCL)\.?$/gi;

type SecurityNames = Pick<Security, 'nameTh' | 'nameEn'>;

export function getSecurityName(security: SecurityNames, language: Language): string {
  return language === 'th' ? security.nameTh : security.nameEn;
}

/** Removes the legal form, which every listed company shares, so that the name fits a list row. */
export function shortenCompanyName(name: string): string {
  return name.replace(LEGAL_FORM_PATTERN, '') || name;
}

export function isIndexSymbol(symbol: string): boolean {
  return symbol === INDEX_SYMBOLS.main || symbol === INDEX_SYMBOLS.alt;
}

export function isHaltSign(sign: TradingSign): boolean {
  return sign === 'H' || sign === 'SP';
}
