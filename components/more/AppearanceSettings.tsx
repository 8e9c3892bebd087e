import Feather from '@expo/vector-icons/Feather';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import LanguageSelect, { LANGUAGE_NAMES } from '@/components/app/LanguageSelect';
import ListRow from '@/components/ui/ListRow';
import Row from '@/components/ui/Row';
import RowGroup from '@/components/ui/RowGroup';
import Text from '@/components/ui/Text';
import Toggle from '@/components/ui/Toggle';
import { useLanguage, useSetting } from '@/hooks/useSettings';
import { THEME_PREFERENCES } from '@/store/settings';
import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

export default function AppearanceSettings() {
  const { t } = useTranslation();
  const { colors, size } = useTheme();
  const styles = useStyles();
  const language = useLanguage();
  const [theme, setTheme] = useSetting('theme');
  const currentLanguage = (
    <Row gap="xs">
      <Text color="secondaryText">{LANGUAGE_NAMES[language]}</Text>
      <Feather name="chevron-down" size={size.icon} color={colors.secondaryText} />
    </Row>
  );
  return (
    <RowGroup title={t('more.appearance')}>
      <LanguageSelect>
        <ListRow icon="globe" title={t('more.language')} trailing={currentLanguage} />
      </LanguageSelect>
      <View>
        <ListRow icon="theme" title={t('more.theme')} />
        <View style={styles.themes}>
          <Toggle
            label={t('more.theme')}
            values={THEME_PREFERENCES}
            selected={theme}
            getLabel={(value) => t(`more.themes.${value}`)}
            onSelect={setTheme}
          />
        </View>
      </View>
    </RowGroup>
  );
}

const useStyles = makeStyles(({ space }) => ({
  themes: { paddingHorizontal: space.card, paddingBottom: space.card },
}));
