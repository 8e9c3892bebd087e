import { LANGUAGES, type Translations } from '@tonkla/domain/language';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import Select from '@/components/ui/Select';
import { useSetting } from '@/hooks/useSettings';

export const LANGUAGE_NAMES: Translations = { th: 'ไทย', en: 'English' };

interface LanguageSelectProps {
  children: ReactNode;
}

export default function LanguageSelect({ children }: LanguageSelectProps) {
  const { t } = useTranslation();
  const [language, setLanguage] = useSetting('language');
  return (
    <Select
      label={t('more.language')}
      values={LANGUAGES}
      selected={language}
      getLabel={(value) => LANGUAGE_NAMES[value]}
      onSelect={setLanguage}
    >
      {children}
    </Select>
  );
}
