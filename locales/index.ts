import type { Language, Translations } from '@tonkla/domain/language';
import { createInstance, type i18n as I18n } from 'i18next';

import { commonMessages } from './common';
import { investmentsMessages } from './investments';
import { marketMessages } from './market';
import { meMessages } from './me';
import { moreMessages } from './more';
import { servicesMessages } from './services';
import { watchMessages } from './watch';

/** Each message holds both languages, so a missing translation is a type error. */
interface MessageTree {
  [key: string]: Translations | MessageTree;
}

const MESSAGES = {
  ...commonMessages,
  ...investmentsMessages,
  ...marketMessages,
  ...meMessages,
  ...moreMessages,
  ...servicesMessages,
  ...watchMessages,
} satisfies MessageTree;

type SingleLanguage<Tree> = Tree extends Translations ? string : { [Key in keyof Tree]: SingleLanguage<Tree[Key]> };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: SingleLanguage<typeof MESSAGES> };
  }
}

function selectLanguage(tree: MessageTree, language: Language): object {
  return Object.fromEntries(
    Object.entries(tree).map(([key, node]) => [
      key,
      typeof node[language] === 'string' ? node[language] : selectLanguage(node as MessageTree, language),
    ]),
  );
}

export async function createI18n(language: Language): Promise<I18n> {
  const i18n = createInstance();
  await i18n.init({
    lng: language,
    resources: {
      th: { translation: selectLanguage(MESSAGES, 'th') },
      en: { translation: selectLanguage(MESSAGES, 'en') },
    },
    // React Native renders text, not markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
