import type { PartnerApp } from '@tonkla/domain/schemas/directory';
import { Image } from 'expo-image';
import { Platform, View } from 'react-native';

import Avatar from '@/components/ui/Avatar';
import Caption from '@/components/ui/Caption';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { useOpenLink } from '@/hooks/useOpenLink';
import { makeStyles } from '@/utils/makeStyles';

interface PartnerTileProps {
  partner: PartnerApp;
}

export default function PartnerTile({ partner }: PartnerTileProps) {
  const styles = useStyles();
  const openLink = useOpenLink();
  const storeUrl = Platform.OS === 'ios' ? partner.appStoreUrl : partner.playStoreUrl;
  return (
    <Touchable role="link" onPress={() => openLink(partner.url, storeUrl)} style={styles.tile}>
      <Card style={styles.tile}>
        {partner.logoUrl ? (
          <Image source={partner.logoUrl} accessibilityLabel="" style={styles.logo} />
        ) : (
          <Avatar name={partner.name} />
        )}
        <View>
          <Text variant="bodyStrong">{partner.name}</Text>
          <Caption>{partner.description}</Caption>
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius, size }) => ({
  tile: { flexGrow: 1 },
  logo: { width: size.touchTarget, height: size.touchTarget, borderRadius: radius.control },
}));
