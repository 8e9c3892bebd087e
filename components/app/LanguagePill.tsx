import Feather from '@expo/vector-icons/Feather';

import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useSettings';
import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

import LanguageSelect from './LanguageSelect';

export default function LanguagePill() {
  const { colors, type } = useTheme();
  const styles = useStyles();
  const language = useLanguage();
  return (
    <LanguageSelect>
      <Row gap="xs" style={styles.pill}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
          {language.toUpperCase()}
        </Text>
        <Feather name="chevron-down" size={type.heading.fontSize} color={colors.text} />
      </Row>
    </LanguageSelect>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  pill: {
    minHeight: size.tile,
    marginVertical: 2,
    paddingHorizontal: space.md,
    borderRadius: radius.circle,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
