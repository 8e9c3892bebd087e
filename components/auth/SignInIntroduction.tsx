import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import Column from '@/components/ui/Column';
import ListRow from '@/components/ui/ListRow';
import Logo from '@/components/ui/Logo';
import RowGroup from '@/components/ui/RowGroup';
import Text from '@/components/ui/Text';
import { makeStyles } from '@/utils/makeStyles';

const BENEFITS = [
  { key: 'holdings', icon: 'wealth', tone: 'accent' },
  { key: 'market', icon: 'market', tone: 'up' },
  { key: 'learning', icon: 'course', tone: 'info' },
] as const;

export default function SignInIntroduction() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <Column gap="sm" align="center">
        <Logo size={88} />
        <Text role="heading" variant="display">
          {t('common.appName')}
        </Text>
        <Text variant="paragraph" color="secondaryText" align="center">
          {t('auth.tagline')}
        </Text>
      </Column>
      <RowGroup>
        {BENEFITS.map(({ key, icon, tone }) => (
          <ListRow key={key} icon={icon} tone={tone} title={t(`auth.benefits.${key}`)} />
        ))}
      </RowGroup>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  content: { flexGrow: 1, justifyContent: 'center', padding: space.gutter, gap: space.section + space.sm },
}));
