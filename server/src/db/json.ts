import { localizeText, type Language, type LocalizedText } from '@tonkla/domain/language';

import type { JsonValue } from './schema';

/** Reads a jsonb column that holds a `LocalizedText`. A NULL column gives an empty string. */
export function localizeColumn(column: JsonValue, language: Language): string {
  return localizeText((column ?? {}) as LocalizedText, language);
}
