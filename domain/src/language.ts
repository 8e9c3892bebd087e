export const LANGUAGES = ['th', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** A text that exists in every language. */
export type Translations = Record<Language, string>;

/** A text from the back office, which may lack one language. */
export type LocalizedText = Partial<Translations>;

/** Returns `text` in `language`, falling back to the other language. */
export function localizeText(text: LocalizedText, language: Language): string {
  return text[language] || text.th || text.en || '';
}

export function detectLanguage(text: string): Language {
  return /[\u0E00-\u0E7F]/.test(text) ? 'th' : 'en';
}

export function createTranslations(getText: (language: Language) => string): Translations {
  return { th: getText('th'), en: getText('en') };
}
