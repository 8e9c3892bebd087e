import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import LanguagePill from '@/components/app/LanguagePill';
import BellButton from '@/components/notifications/BellButton';
import Avatar from '@/components/ui/Avatar';
import Caption from '@/components/ui/Caption';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { useUser } from '@/hooks/useAccount';
import { makeStyles } from '@/utils/makeStyles';

export default function Greeting() {
  const { t } = useTranslation();
  const styles = useStyles();
  const displayName = useUser().data?.displayName ?? t('me.investor');
  return (
    <Row style={styles.bar}>
      <Avatar name={displayName} />
      <View accessible role="heading" style={styles.text}>
        <Caption>{t('me.greeting')}</Caption>
        <Text variant="heading" numberOfLines={1}>
          {displayName}
        </Text>
      </View>
      <BellButton />
      <LanguagePill />
    </Row>
  );
}

const useStyles = makeStyles(({ space }) => ({
  bar: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
  text: { flex: 1, marginLeft: space.xs },
}));
