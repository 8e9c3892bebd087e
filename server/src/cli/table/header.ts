import { LANGUAGES, type Language } from '@tonkla/domain/language';

import { getCellText, normalizeLabel, type Column, type Columns } from './columns';

const UNIT_SUFFIX_PATTERN = /\s*[([](บาท|หุ้น|หน่วย|thb|baht|shares|฿)(\s?(\/|ต่อ|per)\s?(หุ้น|หน่วย|share|unit))?[)\]]$/i;

export interface ColumnBinding {
  field: string;
  column: Column;
  cellIndex: number;
  /** Set for one half of a localized text. */
  language?: Language;
  /** True if another cell has the same header. */
  isAmbiguous: boolean;
}

/** Matches `columns` to the cells of a candidate header row. */
export function bindColumns(headerCells: unknown[], columns: Columns): ColumnBinding[] {
  const labels = headerCells.map((cell) => normalizeLabel(getCellText(cell).replace(UNIT_SUFFIX_PATTERN, '')));

  return Object.entries(columns).flatMap(([field, column]) => {
    const languages = column.type === 'localizedText' ? [undefined, ...LANGUAGES] : [undefined];
    return languages.flatMap((language) => {
      const candidates = [field, ...(column.aliases ?? [])].map((name) => normalizeLabel(name) + (language ?? ''));
      const label = candidates.find((candidate) => labels.includes(candidate));
      if (!label) return [];
      const cellIndex = labels.indexOf(label);
      return [{ field, column, language, cellIndex, isAmbiguous: labels.lastIndexOf(label) !== cellIndex }];
    });
  });
}
